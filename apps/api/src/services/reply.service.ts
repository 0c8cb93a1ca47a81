import { eq } from "drizzle-orm";
import { runTransaction } from "../db/database.js";
import { coaches } from "../db/schema/coaches.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";
import type { ServerDependencies } from "../dependencies.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import { getOwnedGym } from "./gym-ownership.service.js";

/** Sets the gym owner's reply to a review. A null `reply` deletes it. */
export function setOwnerReply(
  { database, clock }: ServerDependencies,
  { reviewId, userId }: { reviewId: string; userId: string },
  reply: string | null,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const [review] = await transaction
      .select({ gymId: reviews.gymId })
      .from(reviews)
      .where(eq(reviews.id, reviewId))
      .for("no key update");
    if (!review) throw createNotFoundError("review");
    await getOwnedGym(transaction, review.gymId, userId);

    const replyAt = reply === null ? null : clock.getCurrentTime();
    await transaction.update(reviews).set({ reply, replyAt }).where(eq(reviews.id, reviewId));
  });
}

/** Sets the coach's reply to a rating of that coach. A null `reply` deletes it. */
export function setCoachReply(
  { database }: ServerDependencies,
  { coachRatingId, userId }: { coachRatingId: string; userId: string },
  reply: string | null,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const [coachRating] = await transaction
      .select({ coachUserId: coaches.userId })
      .from(coachRatings)
      .innerJoin(coaches, eq(coaches.id, coachRatings.coachId))
      .where(eq(coachRatings.id, coachRatingId))
      .for("no key update", { of: coachRatings });
    if (!coachRating) throw createNotFoundError("coach rating");
    if (coachRating.coachUserId !== userId) {
      throw new ApiError(403, "forbidden", "Only the rated coach can do this.");
    }

    await transaction.update(coachRatings).set({ reply }).where(eq(coachRatings.id, coachRatingId));
  });
}
