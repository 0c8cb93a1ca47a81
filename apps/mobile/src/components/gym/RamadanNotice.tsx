import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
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
    <Notice
      icon="moon"
      title={t(hasStarted ? "gym.timetable.ramadanActive" : "gym.timetable.ramadanUpcoming")}
      message={formatDateRange(ramadanStartDate, ramadanEndDate)}
    >
      <SegmentedControl
        label={t("gym.timetable.title")}
        options={[
          { value: "regular", label: t("gym.timetable.kinds.regular") },
          { value: "ramadan", label: t("gym.timetable.kinds.ramadan") },
        ]}
        value={visibleKind}
        onChange={onSelectKind}
      />
    </Notice>
  );
}
