import { z } from "@hono/zod-openapi";
import { cleanText } from "../domain/text.js";

const typedTextSchema = z.string().overwrite(cleanText).catch("");

/** It accepts any text, so that the page can show a refused value again. */
export const deletionFormSchema = z.object({
  email: typedTextSchema,
  code: typedTextSchema,
  confirmation: typedTextSchema,
});
export type DeletionForm = z.infer<typeof deletionFormSchema>;
