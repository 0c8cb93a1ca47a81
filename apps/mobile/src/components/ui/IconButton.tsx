import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/theme/color-scheme-context";
import { TONE_COLORS, type ColorName } from "@/theme/colors";
import { RADIUS, SIZE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { ScalePressable } from "./ScalePressable";

const VARIANT_COLORS = {
  filled: TONE_COLORS.neutral,
  plain: { background: "transparentBackground", foreground: "text" },
  overPhoto: { background: "scrim", foreground: "onScrim" },
} as const;

export type IconButtonVariant = keyof typeof VARIANT_COLORS;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "filled",
  color = VARIANT_COLORS[variant].foreground,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const backgroundColor = useColors()[VARIANT_COLORS[variant].background];
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.4 },
});
