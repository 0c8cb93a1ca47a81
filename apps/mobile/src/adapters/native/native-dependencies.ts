import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SplashScreen from "expo-splash-screen";
import { fetch } from "expo/fetch";
import type { AppDependencies } from "@/adapters/app-dependencies";
import { readBuildSettings } from "./build-settings";
import { nativeCamera } from "./native-camera";
import { createNativeConnectivity } from "./native-connectivity";
import { nativeDateTimePickers } from "./native-date-time-pickers";
import { nativeHaptics } from "./native-haptics";
import { nativeHardwareBack } from "./native-hardware-back";
import { createNativeLinks } from "./native-links";
import { createNativeLocalization, isLayoutReload } from "./native-localization";
import { nativeLocation } from "./native-location";
import { createNativeMaps } from "./native-maps";
import { nativePhotoPicker } from "./native-photo-picker";
import { nativePrinter } from "./native-printer";
import { nativeSharing } from "./native-sharing";
import { createNativeTokenStorage } from "./native-token-storage";

export function createNativeDependencies(): AppDependencies {
  const buildSettings = readBuildSettings();
  return {
    apiBaseUrl: buildSettings.apiBaseUrl,
    fetch,
    camera: nativeCamera,
    clock: { getCurrentTime: () => new Date() },
    connectivity: createNativeConnectivity(),
    dateTimePickers: nativeDateTimePickers,
    haptics: nativeHaptics,
    hardwareBack: nativeHardwareBack,
    links: createNativeLinks(isLayoutReload(AsyncStorage)),
    localization: createNativeLocalization(AsyncStorage),
    location: nativeLocation,
    maps: createNativeMaps(buildSettings),
    photoPicker: nativePhotoPicker,
    printer: nativePrinter,
    sharing: nativeSharing,
    splashScreen: { hide: SplashScreen.hide },
    storage: AsyncStorage,
    tokenStorage: createNativeTokenStorage(AsyncStorage),
  };
}
