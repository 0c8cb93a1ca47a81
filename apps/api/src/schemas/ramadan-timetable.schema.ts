import { z } from "@hono/zod-openapi";
import { timetableVersionFields } from "./class-session-input.schema.js";
import { dateSchema } from "./common.schema.js";
import { integerInput } from "./number.schema.js";

const shiftMinSchema = integerInput({ min: -1439, max: 1439 }).openapi({
  description: "Minutes added to the start and end of every class; negative is earlier.",
});

export const ramadanDatesSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .openapi("RamadanDates");

export const ramadanTimetableInputSchema = z
  .object({ ...ramadanDatesSchema.shape, shiftMin: shiftMinSchema.optional() })
  .openapi("RamadanTimetableInput");
export type RamadanTimetableInput = z.infer<typeof ramadanTimetableInputSchema>;

export const timetableShiftSchema = z
  .object({
    shiftMin: shiftMinSchema,
    ...timetableVersionFields,
  })
  .openapi("TimetableShift");
export type TimetableShift = z.infer<typeof timetableShiftSchema>;
