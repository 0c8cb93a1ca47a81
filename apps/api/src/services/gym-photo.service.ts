import { hash } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import { type Queryable, runTransaction } from "../db/database.js";
import { gymPhotos } from "../db/schema/gyms.js";
import type { ServerDependencies } from "../dependencies.js";
import { MAX_PHOTOS_PER_GYM } from "../domain/listing.js";
import { buildPhoto } from "../domain/photo-keys.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import type { Photo } from "../schemas/common.schema.js";
import { getOwnedGym, lockOwnedGym } from "./gym-ownership.service.js";
import { deletePhotoFiles, storePhoto } from "./photo-file.service.js";

async function assertBelowPhotoLimit(database: Queryable, gymId: string): Promise<void> {
  if ((await database.$count(gymPhotos, eq(gymPhotos.gymId, gymId))) < MAX_PHOTOS_PER_GYM) return;
  const message = `A gym can have at most ${MAX_PHOTOS_PER_GYM} photos.`;
  throw new ApiError(422, "photo_limit_reached", message, { params: { max: MAX_PHOTOS_PER_GYM } });
}

async function findDuplicatePhotoId(
  database: Queryable,
  gymId: string,
  uploadHash: string,
): Promise<string | undefined> {
  const [photo] = await database
    .select({ id: gymPhotos.id })
    .from(gymPhotos)
    .where(and(eq(gymPhotos.gymId, gymId), eq(gymPhotos.uploadHash, uploadHash)));
  return photo?.id;
}

/**
 * Adds the photo after the gym's other photos. Repeating `bytes` returns the stored photo, so a retry
 * after a lost response adds no duplicate.
 */
export async function addGymPhoto(
  dependencies: ServerDependencies,
  gymId: string,
  userId: string,
  bytes: Uint8Array,
): Promise<Photo> {
  const { database, config } = dependencies;
  const uploadHash = hash("sha256", bytes);
  // The checks run again under the lock. Here they spare a refused upload its processing.
  await getOwnedGym(database, gymId, userId);
  const storedPhotoId = await findDuplicatePhotoId(database, gymId, uploadHash);
  if (storedPhotoId) return buildPhoto(config.publicBaseUrl, storedPhotoId);
  await assertBelowPhotoLimit(database, gymId);

  return storePhoto(dependencies, bytes, async (transaction, photoId) => {
    await lockOwnedGym(transaction, gymId, userId);
    const concurrentPhotoId = await findDuplicatePhotoId(transaction, gymId, uploadHash);
    // `deleteOrphanedPhotoFiles` deletes the files of `photoId` in this case.
    if (concurrentPhotoId) return buildPhoto(config.publicBaseUrl, concurrentPhotoId);
    await assertBelowPhotoLimit(transaction, gymId);

    const sortIndex = sql`(select coalesce(max(${gymPhotos.sortIndex}) + 1, 0)
      from ${gymPhotos} where ${gymPhotos.gymId} = ${gymId})`;
    await transaction.insert(gymPhotos).values({ id: photoId, gymId, sortIndex, uploadHash });
    return buildPhoto(config.publicBaseUrl, photoId);
  });
}

/** `photoIds` must list each of the gym's photos once. The first becomes the cover. */
export async function reorderGymPhotos(
  { database }: ServerDependencies,
  gymId: string,
  userId: string,
  photoIds: readonly string[],
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await lockOwnedGym(transaction, gymId, userId);
    const photos = await transaction.select().from(gymPhotos).where(eq(gymPhotos.gymId, gymId));
    if (photos.length !== photoIds.length || photos.some(({ id }) => !photoIds.includes(id))) {
      throw new ApiError(409, "photo_order_outdated", "photoIds must list each photo once.");
    }
    await transaction
      .update(gymPhotos)
      .set({ sortIndex: sql`array_position(${sql.param(photoIds)}, ${gymPhotos.id}) - 1` })
      .where(eq(gymPhotos.gymId, gymId));
  });
}

export async function deleteGymPhoto(
  dependencies: ServerDependencies,
  gymId: string,
  userId: string,
  photoId: string,
): Promise<void> {
  await runTransaction(dependencies.database, async (transaction) => {
    await lockOwnedGym(transaction, gymId, userId);
    const { rowCount } = await transaction
      .delete(gymPhotos)
      .where(and(eq(gymPhotos.gymId, gymId), eq(gymPhotos.id, photoId)));
    if (rowCount === 0) throw createNotFoundError("photo");
  });
  await deletePhotoFiles(dependencies, [photoId]);
}
