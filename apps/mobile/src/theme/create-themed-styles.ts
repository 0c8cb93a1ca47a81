import { use } from "react";
import { StyleSheet } from "react-native";
import { ColorSchemeContext } from "./color-scheme-context";
import { COLORS, type Colors } from "./colors";

/** Builds a style sheet once for each colour scheme and returns the hook that selects it. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
    light: StyleSheet.create(buildStyles(COLORS.light)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
