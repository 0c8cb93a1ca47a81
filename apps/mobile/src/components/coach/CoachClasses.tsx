import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClassSessionRow } from "@/components/timetable/ClassSessionRow";
import { NoClassesRow } from "@/components/timetable/NoClassesRow";
import { DaySelector } from "@/components/ui/DaySelector";
import { Section } from "@/components/ui/Section";
import { Column } from "@/components/ui/Stack";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { DAYS_OF_WEEK, getDayOfWeek, getNextDate } from "@/domain/calendar-date";
import { getCoachClassesOnDate } from "@/domain/coach-timetable";
import { isLive } from "@/domain/timetable";
import type { CoachGym } from "@/types/api.generated";

/** The classes that a coach teaches over the next seven dates. */
export function CoachClasses({ gyms }: { gyms: readonly CoachGym[] }): ReactNode {
  const { t } = useTranslation();
  const { now } = useCurrentTime();
  const [selectedDay, setSelectedDay] = useState<number | null>(null);

  const datesWithClasses = DAYS_OF_WEEK.map((day) => getNextDate(now.date, day))
    .filter((date) => getCoachClassesOnDate(gyms, date).length > 0)
    .sort();
  const [firstDate] = datesWithClasses;
  if (firstDate === undefined) return null;

  const dayOfWeek = selectedDay ?? getDayOfWeek(firstDate);
  const occurrences = getCoachClassesOnDate(gyms, getNextDate(now.date, dayOfWeek));
  return (
    <Section title={t("coach.classes")}>
      <DaySelector
        selectedDays={[dayOfWeek]}
        markedDays={datesWithClasses.map(getDayOfWeek)}
        onPressDay={setSelectedDay}
      />
      <Column gap="sm">
        {occurrences.length === 0 && <NoClassesRow dayOfWeek={dayOfWeek} />}
        {occurrences.map((occurrence) => (
          <ClassSessionRow
            key={occurrence.classSession.id}
            classSession={occurrence.classSession}
            detail={gyms.length > 1 ? occurrence.gymName : undefined}
            isLive={isLive(occurrence, now)}
          />
        ))}
      </Column>
    </Section>
  );
}
