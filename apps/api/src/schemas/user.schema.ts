import { z } from "@hono/zod-openapi";
import { TEXT_LENGTHS } from "../domain/limits.js";
import { idSchema, localeSchema } from "./common.schema.js";
import { publicLine } from "./text.schema.js";

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string().nullable(),
    locale: localeSchema,
    isModerator: z.boolean(),
  })
  .openapi("User");
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    displayName: publicLine(TEXT_LENGTHS.displayName).optional(),
    locale: localeSchema.optional(),
  })
  .refine((update) => Object.keys(update).length > 0, { params: { code: "required" } })
  .openapi("UserUpdate");
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const accountDeletionSchema = z
  .object({ confirmation: z.literal("DELETE") })
  .openapi("AccountDeletion");
