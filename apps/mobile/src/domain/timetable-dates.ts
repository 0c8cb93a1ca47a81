import { addDays, countDaysBetween } from "./calendar-date";
import type { GymSchedule } from "./timetable";

const EID_AL_FITR_DAY_COUNT = 3;
const EID_SUGGESTION_LEAD_DAY_COUNT = 90;

/** Calendar dates, both included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns null for a gym without a Ramadan timetable. */
export function getRamadanDates(schedule: GymSchedule): DateRange | null {
  const { ramadanStartDate: startDate, ramadanEndDate: endDate } = schedule;
  return startDate === null || endDate === null ? null : { startDate, endDate };
}

/** Returns the dates of Eid al-Fitr when it is near and none of `closures` overlaps it. */
export function getEidSuggestion(
  ramadanDates: DateRange,
  closures: readonly DateRange[],
  today: string,
): DateRange | null {
  const startDate = addDays(ramadanDates.endDate, 1);
  const endDate = addDays(ramadanDates.endDate, EID_AL_FITR_DAY_COUNT);
  const isNear = today <= startDate && startDate <= addDays(today, EID_SUGGESTION_LEAD_DAY_COUNT);
  const isCovered = closures.some(
    (other) => other.startDate <= endDate && startDate <= other.endDate,
  );
  return isNear && !isCovered ? { startDate, endDate } : null;
}
