import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatters } from "@/i18n/use-formatters";

interface NoClassesRowProps {
  dayOfWeek: number;
  /** Replaces the advice for visitors. */
  hint?: string;
}

export function NoClassesRow({ dayOfWeek, hint }: NoClassesRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  return (
    <ListRow
      leading={<IconTile icon="calendar-clear-outline" tone="neutral" />}
      title={t("gym.timetable.noClassesOnDay", { day: formatWeekday(dayOfWeek) })}
      subtitle={hint ?? t("gym.timetable.chooseMarkedDay")}
    />
  );
}
