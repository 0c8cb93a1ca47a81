import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { addDays } from "@/domain/calendar-date";
import { useFormatters } from "@/i18n/use-formatters";
import type { GymClosure } from "@/types/api.generated";

const NOTICE_DAY_COUNT = 30;

interface ClosureNoticesProps {
  closures: readonly GymClosure[];
  today: string;
}

export function ClosureNotices({ closures, today }: ClosureNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const lastStartDate = addDays(today, NOTICE_DAY_COUNT);
  return closures
    .filter(({ startDate, endDate }) => today <= endDate && startDate <= lastStartDate)
    .map(({ id, startDate, endDate, note }) => (
      <Notice
        key={id}
        tone="warning"
        icon="lock-closed"
        title={t("gym.timetable.closure", { dates: formatDateRange(startDate, endDate) })}
        message={note ?? undefined}
      />
    ));
}
