import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/theme/color-scheme-context";
import { TONE_COLORS } from "@/theme/colors";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

const VARIANT_COLORS = {
  primary: { background: "accent", foreground: "onAccent" },
  secondary: TONE_COLORS.neutral,
  // For a secondary action inside a `Notice`, whose tint hides the secondary background.
  outlined: { background: "surface", foreground: "text" },
  tinted: TONE_COLORS.accent,
  destructive: { background: "danger", foreground: "onAccent" },
  text: { background: "transparentBackground", foreground: "accent" },
  destructiveText: { background: "transparentBackground", foreground: "danger" },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: "large" | "medium" | "small";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Set it when `label` alone does not say what the button acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        variant === "outlined" && { borderWidth: 1, borderColor: colors.secondaryText },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && (
        <Icon name={icon} size={size === "large" ? 22 : 18} color={foreground} />
      )}
      <Text
        variant={size === "large" ? "cardTitle" : "body"}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  large: { minHeight: SIZE.button, paddingHorizontal: SPACING.md },
  medium: { minHeight: SIZE.compactButton, paddingHorizontal: SPACING.xl },
  small: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
