import { BackHandler } from "react-native";
import type { HardwareBack } from "@/adapters/hardware-back";

export const nativeHardwareBack: HardwareBack = {
  subscribe: (listener) => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      // True keeps the press from older listeners, the navigator's included.
      return true;
    });
    return () => subscription.remove();
  },
};
