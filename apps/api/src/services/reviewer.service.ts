import { and, eq, type SQL, sql } from "drizzle-orm";
import { isLinkActive } from "../db/coach-links.js";
import { getOnlyRow, type Transaction } from "../db/database.js";
import { coaches, gymCoaches } from "../db/schema/coaches.js";
import { type GymRow, gyms } from "../db/schema/gyms.js";
import { users } from "../db/schema/users.js";
import { visits } from "../db/schema/visits.js";
import { isGymPublic } from "../db/visibility.js";
import { getNextReviewTime } from "../domain/review-windows.js";
import { ApiError } from "../lib/api-error.js";
import { lockGym } from "./gym-lock.service.js";

/** A user and the gym that they visit or review. */
export interface Reviewer {
  userId: string;
  gymId: string;
}

/** Whether `userId` is an active coach at the enclosing query's `gyms` row. */
export function selectIsCoachAtGym(userId: string): SQL<boolean> {
  const subquery = sql`select from ${gymCoaches}
    join ${coaches} on ${coaches.id} = ${gymCoaches.coachId}
    where ${gymCoaches.gymId} = ${gyms.id} and ${isLinkActive}
      and ${coaches.userId} = ${userId}`;
  return sql`exists (${subquery})`;
}

/** When `userId` last reviewed the enclosing query's `gyms` row, deleted reviews included. */
export function selectLastReviewTime(userId: string): SQL<Date | null> {
  const subquery = sql`select max(${visits.reviewedAt}) from ${visits}
    where ${visits.gymId} = ${gyms.id} and ${visits.userId} = ${userId}`;
  return sql`(${subquery})`.mapWith(visits.reviewedAt);
}

/**
 * Locks the gym, so that the checks that follow hold until `transaction` ends, and before it the
 * user, so that a concurrent account deletion sees the review. Throws a 404 unless the gym is
 * public, and a 403 for its owner.
 */
export async function lockVisitedGym(
  transaction: Transaction,
  { userId, gymId }: Reviewer,
): Promise<GymRow> {
  await transaction.select().from(users).where(eq(users.id, userId)).for("no key update");
  const gym = await lockGym(transaction, and(eq(gyms.id, gymId), isGymPublic));
  if (gym.ownerId === userId) {
    throw new ApiError(403, "owner_cannot_review", "Owners cannot review their own gym.");
  }
  return gym;
}

export async function assertNotCoachAtGym(
  transaction: Transaction,
  { userId, gymId }: Reviewer,
): Promise<void> {
  const gymCount = await transaction.$count(
    gyms,
    and(eq(gyms.id, gymId), selectIsCoachAtGym(userId)),
  );
  if (gymCount > 0) {
    throw new ApiError(403, "coach_cannot_review", "Coaches cannot review a gym they coach at.");
  }
}

export async function assertReviewIntervalElapsed(
  transaction: Transaction,
  { userId, gymId }: Reviewer,
  now: Date,
): Promise<void> {
  const rows = await transaction
    .select({ lastReviewedAt: selectLastReviewTime(userId) })
    .from(gyms)
    .where(eq(gyms.id, gymId));
  const nextReviewAt = getNextReviewTime(getOnlyRow(rows).lastReviewedAt, now);
  if (nextReviewAt) {
    throw new ApiError(409, "review_limit_reached", "A gym can be reviewed once in 30 days.", {
      params: { nextReviewAt: nextReviewAt.toISOString() },
    });
  }
}
