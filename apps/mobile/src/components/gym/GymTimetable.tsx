import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DaySelector } from "@/components/ui/DaySelector";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { countDaysBetween, DAYS_OF_WEEK, getNextDate } from "@/domain/calendar-date";
import {
  findCurrentOrNextClass,
  getTimetableDay,
  getTimetableKind,
  groupUpcomingClosures,
} from "@/domain/timetable";
import type { Gym, TimetableKind } from "@/types/api.generated";
import { ClosureNotices } from "./ClosureNotices";
import { RamadanNotice } from "./RamadanNotice";
import { TimetableDayClasses } from "./TimetableDayClasses";

interface GymTimetableProps {
  gym: Gym;
  matchingClassSessionIds?: readonly string[];
}

export function GymTimetable({ gym, matchingClassSessionIds }: GymTimetableProps): ReactNode {
  const { t } = useTranslation();
  const { now, toCairoTime } = useCurrentTime();
  const [dayOfWeek, setDayOfWeek] = useState(
    () =>
      findCurrentOrNextClass(gym, now, matchingClassSessionIds)?.classSession.dayOfWeek ??
      now.dayOfWeek,
  );
  // Null shows each weekday in the timetable that is in effect on its next date.
  const [selectedKind, setSelectedKind] = useState<TimetableKind | null>(null);
  const closures = groupUpcomingClosures(gym, now.date);

  if (gym.classSessions.length === 0) {
    return (
      <Section title={t("gym.timetable.title")}>
        <ClosureNotices closures={[...closures.thisWeek, ...closures.later]} />
        <ListRow
          leading={<IconTile icon="calendar-outline" tone="neutral" />}
          title={t("gym.timetable.emptyTitle")}
          subtitle={t("gym.timetable.emptyMessage")}
        />
      </Section>
    );
  }

  const ageInDays = countDaysBetween(toCairoTime(gym.timetableConfirmedAt).date, now.date);
  const daysWithClasses = DAYS_OF_WEEK.filter(
    (day) => getTimetableDay(gym, now.date, day, selectedKind).classSessions.length > 0,
  );

  return (
    <Section
      title={t("gym.timetable.title")}
      detail={
        ageInDays > 0
          ? t("gym.timetable.updatedDaysAgo", { count: ageInDays })
          : t("gym.timetable.updatedToday")
      }
    >
      <ClosureNotices closures={closures.thisWeek} />
      <RamadanNotice
        schedule={gym}
        today={now.date}
        visibleKind={selectedKind ?? getTimetableKind(gym, getNextDate(now.date, dayOfWeek))}
        onSelectKind={setSelectedKind}
      />
      <DaySelector
        selectedDays={[dayOfWeek]}
        markedDays={daysWithClasses}
        onPressDay={setDayOfWeek}
      />
      <TimetableDayClasses
        gym={gym}
        day={getTimetableDay(gym, now.date, dayOfWeek, selectedKind)}
      />
      <ClosureNotices closures={closures.later} />
    </Section>
  );
}
