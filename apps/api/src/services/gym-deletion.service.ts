import { eq, inArray } from "drizzle-orm";
import { runTransaction, type Transaction } from "../db/database.js";
import { type CoachRow, coaches, gymCoaches } from "../db/schema/coaches.js";
import { gymPhotos, gyms } from "../db/schema/gyms.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";
import type { ServerDependencies } from "../dependencies.js";
import { lockOwnedGym } from "./gym-ownership.service.js";
import { deletePhotoFiles } from "./photo-file.service.js";
import { recomputeRatings } from "./rating.service.js";

/** Deleting a coach locks the coach before its links and ratings, so this must do the same. */
function lockAffectedCoaches(transaction: Transaction, gymId: string): Promise<CoachRow[]> {
  const linkedCoachIds = transaction
    .select({ coachId: gymCoaches.coachId })
    .from(gymCoaches)
    .where(eq(gymCoaches.gymId, gymId));
  const ratedCoachIds = transaction
    .select({ coachId: coachRatings.coachId })
    .from(coachRatings)
    .innerJoin(reviews, eq(reviews.id, coachRatings.reviewId))
    .where(eq(reviews.gymId, gymId));
  return transaction
    .select()
    .from(coaches)
    .where(inArray(coaches.id, linkedCoachIds.union(ratedCoachIds)))
    .orderBy(coaches.id)
    .for("no key update");
}

/** Deletes the gym with its classes, reviews, photos and the coaches that it added by name. */
export async function deleteGym(
  dependencies: ServerDependencies,
  gymId: string,
  userId: string,
): Promise<void> {
  const photoIds = await runTransaction(dependencies.database, async (transaction) => {
    await lockOwnedGym(transaction, gymId, userId);
    const affectedCoaches = await lockAffectedCoaches(transaction, gymId);
    const deletedCoaches = affectedCoaches.filter((coach) => coach.managingGymId === gymId);
    const photos = await transaction
      .select({ photoId: gymPhotos.id })
      .from(gymPhotos)
      .where(eq(gymPhotos.gymId, gymId));
    await transaction.delete(gyms).where(eq(gyms.id, gymId));
    await recomputeRatings(transaction, { coachIds: affectedCoaches.map(({ id }) => id) });
    return [...photos, ...deletedCoaches].map(({ photoId }) => photoId);
  });
  await deletePhotoFiles(dependencies, photoIds);
}
