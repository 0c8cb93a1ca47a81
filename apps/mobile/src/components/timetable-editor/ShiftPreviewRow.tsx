import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { MINUTES_PER_DAY } from "@/domain/cairo-time";
import { crossesMidnight, type ClassGroup } from "@/domain/timetable-shift";
import { useDaysFormatter } from "@/hooks/timetable-editor/use-days-formatter";
import { useFormatters } from "@/i18n/use-formatters";

interface ShiftPreviewRowProps {
  group: ClassGroup;
  shiftMin: number;
}

/** One class with its times after the shift, above its times before it. */
export function ShiftPreviewRow({ group, shiftMin }: ShiftPreviewRowProps): ReactNode {
  const { formatTimeRange } = useFormatters();
  const formatDays = useDaysFormatter();
  const { title, daysOfWeek, startMin, endMin } = group;
  // The same clock times as `shiftMin` gives, without negative minutes before midnight.
  const offsetMin = (shiftMin % MINUTES_PER_DAY) + MINUTES_PER_DAY;

  return (
    <Column gap="sm">
      <Row accessible gap="md">
        <Column fill>
          <Text weight="medium" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatDays(daysOfWeek)}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text weight="semibold" color={crossesMidnight(group, shiftMin) ? "danger" : "text"}>
            {formatTimeRange(startMin + offsetMin, endMin + offsetMin)}
          </Text>
          {shiftMin !== 0 && (
            <Text variant="caption" color="secondaryText" style={styles.previousTimes}>
              {formatTimeRange(startMin, endMin)}
            </Text>
          )}
        </Column>
      </Row>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ previousTimes: { textDecorationLine: "line-through" } });
