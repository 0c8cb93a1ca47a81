import { eq, inArray, or } from "drizzle-orm";
import { runTransaction, type Transaction } from "../db/database.js";
import { signInCodes } from "../db/schema/auth.js";
import { type CoachRow, coaches } from "../db/schema/coaches.js";
import { gymPhotos } from "../db/schema/gyms.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";
import { users } from "../db/schema/users.js";
import type { ServerDependencies } from "../dependencies.js";
import { lockUserGyms } from "./gym-lock.service.js";
import { deletePhotoFiles } from "./photo-file.service.js";
import { deleteRateLimits } from "./rate-limit.service.js";
import { recomputeRatings } from "./rating.service.js";

/** Locks the coaches that are deleted with the account or lose a rating. */
function lockAffectedCoaches(
  transaction: Transaction,
  userId: string,
  ownedGymIds: string[],
): Promise<CoachRow[]> {
  const ratedCoachIds = transaction
    .select({ coachId: coachRatings.coachId })
    .from(coachRatings)
    .innerJoin(reviews, eq(reviews.id, coachRatings.reviewId))
    .where(or(eq(reviews.userId, userId), inArray(reviews.gymId, ownedGymIds)));
  const isDeleted = or(eq(coaches.userId, userId), inArray(coaches.managingGymId, ownedGymIds));
  return transaction
    .select()
    .from(coaches)
    .where(or(isDeleted, inArray(coaches.id, ratedCoachIds)))
    .orderBy(coaches.id)
    .for("update");
}

/**
 * Returns the ids of the deleted photos. The locks are FOR UPDATE, which also blocks inserts that
 * refer to these rows, so no review or photo can appear after the ids are collected.
 */
async function deleteAccountRows(
  transaction: Transaction,
  userId: string,
): Promise<(string | null)[]> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for("update");
  if (!user) return [];
  const affectedGyms = await lockUserGyms(transaction, userId);
  const ownedGymIds = affectedGyms.filter((gym) => gym.ownerId === userId).map(({ id }) => id);
  const affectedCoaches = await lockAffectedCoaches(transaction, userId, ownedGymIds);

  const deletedPhotos = await transaction
    .delete(gymPhotos)
    .where(inArray(gymPhotos.gymId, ownedGymIds))
    .returning({ photoId: gymPhotos.id });
  const deletedCoaches = await transaction
    .delete(coaches)
    .where(or(eq(coaches.userId, userId), inArray(coaches.managingGymId, ownedGymIds)))
    .returning({ photoId: coaches.photoId });
  await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
  // Foreign keys cascade to every other row of the user.
  await transaction.delete(users).where(eq(users.id, userId));

  await recomputeRatings(transaction, {
    gymIds: affectedGyms.map(({ id }) => id),
    coachIds: affectedCoaches.map(({ id }) => id),
  });
  return [...deletedPhotos, ...deletedCoaches].map(({ photoId }) => photoId);
}

/** Deletes every row and file of the user. It succeeds also when the account is already deleted. */
export async function deleteAccount(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  // This runs first, so that nothing can fail the request once the account is gone.
  await deleteRateLimits(dependencies, userId);
  const photoIds = await runTransaction(dependencies.database, (transaction) =>
    deleteAccountRows(transaction, userId),
  );
  await deletePhotoFiles(dependencies, photoIds);
}
