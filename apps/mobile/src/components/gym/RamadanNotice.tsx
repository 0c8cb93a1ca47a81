import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TimetableKindSelector } from "@/components/timetable/TimetableKindSelector";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { GymSchedule } from "@/domain/timetable";
import { useFormatters } from "@/i18n/use-formatters";
import type { TimetableKind } from "@/types/api.generated";

interface RamadanNoticeProps {
  schedule: GymSchedule;
  today: string;
  visibleKind: TimetableKind;
  onSelectKind: (timetableKind: TimetableKind) => void;
}

/** Gives the dates of a current or coming Ramadan timetable, and switches between the two. */
export function RamadanNotice({
  schedule: { ramadanStartDate, ramadanEndDate },
  today,
  visibleKind,
  onSelectKind,
}: RamadanNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  if (ramadanStartDate === null || ramadanEndDate === null || ramadanEndDate < today) return null;

  const hasStarted = ramadanStartDate <= today;
  return (
    <Column gap="sm">
      <Row gap="xs" wrap>
        <Icon name="moon" size={14} color="accent" />
        <Text variant="caption" weight="semibold" color="accent">
          {t(hasStarted ? "gym.timetable.ramadanActive" : "gym.timetable.ramadanUpcoming")}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatDateRange(ramadanStartDate, ramadanEndDate)}
        </Text>
      </Row>
      <TimetableKindSelector value={visibleKind} onChange={onSelectKind} />
    </Column>
  );
}
