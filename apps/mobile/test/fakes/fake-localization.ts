import type { LayoutDirection } from "@/adapters/localization";
import type { Language } from "@/domain/language";

export function createFakeLocalization(deviceLanguage: Language = "en") {
  const layoutDirection: LayoutDirection = deviceLanguage === "ar" ? "rtl" : "ltr";
  return {
    getDeviceLanguage: () => deviceLanguage,
    layoutDirection,
    applyLayoutDirection: jest.fn(async (_direction: LayoutDirection) => {}),
  };
}
