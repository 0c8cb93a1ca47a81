import { eq } from "drizzle-orm";
import { runTransaction } from "../db/database.js";
import { gymPhotos, gyms } from "../db/schema/gyms.js";
import type { ServerDependencies } from "../dependencies.js";
import { lockGymCoaches } from "./coach-lock.service.js";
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
    const affectedCoaches = await lockGymCoaches(transaction, [gymId]);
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
