import { readFile } from "node:fs/promises";
import { gymPhotos } from "../../src/db/schema/gyms.js";
import type { ServerDependencies } from "../../src/dependencies.js";
import { getPhotoKeys } from "../../src/domain/photo-keys.js";
import { processPhoto } from "../../src/lib/photo-processing.js";
import { getSeedId } from "./generated-values.js";
import { GYM_RECORDS } from "./seed-data.js";

export const SEED_PHOTOS = GYM_RECORDS.flatMap(({ key, photos }) =>
  photos.map((photoName, sortIndex) => ({
    photoName,
    row: { id: getSeedId("photo", key, photoName), gymId: getSeedId("gym", key), sortIndex },
  })),
);

/**
 * Stores the files of each seeded photo that is in the database and not in `photoStorage`. It is
 * separate from seeding because a database outlives the checkout that holds its photo directory.
 */
export async function storeMissingSeedPhotos({
  database,
  photoStorage,
}: Pick<ServerDependencies, "database" | "photoStorage">): Promise<void> {
  const photoRows = await database.select({ id: gymPhotos.id }).from(gymPhotos);
  const filesByPhotoName: Record<string, Awaited<ReturnType<typeof processPhoto>>> = {};
  for (const { photoName, row } of SEED_PHOTOS) {
    const keys = getPhotoKeys(row.id);
    const isDeleted = !photoRows.some(({ id }) => id === row.id);
    if (isDeleted || (await photoStorage.getFile(keys.thumbnail))) continue;
    const photoUrl = new URL(`photos/${photoName}.jpg`, import.meta.url);
    filesByPhotoName[photoName] ??= await processPhoto(await readFile(photoUrl));
    await photoStorage.putFile(keys.full, filesByPhotoName[photoName].full);
    await photoStorage.putFile(keys.thumbnail, filesByPhotoName[photoName].thumbnail);
  }
}
