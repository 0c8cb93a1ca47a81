import { eq, inArray } from "drizzle-orm";
import type { Transaction } from "../db/database.js";
import { type CoachRow, coaches, gymCoaches } from "../db/schema/coaches.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";

/**
 * Locks the coaches who are linked to the gyms or rated at them, and those of `otherCoachIds`, in id
 * order. Deleting a coach locks the coach before its links and ratings, so a transaction that deletes
 * links or ratings must do the same.
 */
export function lockGymCoaches(
  transaction: Transaction,
  gymIds: readonly string[],
  otherCoachIds: readonly string[] = [],
): Promise<CoachRow[]> {
  const linkedCoaches = transaction
    .select({ coachId: gymCoaches.coachId })
    .from(gymCoaches)
    .where(inArray(gymCoaches.gymId, gymIds));
  const ratedCoaches = transaction
    .select({ coachId: coachRatings.coachId })
    .from(coachRatings)
    .innerJoin(reviews, eq(reviews.id, coachRatings.reviewId))
    .where(inArray(reviews.gymId, gymIds));
  const otherCoaches = transaction
    .select({ coachId: coaches.id })
    .from(coaches)
    .where(inArray(coaches.id, otherCoachIds));
  return transaction
    .select()
    .from(coaches)
    .where(inArray(coaches.id, linkedCoaches.union(ratedCoaches).union(otherCoaches)))
    .orderBy(coaches.id)
    .for("no key update");
}
