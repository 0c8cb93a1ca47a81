import { Children, type ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useDependencies } from "@/context/dependencies-context";
import { getDirection } from "@/domain/language";
import { containsArabic, detectLanguage, splitByScript } from "@/domain/text-script";
import { useLanguage } from "@/i18n/use-language";
import { useColors } from "@/theme/color-scheme-context";
import type { ColorName } from "@/theme/colors";
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from "@/theme/typography";

// On Text, React Native reads "left" as the start and "right" as the end of the layout.
const TEXT_ALIGNMENTS = { start: "left", center: "center", end: "right" } as const;

interface TextProps extends Omit<NativeTextProps, "children"> {
  children: string | number | (string | number)[];
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** `script` aligns a paragraph that a user wrote to the side where its own script starts. */
  align?: "start" | "center" | "end" | "script";
}

/** Text in the font and direction of its own script, whatever the interface language. */
export function Text({
  children,
  variant = "body",
  weight = TEXT_VARIANTS[variant].weight,
  color = "text",
  align = "start",
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const interfaceLanguage = useLanguage();
  const { layoutDirection } = useDependencies().localization;

  const text = Children.toArray(children).join("");
  const language = detectLanguage(text) ?? interfaceLanguage;
  const writingDirection = getDirection(language);
  const scriptSide = writingDirection === layoutDirection ? "start" : "end";
  const hasArabicInEnglish = language === "en" && containsArabic(text);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_VARIANTS[variant][hasArabicInEnglish ? "ar" : language],
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[language][weight],
          textAlign: TEXT_ALIGNMENTS[align === "script" ? scriptSide : align],
          writingDirection,
        },
        // Layout can round a frame to just under its line height, which no font size would then fit:
        // iOS falls back to 4 points.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
    >
      {hasArabicInEnglish ? applyArabicFont(text, weight) : text}
    </NativeText>
  );
}

/** The English font has no Arabic glyphs, so the Arabic parts take the Arabic font. */
function applyArabicFont(text: string, weight: FontWeight): ReactNode {
  return splitByScript(text).map((part, index) =>
    containsArabic(part) ? (
      <NativeText key={index} style={{ fontFamily: FONT_FAMILIES.ar[weight] }}>
        {part}
      </NativeText>
    ) : (
      part
    ),
  );
}
