import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme-context";
import { TONE_COLORS, type Tone } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small read-only pill, for a sport, a level or a status. */
export function Tag({ label, tone = "neutral", icon }: TagProps): ReactNode {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" weight="medium" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Lays tags out in rows that wrap. */
export function TagGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tag: {
    minHeight: 25,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
