import { z } from "@hono/zod-openapi";
import { idSchema, localeSchema } from "./common.schema.js";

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
