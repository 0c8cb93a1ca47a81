import { reloadAppAsync } from "expo";
import { getLocales } from "expo-localization";
import { I18nManager } from "react-native";
import type { LayoutDirection, Localization } from "@/adapters/localization";
import type { KeyValueStorage } from "@/adapters/storage";
import type { Language } from "@/domain/language";

/** Holds the direction for which the app has reloaded, until that direction is in effect. */
const RELOAD_MARKER_KEY = "layoutDirectionReload";

/** Returns the first supported language in the user's order of preference. */
function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === "ar" || code === "en") ?? "en";
}

/** Call it before the app starts, which removes the marker. */
export async function isLayoutReload(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(RELOAD_MARKER_KEY)) !== null;
}

export function createNativeLocalization(storage: KeyValueStorage): Localization {
  const layoutDirection = I18nManager.isRTL ? "rtl" : "ltr";

  async function applyLayoutDirection(direction: LayoutDirection): Promise<void> {
    // Without `allowRTL(false)`, English stays mirrored on an Arabic phone.
    I18nManager.allowRTL(direction === "rtl");
    I18nManager.forceRTL(direction === "rtl");
    if (direction === layoutDirection) return storage.removeItem(RELOAD_MARKER_KEY);

    // Expo Go resets both flags at each start, so an unconditional reload would never end.
    if ((await storage.getItem(RELOAD_MARKER_KEY)) === direction) return;
    await storage.setItem(RELOAD_MARKER_KEY, direction);
    await reloadAppAsync(`Layout direction changed to ${direction}`);
  }

  return { getDeviceLanguage, layoutDirection, applyLayoutDirection };
}
