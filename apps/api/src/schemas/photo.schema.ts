import { z } from "@hono/zod-openapi";
import { MAX_PHOTOS_PER_GYM } from "../domain/listing.js";
import { idSchema } from "./common.schema.js";

export const BINARY_CONTENT = { schema: { type: "string", format: "binary" } } as const;

/** The request body of every photo upload. The format is read from the bytes. */
export const PHOTO_BODY = {
  content: { "image/*": BINARY_CONTENT, "application/octet-stream": BINARY_CONTENT },
  required: true,
};

export const photoKeyParamsSchema = z.object({ key: z.string().regex(/^[a-z0-9-]{1,60}\.jpg$/) });
export const gymPhotoParamsSchema = z.object({ id: idSchema, photoId: idSchema });

export const photoOrderSchema = z
  .object({ photoIds: z.array(idSchema).max(MAX_PHOTOS_PER_GYM) })
  .openapi("PhotoOrder");
