import { z } from "@hono/zod-openapi";
import { createPageSchema, idSchema } from "./common.schema.js";

export const blockInputSchema = z.object({ reviewId: idSchema }).openapi("BlockInput");

const blockSchema = z
  .object({ id: idSchema, displayName: z.string() })
  .openapi("Block", { description: "`id` identifies the block, not the blocked user." });
export type Block = z.infer<typeof blockSchema>;

export const blockPageSchema = createPageSchema(blockSchema).openapi("BlockPage");
