import { randomUUID } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import type { PhotoStorage } from "../adapters/photo-storage.js";
import { runTransaction, type Transaction } from "../db/database.js";
import { isDatabaseUnavailable } from "../db/database-errors.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { coaches } from "../db/schema/coaches.js";
import { gymPhotos } from "../db/schema/gyms.js";
import { photoFiles } from "../db/schema/photo-files.js";
import type { ServerDependencies } from "../dependencies.js";
import { getPhotoIdFromKey, getPhotoKeys } from "../domain/photo-keys.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import { processPhoto } from "../lib/photo-processing.js";
import { idSchema } from "../schemas/common.schema.js";

/** Converts a failure of `operation` to a 503. */
async function awaitStorage<Result>(
  { logger }: ServerDependencies,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    logger.error({ error }, "Photo storage failed");
    throw new ApiError(503, "service_unavailable", "Photo storage is unavailable. Try again soon.");
  }
}

export async function deleteBothSizes(photoStorage: PhotoStorage, photoId: string): Promise<void> {
  const keys = Object.values(getPhotoKeys(photoId));
  await Promise.all(keys.map((key) => photoStorage.deleteFile(key)));
}

/**
 * Call it after the commit that removed the rows. It never rejects, because the request has
 * succeeded by then; `deleteOrphanedPhotoFiles` repeats a deletion that failed.
 */
export async function deletePhotoFiles(
  { photoStorage, logger }: ServerDependencies,
  photoIds: readonly (string | null)[],
): Promise<void> {
  const deletions = photoIds
    .filter((photoId) => photoId !== null)
    .map((photoId) =>
      deleteBothSizes(photoStorage, photoId).catch((error: unknown) => {
        logger.error({ error, photoId }, "Deleting a photo's files failed");
      }),
    );
  await Promise.all(deletions);
}

/**
 * Stores both sizes of the uploaded `bytes`, then runs `saveRow` in a transaction. In this order
 * no row ever refers to a missing file.
 */
export async function storePhoto<Result>(
  dependencies: ServerDependencies,
  bytes: Uint8Array,
  saveRow: (transaction: Transaction, photoId: string) => Promise<Result>,
): Promise<Result> {
  const { database, photoStorage, clock } = dependencies;
  const files = await processPhoto(bytes);
  const photoId = randomUUID();
  const keys = getPhotoKeys(photoId);
  await database.insert(photoFiles).values({ photoId, createdAt: clock.getCurrentTime() });
  try {
    await awaitStorage(dependencies, photoStorage.putFile(keys.full, files.full));
    await awaitStorage(dependencies, photoStorage.putFile(keys.thumbnail, files.thumbnail));
    return await runTransaction(database, (transaction) => saveRow(transaction, photoId));
  } catch (error) {
    // When the connection is lost during COMMIT the row may exist, so its files must stay.
    if (!isDatabaseUnavailable(error)) await deletePhotoFiles(dependencies, [photoId]);
    throw error;
  }
}

const getPhotoRowStatement = definePreparedStatement((database) => {
  const photoId = sql.placeholder("photoId");
  return database
    .select({ id: coaches.photoId })
    .from(coaches)
    .where(eq(coaches.photoId, photoId))
    .unionAll(
      database.select({ id: gymPhotos.id }).from(gymPhotos).where(eq(gymPhotos.id, photoId)),
    );
});

/** A crash or a storage failure can leave a deleted photo's files, so the row must exist too. */
export async function getPhotoFile(
  dependencies: ServerDependencies,
  key: string,
): Promise<Uint8Array> {
  const { data: photoId } = idSchema.safeParse(getPhotoIdFromKey(key));
  const rows = photoId
    ? await getPhotoRowStatement(dependencies.database).execute({ photoId })
    : [];
  if (rows.length === 0) throw createNotFoundError("photo");
  const bytes = await awaitStorage(dependencies, dependencies.photoStorage.getFile(key));
  if (!bytes) throw createNotFoundError("photo");
  return bytes;
}
