import * as Linking from "expo-linking";
import type { Links } from "@/adapters/links";

export const nativeLinks: Links = {
  // `canOpenURL` is not consulted: it returns false for schemes that the manifest does not list.
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
  openSettings: Linking.openSettings,
  getInitialUrl: Linking.getInitialURL,
  subscribe: (listener) => {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
