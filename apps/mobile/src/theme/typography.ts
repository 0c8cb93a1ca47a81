import type { TextStyle } from "react-native";
import type { Language } from "@/domain/language";

export type FontWeight = "regular" | "medium" | "semibold" | "bold";

/** Android selects a weight of a bundled font by its family name, not by `fontWeight`. */
export const FONT_FAMILIES: Record<Language, Record<FontWeight, string>> = {
  en: {
    regular: "Outfit_400Regular",
    medium: "Outfit_500Medium",
    semibold: "Outfit_600SemiBold",
    bold: "Outfit_700Bold",
  },
  ar: {
    regular: "Cairo_400Regular",
    medium: "Cairo_600SemiBold",
    semibold: "Cairo_700Bold",
    bold: "Cairo_700Bold",
  },
};

interface TextVariantStyle extends Record<Language, TextStyle> {
  weight: FontWeight;
}

export const TEXT_VARIANTS = {
  display: {
    weight: "bold",
    en: { fontSize: 44, lineHeight: 50, letterSpacing: -1.2 },
    ar: { fontSize: 38, lineHeight: 61 },
  },
  title: {
    weight: "bold",
    en: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
    ar: { fontSize: 28, lineHeight: 46 },
  },
  heading: {
    weight: "bold",
    en: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
    ar: { fontSize: 22, lineHeight: 36 },
  },
  section: {
    weight: "bold",
    en: { fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
    ar: { fontSize: 19, lineHeight: 32 },
  },
  cardTitle: {
    weight: "semibold",
    en: { fontSize: 17, lineHeight: 23 },
    ar: { fontSize: 16, lineHeight: 27 },
  },
  body: {
    weight: "regular",
    en: { fontSize: 15, lineHeight: 21 },
    ar: { fontSize: 15, lineHeight: 25 },
  },
  caption: {
    weight: "regular",
    en: { fontSize: 13, lineHeight: 18 },
    ar: { fontSize: 13, lineHeight: 21 },
  },
  label: {
    weight: "medium",
    en: { fontSize: 12, lineHeight: 16 },
    ar: { fontSize: 11, lineHeight: 18 },
  },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 1.6;
/** For labels in cells of a fixed width, such as tabs and days. */
export const MAX_COMPACT_FONT_SCALE = 1.15;
