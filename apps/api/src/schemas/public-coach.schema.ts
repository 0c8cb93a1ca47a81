import { z } from "@hono/zod-openapi";
import { TEXT_LENGTHS } from "../domain/limits.js";
import { createPageSchema, pageQuerySchema, sportSchema } from "./common.schema.js";
import { coachSummarySchema, gymSchema, gymSummarySchema } from "./gym.schema.js";
import { plainText } from "./text.schema.js";

export const coachSearchQuerySchema = pageQuerySchema.extend({
  query: plainText({ ...TEXT_LENGTHS.searchQuery, min: 1 }),
});
export type CoachSearchQuery = z.infer<typeof coachSearchQuerySchema>;

const coachListItemSchema = z
  .object({
    ...coachSummarySchema.shape,
    sports: z.array(sportSchema),
    gymNames: z.array(z.string()),
  })
  .openapi("CoachListItem");
export type CoachListItem = z.infer<typeof coachListItemSchema>;

export const coachPageSchema = createPageSchema(coachListItemSchema).openapi("CoachPage");

const coachGymSchema = z
  .object({
    ...gymSummarySchema.shape,
    ...gymSchema.pick({
      whatsapp: true,
      classSessions: true,
      ramadanStartDate: true,
      ramadanEndDate: true,
      closures: true,
    }).shape,
  })
  .openapi("CoachGym", { description: "`classSessions` holds only the classes of this coach." });
export type CoachGym = z.infer<typeof coachGymSchema>;

export const coachSchema = z
  .object({
    ...coachSummarySchema.shape,
    bio: z.string(),
    experienceYears: z.int(),
    sports: z.array(sportSchema),
    whatsapp: z.string().nullable(),
    gyms: z.array(coachGymSchema),
  })
  .openapi("Coach");
export type Coach = z.infer<typeof coachSchema>;
