import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme-context";
import type { ColorName } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** A decorative bar: the text beside it states the value. */
export function ProgressBar({ fraction, color = "accent" }: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 5, borderRadius: RADIUS.pill } });
