import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { StackRoutes } from "./routes";

export const RootStack = createNativeStackNavigator<StackRoutes>();

/** Used instead of a native modal, which on iOS would cover the app's sheets and toasts. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = { animation: "slide_from_bottom" };
