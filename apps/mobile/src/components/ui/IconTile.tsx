import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme-context";
import { TONE_COLORS, type Tone } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: "small" | "large";
}

export function IconTile({ icon, tone = "accent", size = "small" }: IconTileProps): ReactNode {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} size={size === "large" ? 34 : 22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  small: { width: 44, height: 44, borderRadius: 14 },
  large: { width: 76, height: 76, borderRadius: RADIUS.card },
});
