import { millisecondsInDay } from "date-fns/constants";
import { and, eq, isNull, lte } from "drizzle-orm";
import { coaches } from "../db/schema/coaches.js";
import { gymPhotos } from "../db/schema/gyms.js";
import { photoFiles } from "../db/schema/photo-files.js";
import type { ServerDependencies } from "../dependencies.js";
import { deleteBothSizes } from "./photo-file.service.js";

/**
 * Deletes the files that no gym or coach refers to, which a crash or a storage failure left. It
 * skips those of the last day, because an upload stores its files before it commits the reference.
 */
export async function deleteOrphanedPhotoFiles({
  database,
  photoStorage,
  clock,
  logger,
}: ServerDependencies): Promise<void> {
  const oneDayAgo = new Date(clock.getCurrentTime().getTime() - millisecondsInDay);
  const rows = await database
    .select({ photoId: photoFiles.photoId })
    .from(photoFiles)
    .leftJoin(gymPhotos, eq(gymPhotos.id, photoFiles.photoId))
    .leftJoin(coaches, eq(coaches.photoId, photoFiles.photoId))
    .where(and(isNull(gymPhotos.id), isNull(coaches.id), lte(photoFiles.createdAt, oneDayAgo)));
  for (const { photoId } of rows) {
    try {
      await deleteBothSizes(photoStorage, photoId);
      await database.delete(photoFiles).where(eq(photoFiles.photoId, photoId));
    } catch (error) {
      logger.error({ error, photoId }, "Deleting an orphaned photo failed");
    }
  }
}
