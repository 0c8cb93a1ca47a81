import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { useReportActionBuilder } from "@/hooks/moderation/use-report-action-builder";
import { SIZE, SPACING } from "@/theme/metrics";

export function ReportGymLink({ gymId }: { gymId: string }): ReactNode {
  const buildReportAction = useReportActionBuilder();
  const { icon, label, onPress } = buildReportAction("gym", gymId);
  return (
    <ScalePressable aria-label={label} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={16} color="secondaryText" />
      <Text weight="medium" color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  label: { flexShrink: 1 },
});
