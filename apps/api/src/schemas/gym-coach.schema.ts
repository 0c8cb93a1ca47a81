import { z } from "@hono/zod-openapi";
import { TEXT_LENGTHS } from "../domain/limits.js";
import { coachLinkSchema } from "./coach-link.schema.js";
import { createPageSchema, idSchema, sportSchema } from "./common.schema.js";
import { coachSummarySchema } from "./gym.schema.js";
import { publicLine } from "./text.schema.js";

export const gymCoachParamsSchema = z.object({ id: idSchema, coachId: idSchema });

export const coachNameInputSchema = z
  .object({ name: publicLine(TEXT_LENGTHS.coachName) })
  .openapi("CoachNameInput");

export const gymCoachSchema = z
  .object({
    ...coachSummarySchema.shape,
    ...coachLinkSchema.shape,
    experienceYears: z.int(),
    sports: z.array(sportSchema),
    hasAccount: z.boolean().openapi({ description: "False for a coach added by name." }),
  })
  .openapi("GymCoach");
export type GymCoach = z.infer<typeof gymCoachSchema>;

export const gymCoachPageSchema = createPageSchema(gymCoachSchema).openapi("GymCoachPage");
