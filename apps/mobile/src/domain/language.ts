export const LANGUAGES = ["ar", "en"] as const;

export type Language = (typeof LANGUAGES)[number];

export function getDirection(language: Language): "ltr" | "rtl" {
  return language === "ar" ? "rtl" : "ltr";
}
