import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoClassesRow } from "@/components/timetable/NoClassesRow";
import { DaySelector } from "@/components/ui/DaySelector";
import { Section } from "@/components/ui/Section";
import { Column } from "@/components/ui/Stack";
import { getTimetable, getWeekdayClassSessions } from "@/domain/timetable";
import { useFormatters } from "@/i18n/use-formatters";
import type { ClassSession, Listing, TimetableKind } from "@/types/api.generated";
import { EditableClassRow } from "./EditableClassRow";

interface TimetableWeekProps {
  listing: Listing;
  timetableKind: TimetableKind;
  dayOfWeek: number;
  onSelectDay: (dayOfWeek: number) => void;
  onEdit: (classSession: ClassSession) => void;
  onDuplicate: (classSession: ClassSession) => void;
}

/** The day selector of one timetable, and the selected day's classes. */
export function TimetableWeek({
  listing,
  timetableKind,
  dayOfWeek,
  onSelectDay,
  onEdit,
  onDuplicate,
}: TimetableWeekProps): ReactNode {
  const { t } = useTranslation();
  const day = useFormatters().formatWeekday(dayOfWeek);
  const classSessions = getWeekdayClassSessions(listing, timetableKind, dayOfWeek);
  const weekClassSessions = getTimetable(listing, timetableKind);

  return (
    <>
      <DaySelector
        selectedDays={[dayOfWeek]}
        markedDays={weekClassSessions.map((classSession) => classSession.dayOfWeek)}
        onPressDay={onSelectDay}
      />
      <Section
        title={day}
        detail={t("timetableEditor.weeklyCount", { count: weekClassSessions.length })}
      >
        <Column gap="sm">
          {classSessions.map((classSession) => (
            <EditableClassRow
              key={classSession.id}
              listing={listing}
              classSession={classSession}
              onEdit={() => onEdit(classSession)}
              onDuplicate={() => onDuplicate(classSession)}
            />
          ))}
          {classSessions.length === 0 && (
            <NoClassesRow dayOfWeek={dayOfWeek} hint={t("timetableEditor.emptyDayMessage")} />
          )}
        </Column>
      </Section>
    </>
  );
}
