import * as Linking from "expo-linking";
import type { Links } from "@/adapters/links";

export function createNativeLinks(isReload: Promise<boolean>): Links {
  return {
    // `canOpenURL` is not consulted: it returns false for schemes that the manifest does not list.
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    openSettings: Linking.openSettings,
    // The system keeps the URL that launched the process, so a reload would open it again.
    getInitialUrl: async () => ((await isReload) ? null : Linking.getInitialURL()),
    subscribe: (listener) => {
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
