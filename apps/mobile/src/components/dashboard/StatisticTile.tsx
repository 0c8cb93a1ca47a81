import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Selectable } from "@/components/ui/Selectable";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { describeChange, type EventKind } from "@/domain/statistics";
import { isolateLeftToRight } from "@/domain/text-script";
import { formatNumber } from "@/i18n/formatters";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { GymStatistics } from "@/types/api.generated";

const ICONS: Record<EventKind, IconName> = {
  view: "eye-outline",
  whatsapp: "logo-whatsapp",
  directions: "navigate-outline",
  visit: "shield-checkmark-outline",
};

interface StatisticTileProps {
  kind: EventKind;
  statistics: GymStatistics;
  isSelected: boolean;
  onPress: () => void;
}

/** One count with its change. Pressing it selects the count for the chart. */
export function StatisticTile({
  kind,
  statistics,
  isSelected,
  onPress,
}: StatisticTileProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = t(`dashboard.events.${kind}`);
  const count = statistics.eventCounts[kind];
  const previousCount = statistics.previousEventCounts[kind];
  const change = describeChange(count, previousCount);
  const countLabel = `${name}: ${formatNumber(count)}`;

  return (
    <Selectable
      role="radio"
      label={change === null ? countLabel : `${countLabel}, ${t("dashboard.change", { change })}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Row gap="xs">
        <Icon name={ICONS[kind]} size={16} color="accent" />
        <Column fill>
          <Text variant="caption" color="secondaryText">
            {name}
          </Text>
        </Column>
      </Row>
      <Row align="baseline" justify="space-between" wrap>
        <Text variant="title">{formatNumber(count)}</Text>
        {change !== null && (
          <Text variant="caption" color={count > previousCount ? "accent" : "secondaryText"}>
            {isolateLeftToRight(change)}
          </Text>
        )}
      </Row>
    </Selectable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: "45%",
    justifyContent: "space-between",
    gap: SPACING.xs,
    padding: 13,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
