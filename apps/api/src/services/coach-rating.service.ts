import { and, eq, inArray, notInArray, sql } from "drizzle-orm";
import { isLinkActive } from "../db/coach-links.js";
import type { Transaction } from "../db/database.js";
import { coaches, gymCoaches } from "../db/schema/coaches.js";
import { coachRatings, type ReviewRow } from "../db/schema/reviews.js";
import { createValidationError } from "../lib/api-error.js";
import type { CoachRatingInput } from "../schemas/review.schema.js";
import { recomputeRatings } from "./rating.service.js";

type ReviewKey = Pick<ReviewRow, "id" | "gymId">;

/**
 * Locks the coaches whom `review` may rate, and returns their ids: the gym's active coaches, and
 * those who left after it rated them. Deleting a coach locks the coach before the ratings, so the
 * opposite order here could deadlock.
 */
export async function lockRatableCoaches(
  transaction: Transaction,
  review: ReviewKey,
): Promise<string[]> {
  const activeCoachIds = transaction
    .select({ coachId: gymCoaches.coachId })
    .from(gymCoaches)
    .where(and(eq(gymCoaches.gymId, review.gymId), isLinkActive));
  const ratedCoachIds = transaction
    .select({ coachId: coachRatings.coachId })
    .from(coachRatings)
    .where(eq(coachRatings.reviewId, review.id));
  const rows = await transaction
    .select({ id: coaches.id })
    .from(coaches)
    .where(inArray(coaches.id, activeCoachIds.union(ratedCoachIds)))
    .orderBy(coaches.id)
    .for("no key update");
  return rows.map(({ id }) => id);
}

/** Makes `ratings` the review's coach ratings. A rating that remains keeps the coach's reply. */
export async function replaceCoachRatings(
  transaction: Transaction,
  review: ReviewKey,
  ratings: CoachRatingInput[],
): Promise<void> {
  const ratableCoachIds = await lockRatableCoaches(transaction, review);
  const coachIds = ratings.map(({ coachId }) => coachId);
  if (!coachIds.every((coachId) => ratableCoachIds.includes(coachId))) {
    throw createValidationError({ field: "coachRatings", code: "rated_coach_not_at_gym" });
  }

  await transaction
    .delete(coachRatings)
    .where(and(eq(coachRatings.reviewId, review.id), notInArray(coachRatings.coachId, coachIds)));
  if (ratings.length > 0) {
    await transaction
      .insert(coachRatings)
      .values(ratings.map((rating) => ({ ...rating, reviewId: review.id })))
      .onConflictDoUpdate({
        target: [coachRatings.reviewId, coachRatings.coachId],
        set: { rating: sql`excluded.rating` },
      });
  }
  await recomputeRatings(transaction, { coachIds: ratableCoachIds });
}
