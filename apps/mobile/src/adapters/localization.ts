import type { Language } from "@/domain/language";

export type LayoutDirection = "ltr" | "rtl";

export interface Localization {
  getDeviceLanguage: () => Language;
  /** The direction of the current layout. It is constant until the app reloads. */
  layoutDirection: LayoutDirection;
  /**
   * Stores `direction` and reloads the app if it differs from `layoutDirection`, at most once per
   * change. The app calls it at each start and after it has stored a new language.
   */
  applyLayoutDirection: (direction: LayoutDirection) => Promise<void>;
}
