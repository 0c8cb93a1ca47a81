import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Skeleton } from "@/components/ui/Skeleton";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { EventKind } from "@/domain/statistics";
import { RADIUS } from "@/theme/metrics";
import type { GymStatistics } from "@/types/api.generated";
import { DailyChart } from "./DailyChart";
import { StatisticTile } from "./StatisticTile";

const EVENT_KINDS: EventKind[] = ["view", "whatsapp", "directions", "visit"];

export function StatisticsPanel({ statistics }: { statistics: GymStatistics }): ReactNode {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<EventKind>("view");
  return (
    <Column gap="sm">
      <Row role="radiogroup" gap="sm" align="stretch" wrap>
        {EVENT_KINDS.map((kind) => (
          <StatisticTile
            key={kind}
            kind={kind}
            statistics={statistics}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </Row>
      <Text variant="caption" color="secondaryText" align="center">
        {t("dashboard.changeExplanation")}
      </Text>
      <DailyChart kind={selectedKind} days={statistics.dailyEventCounts} />
    </Column>
  );
}

export function StatisticsPanelSkeleton(): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm">
        {[0, 1].map((columnIndex) => (
          <Column key={columnIndex} fill gap="sm">
            <Skeleton height={88} radius={RADIUS.row} />
            <Skeleton height={88} radius={RADIUS.row} />
          </Column>
        ))}
      </Row>
      <Skeleton height={234} radius={RADIUS.card} />
    </Column>
  );
}
