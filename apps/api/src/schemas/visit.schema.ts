import { z } from "@hono/zod-openapi";
import { NUMBER_RANGES } from "../domain/limits.js";
import { createPageSchema, idSchema, instantSchema } from "./common.schema.js";
import { gymSummarySchema } from "./gym.schema.js";
import { decimalInput } from "./number.schema.js";

export const visitCodeSchema = z
  .object({
    payload: z.string().openapi({ description: "The QR text: `gymId:codeVersion:signature`." }),
    codeVersion: z.int(),
  })
  .openapi("VisitCode");
export type VisitCode = z.infer<typeof visitCodeSchema>;

/** The position is optional here because the code's failures are reported before its absence. */
export const visitInputSchema = z
  .object({
    payload: z.string().trim(),
    lat: decimalInput(NUMBER_RANGES.lat).nullish(),
    lng: decimalInput(NUMBER_RANGES.lng).nullish(),
    accuracyM: decimalInput({ min: 0, max: Number.MAX_SAFE_INTEGER }).nullish(),
  })
  .openapi("VisitInput");
export type VisitInput = z.infer<typeof visitInputSchema>;

export const visitSchema = z
  .object({
    id: idSchema,
    gym: gymSummarySchema,
    verifiedAt: instantSchema,
    usedForReview: z.boolean(),
    reviewDeadline: instantSchema.openapi({ description: "48 hours after `verifiedAt`." }),
    nextReviewAt: instantSchema.nullable().openapi({
      description: "Set while the caller's last review of this gym is under 30 days old.",
    }),
    isCoachAtGym: z.boolean().openapi({ description: "A gym's coaches cannot review it." }),
  })
  .openapi("Visit");
export type Visit = z.infer<typeof visitSchema>;

export const visitPageSchema = createPageSchema(visitSchema).openapi("VisitPage");
