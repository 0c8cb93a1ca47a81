import { z } from "@hono/zod-openapi";
import { LEVELS, LOCALES, SPORTS } from "../domain/enums.js";
import { integerInput } from "./number.schema.js";

/** Lower-cased as PostgreSQL prints it, so that ids also compare equal in JavaScript. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const gymIdParamsSchema = z.object({ gymId: idSchema });

/** YYYY-MM-DD in the years 2000 to 2999. ISO 8601 allows a year 0, which PostgreSQL rejects. */
export const dateSchema = z.iso.date().refine((date) => date.startsWith("2"));
export const instantSchema = z.iso.datetime();

export const localeSchema = z.enum(LOCALES).openapi("Locale");
export const sportSchema = z.enum(SPORTS).openapi("Sport");
export const levelSchema = z.enum(LEVELS).openapi("Level");

export const photoSchema = z
  .object({ id: idSchema, url: z.url(), thumbnailUrl: z.url() })
  .openapi("Photo");
export type Photo = z.infer<typeof photoSchema>;

/** `.nullable()` on a named schema would generate an intersection type that excludes null. */
export const nullablePhotoSchema = z.union([photoSchema, z.null()]);

export const ratingFields = {
  ratingAvg: z.number().openapi({ description: "The mean to one decimal; 0 when unrated." }),
  ratingCount: z.int(),
};

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: integerInput({ min: 1, max: 50 }).default(10),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
