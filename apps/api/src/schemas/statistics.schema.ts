import { z } from "@hono/zod-openapi";
import { dateSchema } from "./common.schema.js";
import { integerInput } from "./number.schema.js";

const DAY_COUNTS = [7, 30, 90];

export const statisticsQuerySchema = z.object({
  dayCount: integerInput({ min: 7, max: 90 })
    .refine((dayCount) => DAY_COUNTS.includes(dayCount))
    .default(7)
    .openapi({ description: "7, 30 or 90 Cairo dates, the last of which is today." }),
});

const eventCountsSchema = z
  .object({ view: z.int(), whatsapp: z.int(), directions: z.int(), visit: z.int() })
  .openapi("EventCounts");
export type EventCounts = z.infer<typeof eventCountsSchema>;

const dailyEventCountsSchema = z
  .object({ day: dateSchema, ...eventCountsSchema.shape })
  .openapi("DailyEventCounts");

export const gymStatisticsSchema = z
  .object({
    eventCounts: eventCountsSchema,
    previousEventCounts: eventCountsSchema,
    dailyEventCounts: z
      .array(dailyEventCountsSchema)
      .openapi({ description: "Every date of the period, oldest first." }),
    unansweredReviewCount: z
      .int()
      .openapi({ description: "Reviews of any age without a reply, except blocked reviewers'." }),
  })
  .openapi("GymStatistics");
export type GymStatistics = z.infer<typeof gymStatisticsSchema>;
