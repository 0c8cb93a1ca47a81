import { createContext, use } from "react";
import { COLORS, type Colors, type ColorScheme } from "./colors";

/** Views over a photo or the camera provide `dark` again, whatever the user's appearance. */
export const ColorSchemeContext = createContext<ColorScheme>("dark");

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}
