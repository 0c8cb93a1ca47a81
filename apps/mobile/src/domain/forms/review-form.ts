import type { TFunction } from "i18next";
import { z } from "zod";
import type { CoachRatingInput, CoachSummary, Gym, OwnReview } from "@/types/api.generated";
import { createTextSchema } from "./field-schemas";

export const NO_RATING = 0;
export const REVIEW_TEXT_LENGTH = { min: 20, max: 1000 };

/** The shape of the form at any moment, valid or not, which is also the shape of a draft. */
export const reviewValuesSchema = z.object({
  rating: z.number(),
  text: z.string(),
  coachRatings: z.array(z.object({ coachId: z.string(), rating: z.number() })),
});
export type ReviewValues = z.infer<typeof reviewValuesSchema>;

export const EMPTY_REVIEW_VALUES: ReviewValues = { rating: NO_RATING, text: "", coachRatings: [] };

export function createReviewSchema(t: TFunction): z.ZodType<ReviewValues, ReviewValues> {
  return reviewValuesSchema.extend({
    rating: z.number().gt(NO_RATING, t("review.ratingRequired")),
    text: createTextSchema(t, REVIEW_TEXT_LENGTH),
  });
}

export function getReviewValues({ rating, text, coachRatings }: OwnReview): ReviewValues {
  return {
    rating,
    text,
    coachRatings: coachRatings.map(({ coach, rating }) => ({ coachId: coach.id, rating })),
  };
}

/** Returns `coachRatings` with one coach's rating replaced. `NO_RATING` removes it. */
export function setCoachRating(
  coachRatings: CoachRatingInput[],
  change: CoachRatingInput,
): CoachRatingInput[] {
  const otherRatings = coachRatings.filter(({ coachId }) => coachId !== change.coachId);
  return change.rating === NO_RATING ? otherRatings : [...otherRatings, change];
}

/** A draft can hold the rating of a coach who has since left, and who has no row to clear it in. */
export function omitUnlistedCoaches(values: ReviewValues, coaches: CoachSummary[]): ReviewValues {
  const coachIds = coaches.map(({ id }) => id);
  const coachRatings = values.coachRatings.filter(({ coachId }) => coachIds.includes(coachId));
  return { ...values, coachRatings };
}

/** The gym's coaches, then those whom `review` rated before they left the gym. */
export function getEditableCoaches(gym: Gym, review: OwnReview): CoachSummary[] {
  const formerCoaches = review.coachRatings
    .map(({ coach }) => coach)
    .filter((coach) => !gym.coaches.some(({ id }) => id === coach.id));
  return [...gym.coaches, ...formerCoaches];
}
