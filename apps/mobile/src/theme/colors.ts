const DARK_COLORS = {
  background: "#000000",
  transparentBackground: "#00000000",
  surface: "#141414",
  translucentSurface: "#141414F0",
  input: "#1F1F1F",
  border: "#FFFFFF1A",
  text: "#F4F7F4",
  secondaryText: "#A9B5AB",
  accent: "#9EF700",
  accentTint: "#9EF70024",
  onAccent: "#0C0A09",
  danger: "#FF6B6B",
  dangerTint: "#FF6B6B24",
  star: "#FFB020",
  warning: "#FFB020",
  warningTint: "#FFB02024",
  live: "#D92D20",
  onLive: "#FFFFFF",
  scrim: "#00000099",
  transparentScrim: "#00000000",
  onScrim: "#FFFFFF",
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = "dark" | "light";

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: "#F4F4F2",
  transparentBackground: "#F4F4F200",
  surface: "#FFFFFF",
  translucentSurface: "#FFFFFFF0",
  input: "#E9EAE6",
  border: "#1420161A",
  text: "#142016",
  secondaryText: "#4A5F4E",
  accent: "#1B6E27",
  accentTint: "#1B6E271C",
  onAccent: "#FFFFFF",
  danger: "#C62828",
  dangerTint: "#C6282812",
  star: "#A15C00",
  warning: "#854C00",
  warningTint: "#FFB02033",
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export type Tone = "neutral" | "accent" | "warning" | "danger";

/** The colour pairs of tinted parts: tags, notices and icon tiles. */
export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: "input", foreground: "text" },
  accent: { background: "accentTint", foreground: "accent" },
  warning: { background: "warningTint", foreground: "warning" },
  danger: { background: "dangerTint", foreground: "danger" },
};
