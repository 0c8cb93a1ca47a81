import { z } from "@hono/zod-openapi";
import { createPageSchema, idSchema } from "./common.schema.js";

export const visitMonthSchema = z.string().regex(/^\d{4}-\d{2}$/);

/** It has no timestamp, user id or visit id: nobody should learn when a named person trains. */
export const reviewSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    rating: z.int(),
    text: z.string(),
    visitMonth: visitMonthSchema,
    isEdited: z.boolean(),
    reply: z.string().nullable(),
  })
  .openapi("Review");
export type Review = z.infer<typeof reviewSchema>;

export const reviewPageSchema = createPageSchema(reviewSchema).openapi("ReviewPage");

const coachReviewSchema = z
  .object({
    ...reviewSchema.shape,
    reviewId: idSchema,
    gym: z.object({ id: idSchema, name: z.string() }),
  })
  .openapi("CoachReview", {
    description: "`id`, `rating` and `reply` are the coach rating's; the rest is its review's.",
  });
export type CoachReview = z.infer<typeof coachReviewSchema>;

export const coachReviewPageSchema = createPageSchema(coachReviewSchema).openapi("CoachReviewPage");
