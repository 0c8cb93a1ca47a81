import { z } from "@hono/zod-openapi";
import { NUMBER_RANGES, TEXT_LENGTHS } from "../domain/limits.js";
import { createPageSchema, idSchema, instantSchema } from "./common.schema.js";
import { coachSummarySchema, gymSummarySchema } from "./gym.schema.js";
import { integerInput } from "./number.schema.js";
import { reviewSchema } from "./public-review.schema.js";
import { publicText } from "./text.schema.js";

const coachRatingInputSchema = z
  .object({ coachId: idSchema, rating: integerInput(NUMBER_RANGES.rating) })
  .openapi("CoachRatingInput");
export type CoachRatingInput = z.infer<typeof coachRatingInputSchema>;

function hasDistinctCoaches(coachRatings: CoachRatingInput[]): boolean {
  return new Set(coachRatings.map(({ coachId }) => coachId)).size === coachRatings.length;
}

const reviewContentFields = {
  rating: integerInput(NUMBER_RANGES.rating),
  text: publicText(TEXT_LENGTHS.reviewText),
  coachRatings: z
    .array(coachRatingInputSchema)
    .refine(hasDistinctCoaches)
    .optional()
    .openapi({ description: "All coach ratings of the review, at most one for each coach." }),
};

export const reviewInputSchema = z
  .object({ visitId: idSchema, ...reviewContentFields })
  .openapi("ReviewInput");
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewUpdateSchema = z.object(reviewContentFields).partial().openapi("ReviewUpdate");
export type ReviewUpdate = z.infer<typeof reviewUpdateSchema>;

const ownCoachRatingSchema = z
  .object({ coach: coachSummarySchema, rating: z.int(), reply: z.string().nullable() })
  .openapi("OwnCoachRating");
export type OwnCoachRating = z.infer<typeof ownCoachRatingSchema>;

/** A review as its author sees it. */
export const ownReviewSchema = z
  .object({
    ...reviewSchema.omit({ displayName: true }).shape,
    gym: z
      .union([gymSummarySchema, z.null()])
      .openapi({ description: "Null while the gym is not public; the review can be deleted." }),
    coachRatings: z.array(ownCoachRatingSchema),
    createdAt: instantSchema,
    editDeadline: instantSchema.openapi({ description: "30 days after `createdAt`." }),
  })
  .openapi("OwnReview");
export type OwnReview = z.infer<typeof ownReviewSchema>;

export const ownReviewPageSchema = createPageSchema(ownReviewSchema).openapi("OwnReviewPage");
