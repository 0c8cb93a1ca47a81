import type { LayoutDirection, Localization } from "@/adapters/localization";
import type { Language } from "@/domain/language";

const DIRECTION_KEY = "preview.layoutDirection";

function getDeviceLanguage(): Language {
  return navigator.language.startsWith("ar") ? "ar" : "en";
}

function readLayoutDirection(): LayoutDirection {
  const storedDirection = localStorage.getItem(DIRECTION_KEY);
  const isRtl = storedDirection ? storedDirection === "rtl" : getDeviceLanguage() === "ar";
  return isRtl ? "rtl" : "ltr";
}

export const fakeLocalization: Localization = {
  getDeviceLanguage,
  layoutDirection: readLayoutDirection(),
  applyLayoutDirection: async (direction) => {
    localStorage.setItem(DIRECTION_KEY, direction);
    if (direction !== fakeLocalization.layoutDirection) window.location.reload();
  },
};
