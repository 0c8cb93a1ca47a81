import { eq } from "drizzle-orm";
import { getOnlyRow, runTransaction, type Transaction } from "../db/database.js";
import { gyms } from "../db/schema/gyms.js";
import { type ReviewRow, reviews } from "../db/schema/reviews.js";
import { type UserRow, users } from "../db/schema/users.js";
import { type VisitRow, visits } from "../db/schema/visits.js";
import type { ServerDependencies } from "../dependencies.js";
import { getCairoMonth } from "../domain/cairo-time.js";
import { getEditDeadline, getReviewDeadline } from "../domain/review-windows.js";
import { buildNewReviewEmail } from "../emails/new-review-email.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import type {
  CoachRatingInput,
  OwnReview,
  ReviewInput,
  ReviewUpdate,
} from "../schemas/review.schema.js";
import { lockRatableCoaches, replaceCoachRatings } from "./coach-rating.service.js";
import { sendNotification } from "./notification.service.js";
import { getOwnReview } from "./own-review.service.js";
import { recomputeRatings } from "./rating.service.js";
import {
  assertNotCoachAtGym,
  assertReviewIntervalElapsed,
  lockVisitedGym,
  type Reviewer,
} from "./reviewer.service.js";

/** Marks the reviewer's visit as used, or throws the reason why it allows no review at `now`. */
async function consumeVisit(
  transaction: Transaction,
  { visitId, ...reviewer }: Reviewer & { visitId: string },
  now: Date,
): Promise<VisitRow> {
  const [visit] = await transaction.select().from(visits).where(eq(visits.id, visitId));
  if (visit?.userId !== reviewer.userId || visit.gymId !== reviewer.gymId) {
    throw new ApiError(403, "visit_required", "A review needs your own visit to this gym.");
  }
  if (visit.reviewedAt) {
    throw new ApiError(409, "visit_already_used", "This visit was already reviewed.");
  }
  if (now > getReviewDeadline(visit.verifiedAt)) {
    throw new ApiError(409, "visit_expired", "A visit can be reviewed for 48 hours.");
  }
  await assertReviewIntervalElapsed(transaction, reviewer, now);
  await transaction.update(visits).set({ reviewedAt: now }).where(eq(visits.id, visitId));
  return visit;
}

export async function createReview(
  dependencies: ServerDependencies,
  { gymId, user }: { gymId: string; user: UserRow },
  { visitId, rating, text, coachRatings = [] }: ReviewInput,
): Promise<OwnReview> {
  const { database, clock, config } = dependencies;
  const { id: userId, displayName } = user;
  if (displayName === null) {
    throw new ApiError(409, "display_name_required", "Choose a display name before reviewing.");
  }

  const { review, gym, owner } = await runTransaction(database, async (transaction) => {
    const gym = await lockVisitedGym(transaction, { gymId, userId });
    await assertNotCoachAtGym(transaction, { gymId, userId });
    const createdAt = clock.getCurrentTime();
    const visit = await consumeVisit(transaction, { gymId, userId, visitId }, createdAt);

    const visitMonth = getCairoMonth(visit.verifiedAt);
    const row = await transaction
      .insert(reviews)
      .values({ gymId, userId, visitId, rating, text, visitMonth, createdAt })
      .returning()
      .then(getOnlyRow);
    await replaceCoachRatings(transaction, row, coachRatings);
    await recomputeRatings(transaction, { gymIds: [gymId] });

    const owners = await transaction.select().from(users).where(eq(users.id, gym.ownerId));
    const review = await getOwnReview(transaction, row.id, config.publicBaseUrl);
    return { review, gym, owner: getOnlyRow(owners) };
  });

  const email = buildNewReviewEmail({ gymName: gym.name, displayName, rating, text });
  sendNotification(dependencies, owner, email);
  return review;
}

/** Authorizes a write: 404 when the review does not exist, 403 when `userId` is not its author. */
async function getAuthoredReview(
  transaction: Transaction,
  reviewId: string,
  userId: string,
): Promise<ReviewRow> {
  const [review] = await transaction.select().from(reviews).where(eq(reviews.id, reviewId));
  if (!review) throw createNotFoundError("review");
  if (review.userId !== userId) {
    throw new ApiError(403, "forbidden", "Only the author of the review can do this.");
  }
  return review;
}

function hasCoachRatings({ coachRatings }: OwnReview, ratings: CoachRatingInput[]): boolean {
  const ratingsByCoachId = new Map(coachRatings.map(({ coach, rating }) => [coach.id, rating]));
  return (
    ratings.length === coachRatings.length &&
    ratings.every(({ coachId, rating }) => ratingsByCoachId.get(coachId) === rating)
  );
}

/** An update that changes no value does not mark the review as edited. */
export function updateReview(
  { database, clock, config }: ServerDependencies,
  { reviewId, userId }: { reviewId: string; userId: string },
  update: ReviewUpdate,
): Promise<OwnReview> {
  return runTransaction(database, async (transaction) => {
    const row = await getAuthoredReview(transaction, reviewId, userId);
    await lockVisitedGym(transaction, row);
    await assertNotCoachAtGym(transaction, row);
    const editedAt = clock.getCurrentTime();
    if (editedAt > getEditDeadline(row.createdAt)) {
      throw new ApiError(409, "edit_window_closed", "A review can be edited for 30 days.");
    }

    // `row` was read before the lock, so its content can be outdated.
    const review = await getOwnReview(transaction, reviewId, config.publicBaseUrl);
    const { rating = review.rating, text = review.text, coachRatings } = update;
    const hasSameCoachRatings = !coachRatings || hasCoachRatings(review, coachRatings);
    if (rating === review.rating && text === review.text && hasSameCoachRatings) return review;

    await transaction
      .update(reviews)
      .set({ rating, text, editedAt })
      .where(eq(reviews.id, reviewId));
    if (coachRatings) await replaceCoachRatings(transaction, row, coachRatings);
    await recomputeRatings(transaction, { gymIds: [row.gymId] });
    return getOwnReview(transaction, reviewId, config.publicBaseUrl);
  });
}

/** Deletes the review with its coach ratings. Its visit stays used, so the 30-day limit holds. */
export async function removeReview(transaction: Transaction, review: ReviewRow): Promise<void> {
  await transaction.select().from(gyms).where(eq(gyms.id, review.gymId)).for("no key update");
  const coachIds = await lockRatableCoaches(transaction, review);
  await transaction.delete(reviews).where(eq(reviews.id, review.id));
  await recomputeRatings(transaction, { gymIds: [review.gymId], coachIds });
}

export function deleteReview(
  { database }: ServerDependencies,
  { reviewId, userId }: { reviewId: string; userId: string },
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await removeReview(transaction, await getAuthoredReview(transaction, reviewId, userId));
  });
}
