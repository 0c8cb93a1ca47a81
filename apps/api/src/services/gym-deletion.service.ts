import { eq } from "drizzle-orm";
import { runTransaction } from "../db/database.js";
import { coaches } from "../db/schema/coaches.js";
import { gymPhotos, gyms } from "../db/schema/gyms.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";
import type { ServerDependencies } from "../dependencies.js";
import { lockOwnedGym } from "./gym-ownership.service.js";
import { deletePhotoFiles } from "./photo-file.service.js";
import { recomputeRatings } from "./rating.service.js";

/** Deletes the gym with its classes, reviews, photos and the coaches that it added by name. */
export async function deleteGym(
  dependencies: ServerDependencies,
  gymId: string,
  userId: string,
): Promise<void> {
  const photoIds = await runTransaction(dependencies.database, async (transaction) => {
    await lockOwnedGym(transaction, gymId, userId);
    const photos = await transaction
      .select({ id: coaches.photoId })
      .from(coaches)
      .where(eq(coaches.managingGymId, gymId))
      .unionAll(
        transaction.select({ id: gymPhotos.id }).from(gymPhotos).where(eq(gymPhotos.gymId, gymId)),
      );
    const ratedCoaches = await transaction
      .selectDistinct({ id: coachRatings.coachId })
      .from(coachRatings)
      .innerJoin(reviews, eq(reviews.id, coachRatings.reviewId))
      .where(eq(reviews.gymId, gymId));
    await transaction.delete(gyms).where(eq(gyms.id, gymId));
    await recomputeRatings(transaction, { coachIds: ratedCoaches.map(({ id }) => id) });
    return photos.map(({ id }) => id);
  });
  await deletePhotoFiles(dependencies, photoIds);
}
