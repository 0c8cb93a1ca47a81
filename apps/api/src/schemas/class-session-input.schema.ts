import { z } from "@hono/zod-openapi";
import { NUMBER_RANGES, TEXT_LENGTHS } from "../domain/limits.js";
import {
  createPageSchema,
  idSchema,
  instantSchema,
  levelSchema,
  sportSchema,
} from "./common.schema.js";
import { classSessionSchema, priceUnitSchema, timetableKindSchema } from "./gym.schema.js";
import { integerInput } from "./number.schema.js";
import { publicLine } from "./text.schema.js";

const dayOfWeekSchema = integerInput(NUMBER_RANGES.dayOfWeek);

export const timetableVersionFields = {
  timetableConfirmedAt: instantSchema.optional().openapi({
    description: "The gym's value that the client last read. It makes a repeated request safe.",
  }),
};

const editableFields = {
  title: publicLine(TEXT_LENGTHS.classTitle),
  sport: sportSchema,
  level: levelSchema,
  startMin: integerInput(NUMBER_RANGES.startMin),
  endMin: integerInput(NUMBER_RANGES.endMin),
  coachId: idSchema.nullable().optional(),
  priceEgp: integerInput(NUMBER_RANGES.priceEgp).nullable().optional(),
  priceUnit: priceUnitSchema.optional(),
  isWomenOnly: z.boolean().optional(),
  isForKids: z.boolean().optional(),
};

export const classSessionInputSchema = z
  .object({
    ...editableFields,
    ...timetableVersionFields,
    daysOfWeek: z.array(dayOfWeekSchema).min(1).max(7),
    timetableKind: timetableKindSchema.optional(),
  })
  .openapi("ClassSessionInput");
export type ClassSessionInput = z.infer<typeof classSessionInputSchema>;

export const classSessionUpdateSchema = z
  .object({
    ...editableFields,
    dayOfWeek: dayOfWeekSchema,
    otherClassSessionIds: z.array(idSchema).max(6).openapi({
      description: "Classes of the same timetable that get the same changes, except `dayOfWeek`.",
    }),
  })
  .partial()
  .openapi("ClassSessionUpdate");
export type ClassSessionUpdate = z.infer<typeof classSessionUpdateSchema>;

export const createdClassSessionsSchema =
  createPageSchema(classSessionSchema).openapi("CreatedClassSessions");
