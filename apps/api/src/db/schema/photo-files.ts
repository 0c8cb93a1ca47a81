import { pgTable, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "../columns.js";

/**
 * The photos whose files may be in `PhotoStorage`. A row is inserted before the files are stored, and
 * only `deleteOrphanedPhotoFiles` deletes it, so that no failure leaves a file without a row.
 */
export const photoFiles = pgTable("photo_files", {
  photoId: uuid().primaryKey(),
  ...createdAtColumn,
});
