import { use, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { detectLanguage } from "@/domain/text-script";
import { useLanguage } from "@/i18n/use-language";
import { ColorSchemeContext, useColors } from "@/theme/color-scheme-context";
import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/theme/typography";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  /** For a phone number, an email address or a code, which read left to right in Arabic too. */
  isLeftToRight?: boolean;
}

/** A bare text input in the font and on the side of the script that is typed into it. */
export function Input({ isLeftToRight = false, style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const interfaceLanguage = useLanguage();
  const language = isLeftToRight ? "en" : (detectLanguage(props.value) ?? interfaceLanguage);
  return (
    <TextInput
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      {...props}
      style={[
        styles.input,
        styles[language],
        { color: colors.text, fontFamily: FONT_FAMILIES[language].regular },
        style,
      ]}
    />
  );
}

// On TextInput, unlike Text, "left" and "right" are physical sides.
const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, alignSelf: "stretch", padding: 0, fontSize: 16 },
  en: { textAlign: "left", writingDirection: "ltr" },
  ar: { textAlign: "right", writingDirection: "rtl" },
});
