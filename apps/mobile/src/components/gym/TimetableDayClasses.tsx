import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClassSessionRow } from "@/components/timetable/ClassSessionRow";
import { NoClassesRow } from "@/components/timetable/NoClassesRow";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Column } from "@/components/ui/Stack";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { isLive, type TimetableDay } from "@/domain/timetable";
import { useFormatters } from "@/i18n/use-formatters";
import type { Gym } from "@/types/api.generated";

/** With more finished classes than this, today starts at the first one that has not ended. */
const MAX_VISIBLE_FINISHED_COUNT = 3;

export function TimetableDayClasses({ gym, day }: { gym: Gym; day: TimetableDay }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const { now } = useCurrentTime();
  const [showsFinishedClasses, setShowsFinishedClasses] = useState(false);
  const { date, isClosed, classSessions } = day;
  const weekday = formatWeekday(day.dayOfWeek);

  if (isClosed && date !== null) {
    return (
      <ListRow
        leading={<IconTile icon="lock-closed-outline" tone="warning" />}
        title={t("gym.timetable.closedOnDate", { day: weekday, date: formatDate(date) })}
        subtitle={t("gym.timetable.closedMessage")}
      />
    );
  }
  if (classSessions.length === 0) return <NoClassesRow dayOfWeek={day.dayOfWeek} />;

  const remainingClasses = classSessions.filter(
    ({ endMin }) => date !== now.date || endMin > now.minuteOfDay,
  );
  const finishedCount = classSessions.length - remainingClasses.length;
  const isCollapsed =
    !showsFinishedClasses &&
    finishedCount > MAX_VISIBLE_FINISHED_COUNT &&
    remainingClasses.length > 0;
  return (
    <Column gap="sm">
      {isCollapsed && (
        <Button
          variant="secondary"
          size="small"
          icon="chevron-up"
          label={t("gym.timetable.showEarlier", { classCount: finishedCount })}
          onPress={() => setShowsFinishedClasses(true)}
        />
      )}
      {(isCollapsed ? remainingClasses : classSessions).map((classSession) => (
        <ClassSessionRow
          key={classSession.id}
          classSession={classSession}
          detail={gym.coaches.find(({ id }) => id === classSession.coachId)?.name}
          showsSport={gym.sports.length > 1}
          isLive={date !== null && isLive({ classSession, date }, now)}
        />
      ))}
    </Column>
  );
}
