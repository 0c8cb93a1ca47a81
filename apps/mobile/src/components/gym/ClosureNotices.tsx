import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { useFormatters } from "@/i18n/use-formatters";
import type { GymClosure } from "@/types/api.generated";

export function ClosureNotices({ closures }: { closures: readonly GymClosure[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  return closures.map(({ id, startDate, endDate, note }) => (
    <Notice
      key={id}
      tone="warning"
      icon="lock-closed"
      title={t("gym.timetable.closure", { dates: formatDateRange(startDate, endDate) })}
      message={note ?? undefined}
    />
  ));
}
