import { z } from "@hono/zod-openapi";
import { GYM_COACH_STATUSES } from "../domain/enums.js";
import { createPageSchema, idSchema } from "./common.schema.js";

const classCountSchema = z.int().openapi({ description: "In this gym's regular timetable." });

const claimableCoachSchema = z
  .object({ id: idSchema, name: z.string(), classCount: classCountSchema, ratingCount: z.int() })
  .openapi("ClaimableCoach", { description: "A coach whom the owner added by name." });
export type ClaimableCoach = z.infer<typeof claimableCoachSchema>;

export const claimableCoachPageSchema =
  createPageSchema(claimableCoachSchema).openapi("ClaimableCoachPage");

/** What both the coach and the owner see of a link. */
export const coachLinkSchema = z.object({
  status: z.enum(GYM_COACH_STATUSES).openapi("CoachLinkStatus"),
  classCount: classCountSchema,
  claimedCoach: z.union([claimableCoachSchema, z.null()]).openapi({
    description: 'The coach picked as "This is me", until the owner answers.',
  }),
});
export type CoachLink = z.infer<typeof coachLinkSchema>;

export const coachClaimInputSchema = z
  .object({ claimedCoachId: idSchema.nullable().default(null) })
  .openapi("CoachClaimInput");
