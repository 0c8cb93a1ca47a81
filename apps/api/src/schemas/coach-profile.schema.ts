import { z } from "@hono/zod-openapi";
import { NUMBER_RANGES, TEXT_LENGTHS } from "../domain/limits.js";
import { coachLinkSchema } from "./coach-link.schema.js";
import { sportSchema } from "./common.schema.js";
import { gymSummarySchema } from "./gym.schema.js";
import { integerInput } from "./number.schema.js";
import { coachSchema } from "./public-coach.schema.js";
import { publicLine, publicText } from "./text.schema.js";
import { whatsappNumberSchema } from "./whatsapp-number.schema.js";

export const coachProfileInputSchema = z
  .object({
    name: publicLine(TEXT_LENGTHS.coachName),
    bio: publicText(TEXT_LENGTHS.coachBio).default(""),
    experienceYears: integerInput(NUMBER_RANGES.experienceYears),
    sports: z.array(sportSchema).min(1),
    whatsapp: whatsappNumberSchema.nullable().default(null),
  })
  .openapi("CoachProfileInput");
export type CoachProfileInput = z.infer<typeof coachProfileInputSchema>;

const linkedGymSchema = z
  .object({
    ...gymSummarySchema.shape,
    ...coachLinkSchema.shape,
    isPublic: z.boolean(),
  })
  .openapi("LinkedGym");
export type LinkedGym = z.infer<typeof linkedGymSchema>;

export const coachProfileSchema = z
  .object({ ...coachSchema.shape, gyms: z.array(linkedGymSchema) })
  .openapi("CoachProfile");
export type CoachProfile = z.infer<typeof coachProfileSchema>;
