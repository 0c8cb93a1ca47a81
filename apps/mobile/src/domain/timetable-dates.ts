import type { TFunction } from "i18next";
import { z } from "zod";
import { addDays, countDaysBetween } from "./calendar-date";
import type { TimeRange } from "./class-form";
import type { GymSchedule } from "./timetable";
import { clampShift } from "./timetable-shift";
import { cleanText } from "./typed-input";

const MAX_CLOSURE_NOTE_LENGTH = 200;
const EID_AL_FITR_DAY_COUNT = 3;
const EID_SUGGESTION_LEAD_DAY_COUNT = 90;

/** Calendar dates, both included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface ShiftValues {
  shiftMin: number;
}

export type ClosureValues = DateRange & { note: string };

export function createDateRangeSchema(t: TFunction): z.ZodType<DateRange, DateRange> {
  return z
    .object({ startDate: z.string(), endDate: z.string() })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ["endDate"],
      message: t("timetableEditor.errors.end_date_before_start"),
    });
}

export function createClosureSchema(t: TFunction): z.ZodType<ClosureValues, ClosureValues> {
  const max = MAX_CLOSURE_NOTE_LENGTH;
  const note = z.string().overwrite(cleanText).max(max, t("common.errors.too_long", { max }));
  return createDateRangeSchema(t).and(z.object({ note }));
}

export function createShiftSchema(
  t: TFunction,
  ranges: readonly TimeRange[],
): z.ZodType<ShiftValues, ShiftValues> {
  return z.object({
    shiftMin: z
      .number()
      .refine(
        (shiftMin) => clampShift(ranges, shiftMin) === shiftMin,
        t("timetableEditor.shift.tooLarge"),
      ),
  });
}

export function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getYear(date: string): number {
  return new Date(date).getUTCFullYear();
}

/** Returns null for a gym without a Ramadan timetable. */
export function getRamadanDates(schedule: GymSchedule): DateRange | null {
  const { ramadanStartDate: startDate, ramadanEndDate: endDate } = schedule;
  return startDate === null || endDate === null ? null : { startDate, endDate };
}

/** Returns the dates of Eid al-Fitr when it is near and none of `closures` touches it. */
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
