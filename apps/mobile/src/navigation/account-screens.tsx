import type { ReactNode } from "react";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { RootStack, SLIDE_UP_OPTIONS } from "./root-stack";

export function renderAccountScreens(): ReactNode {
  return <RootStack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP_OPTIONS} />;
}
