import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { getAxisMaximum, type EventKind } from "@/domain/statistics";
import { formatNumber } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/use-formatters";
import { SPACING } from "@/theme/metrics";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import type { DailyEventCounts } from "@/types/api.generated";
import { Bars, BARS_HEIGHT } from "./Bars";

interface DailyChartProps {
  kind: EventKind;
  /** Every date of the period, oldest first. */
  days: readonly DailyEventCounts[];
}

export function DailyChart({ kind, days }: DailyChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const [touchedDate, setTouchedDate] = useState("");

  const counts = days.map((day) => day[kind]);
  const dates = days.map(({ day }) => day);
  const getDate = (index: number): string => dates[index] ?? "";
  const lastIndex = days.length - 1;
  const highestCount = Math.max(...counts);
  const highestIndex = counts.lastIndexOf(highestCount);
  const selectedIndex = dates.includes(touchedDate) ? dates.indexOf(touchedDate) : highestIndex;
  const axisMaximum = getAxisMaximum(highestCount);

  const name = t(`dashboard.events.${kind}`);
  const summary = t("dashboard.chart.summary", {
    name,
    dates: formatDateRange(getDate(0), getDate(lastIndex)),
    total: counts.reduce((total, count) => total + count, 0),
    highest: highestCount,
    date: formatDate(getDate(highestIndex)),
  });

  return (
    <Card gap="lg">
      <Row justify="space-between" wrap>
        <Text weight="semibold">{t("dashboard.chart.title", { name })}</Text>
        <Row gap="sm">
          <Text variant="caption" color="secondaryText">
            {formatDate(getDate(selectedIndex))}
          </Text>
          <Text weight="bold" color="accent">
            {formatNumber(counts[selectedIndex] ?? 0)}
          </Text>
        </Row>
      </Row>
      <Row
        accessible
        role="img"
        aria-label={highestCount > 0 ? summary : t("dashboard.chart.empty")}
        gap="sm"
        align="flex-start"
      >
        <Column justify="space-between" style={styles.countAxis}>
          {[axisMaximum, axisMaximum / 2, 0].map((count) => (
            <AxisLabel key={count} text={formatNumber(count)} />
          ))}
        </Column>
        <Column fill gap="sm">
          <Bars
            counts={counts}
            axisMaximum={axisMaximum}
            selectedIndex={selectedIndex}
            onSelect={(index) => setTouchedDate(getDate(index))}
          />
          {highestCount === 0 && (
            <Text variant="caption" color="secondaryText" align="center" style={styles.emptyText}>
              {t("dashboard.chart.empty")}
            </Text>
          )}
          <Row justify="space-between">
            {[0, Math.round(lastIndex / 2), lastIndex].map((index) => (
              <AxisLabel key={index} text={formatDate(getDate(index))} />
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="label"
      weight="regular"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Half a line above and below centres each label on its grid line.
  countAxis: { height: BARS_HEIGHT + SPACING.lg, marginTop: -SPACING.sm },
  emptyText: { position: "absolute", top: SPACING.xl, start: 0, end: 0 },
});
