import type { TFunction } from "i18next";
import { z } from "zod";
import type { TimeRange } from "@/domain/class-draft";
import type { DateRange } from "@/domain/timetable-dates";
import { clampShift } from "@/domain/timetable-shift";
import { createTextSchema } from "./field-schemas";

const MAX_CLOSURE_NOTE_LENGTH = 200;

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
  const note = createTextSchema(t, { max: MAX_CLOSURE_NOTE_LENGTH });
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
