import { and, eq, inArray, lt, or } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Transaction } from "../db/database.js";
import { coaches } from "../db/schema/coaches.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";
import { classSessions } from "../db/schema/timetables.js";
import { ApiError } from "../lib/api-error.js";
import { recomputeRatings } from "./rating.service.js";

interface CoachMerge {
  /** The coach with an account, who receives the classes and ratings. */
  coachId: string;
  /** The coach added by name, who is deleted. */
  claimedCoachId: string;
}

const otherClassSessions = alias(classSessions, "other_class_sessions");

async function assertNoClassOverlap(
  transaction: Transaction,
  { coachId, claimedCoachId }: CoachMerge,
): Promise<void> {
  const [overlap] = await transaction
    .select({
      timetableKind: classSessions.timetableKind,
      dayOfWeek: classSessions.dayOfWeek,
      title: classSessions.title,
      startMin: classSessions.startMin,
      otherTitle: otherClassSessions.title,
      otherStartMin: otherClassSessions.startMin,
    })
    .from(classSessions)
    .innerJoin(
      otherClassSessions,
      and(
        eq(otherClassSessions.gymId, classSessions.gymId),
        eq(otherClassSessions.timetableKind, classSessions.timetableKind),
        eq(otherClassSessions.dayOfWeek, classSessions.dayOfWeek),
        lt(otherClassSessions.startMin, classSessions.endMin),
        lt(classSessions.startMin, otherClassSessions.endMin),
      ),
    )
    .where(and(eq(classSessions.coachId, claimedCoachId), eq(otherClassSessions.coachId, coachId)))
    .orderBy(classSessions.timetableKind, classSessions.dayOfWeek, classSessions.startMin)
    .limit(1);
  if (overlap) {
    const message = `The classes "${overlap.title}" and "${overlap.otherTitle}" overlap.`;
    throw new ApiError(409, "coach_merge_overlap", message, { params: overlap });
  }
}

/** Deletes the ratings that would become a self-rating, or a second rating from one review. */
async function deleteConflictingRatings(
  transaction: Transaction,
  { coachId, claimedCoachId }: CoachMerge,
): Promise<void> {
  const ownReviewIds = transaction
    .select({ id: reviews.id })
    .from(reviews)
    .innerJoin(coaches, eq(coaches.userId, reviews.userId))
    .where(eq(coaches.id, coachId));
  const ratedReviewIds = transaction
    .select({ id: coachRatings.reviewId })
    .from(coachRatings)
    .where(eq(coachRatings.coachId, coachId));
  await transaction
    .delete(coachRatings)
    .where(
      and(
        eq(coachRatings.coachId, claimedCoachId),
        or(
          inArray(coachRatings.reviewId, ownReviewIds),
          inArray(coachRatings.reviewId, ratedReviewIds),
        ),
      ),
    );
}

/** Call it with the gym locked and both coaches active there. */
export async function mergeCoaches(transaction: Transaction, merge: CoachMerge): Promise<void> {
  const { coachId, claimedCoachId } = merge;
  await assertNoClassOverlap(transaction, merge);
  await transaction
    .update(classSessions)
    .set({ coachId })
    .where(eq(classSessions.coachId, claimedCoachId));

  await deleteConflictingRatings(transaction, merge);
  await transaction
    .update(coachRatings)
    .set({ coachId })
    .where(eq(coachRatings.coachId, claimedCoachId));

  await transaction.delete(coaches).where(eq(coaches.id, claimedCoachId));
  await recomputeRatings(transaction, { coachIds: [coachId] });
}
