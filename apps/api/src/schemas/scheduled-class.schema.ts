import { z } from "@hono/zod-openapi";
import { minutesInDay } from "date-fns/constants";
import { NUMBER_RANGES } from "../domain/limits.js";
import { createPageSchema, dateSchema, pageQuerySchema } from "./common.schema.js";
import { classSessionSchema, gymSummarySchema } from "./gym.schema.js";
import { gymFiltersSchema, switchSchema } from "./gym-filter.schema.js";
import { integerInput } from "./number.schema.js";

export const scheduledClassQuerySchema = gymFiltersSchema
  .safeExtend({
    date: dateSchema.openapi({ description: "The Cairo date on which the window starts." }),
    windowStartMin: integerInput(NUMBER_RANGES.startMin).default(0),
    windowEndMin: integerInput({ min: 1, max: 2 * minutesInDay })
      .default(minutesInDay)
      .openapi({ description: "Exclusive. A value over 1440 lies on the day after `date`." }),
    startsInWindow: switchSchema
      .optional()
      .openapi({ description: "Leaves out classes that started before `windowStartMin`." }),
    orderBy: z.enum(["startMin", "endMin"]).default("startMin"),
    cursor: pageQuerySchema.shape.cursor,
    limit: integerInput({ min: 1, max: 200 }).default(50),
  })
  .refine(({ windowStartMin, windowEndMin }) => windowStartMin < windowEndMin, {
    path: ["windowEndMin"],
    params: { code: "end_not_after_start" },
  });
export type ScheduledClassQuery = z.infer<typeof scheduledClassQuerySchema>;

const scheduledClassSchema = z
  .object({
    ...classSessionSchema.shape,
    date: dateSchema,
    coachName: z.string().nullable(),
    gym: gymSummarySchema,
  })
  .openapi("ScheduledClass", { description: "A class session on one Cairo date." });
export type ScheduledClass = z.infer<typeof scheduledClassSchema>;

export const scheduledClassPageSchema =
  createPageSchema(scheduledClassSchema).openapi("ScheduledClassPage");
