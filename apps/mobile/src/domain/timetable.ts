import type { ClassSession, Gym, GymClosure, TimetableKind } from "@/types/api.generated";
import type { CairoTime } from "./cairo-time";
import { addDays, getDayOfWeek, getNextDate } from "./calendar-date";

/** Today and seven more dates, so that a weekly class that has just ended is found again. */
const SEARCH_DATE_COUNT = 8;
const CLOSURE_NOTICE_DAY_COUNT = 30;

/** The fields of a gym that decide which classes run on a date. */
export type GymSchedule = Pick<
  Gym,
  "classSessions" | "closures" | "ramadanStartDate" | "ramadanEndDate"
>;

export interface ClassOccurrence {
  classSession: ClassSession;
  date: string;
}

export function findClosure(schedule: GymSchedule, date: string): GymClosure | undefined {
  return schedule.closures.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/** Splits the closures of the next 30 days by whether they overlap the timetable's seven dates. */
export function groupUpcomingClosures(
  schedule: GymSchedule,
  today: string,
): { thisWeek: GymClosure[]; later: GymClosure[] } {
  const closures = schedule.closures.filter(
    ({ startDate, endDate }) =>
      today <= endDate && startDate <= addDays(today, CLOSURE_NOTICE_DAY_COUNT),
  );
  const nextWeekStartDate = addDays(today, 7);
  return {
    thisWeek: closures.filter(({ startDate }) => startDate < nextWeekStartDate),
    later: closures.filter(({ startDate }) => startDate >= nextWeekStartDate),
  };
}

/** Returns the timetable that applies on `date` unless the gym is closed. */
export function getTimetableKind(schedule: GymSchedule, date: string): TimetableKind {
  const { ramadanStartDate, ramadanEndDate } = schedule;
  if (ramadanStartDate === null || ramadanEndDate === null) return "regular";
  return ramadanStartDate <= date && date <= ramadanEndDate ? "ramadan" : "regular";
}

export function getTimetable(schedule: GymSchedule, timetableKind: TimetableKind): ClassSession[] {
  return schedule.classSessions.filter(
    (classSession) => classSession.timetableKind === timetableKind,
  );
}

/** Returns one weekday of one timetable, by start time. */
export function getWeekdayClassSessions(
  schedule: GymSchedule,
  timetableKind: TimetableKind,
  dayOfWeek: number,
): ClassSession[] {
  return getTimetable(schedule, timetableKind)
    .filter((classSession) => classSession.dayOfWeek === dayOfWeek)
    .sort((first, second) => first.startMin - second.startMin || first.endMin - second.endMin);
}

/** Returns the classes that run on `date`, by start time. */
export function getClassSessionsOnDate(schedule: GymSchedule, date: string): ClassSession[] {
  if (findClosure(schedule, date)) return [];
  const timetableKind = getTimetableKind(schedule, date);
  return getWeekdayClassSessions(schedule, timetableKind, getDayOfWeek(date));
}

export function isLive({ classSession, date }: ClassOccurrence, now: CairoTime): boolean {
  const { startMin, endMin } = classSession;
  return date === now.date && startMin <= now.minuteOfDay && now.minuteOfDay < endMin;
}

export function hasLiveClass(schedule: GymSchedule, now: CairoTime): boolean {
  return getClassSessionsOnDate(schedule, now.date).some((classSession) =>
    isLive({ classSession, date: now.date }, now),
  );
}

/**
 * Returns the class that is running, or else the next one within a week. A non-empty
 * `classSessionIds` restricts the search to those classes.
 */
export function findCurrentOrNextClass(
  schedule: GymSchedule,
  now: CairoTime,
  classSessionIds: readonly string[] = [],
): ClassOccurrence | null {
  for (let dayOffset = 0; dayOffset < SEARCH_DATE_COUNT; dayOffset += 1) {
    const date = addDays(now.date, dayOffset);
    const classSession = getClassSessionsOnDate(schedule, date)
      .filter(({ id }) => classSessionIds.length === 0 || classSessionIds.includes(id))
      .find(({ endMin }) => dayOffset > 0 || endMin > now.minuteOfDay);
    if (classSession) return { classSession, date };
  }
  return null;
}

export interface TimetableDay {
  dayOfWeek: number;
  /** Null when the day is from a timetable that is not in effect on its next date. */
  date: string | null;
  isClosed: boolean;
  classSessions: ClassSession[];
}

/** Returns a weekday as it runs on its next date, or as `timetableKind` has it if that differs. */
export function getTimetableDay(
  schedule: GymSchedule,
  today: string,
  dayOfWeek: number,
  timetableKind: TimetableKind | null,
): TimetableDay {
  const date = getNextDate(today, dayOfWeek);
  if (timetableKind !== null && timetableKind !== getTimetableKind(schedule, date)) {
    const classSessions = getWeekdayClassSessions(schedule, timetableKind, dayOfWeek);
    return { dayOfWeek, date: null, isClosed: false, classSessions };
  }
  return {
    dayOfWeek,
    date,
    isClosed: findClosure(schedule, date) !== undefined,
    classSessions: getClassSessionsOnDate(schedule, date),
  };
}
