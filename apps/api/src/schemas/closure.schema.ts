import { z } from "@hono/zod-openapi";
import { TEXT_LENGTHS } from "../domain/limits.js";
import { dateSchema } from "./common.schema.js";
import { publicLine } from "./text.schema.js";

export const closureInputSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    note: publicLine(TEXT_LENGTHS.closureNote).nullable().optional(),
  })
  .openapi("ClosureInput");
export type ClosureInput = z.infer<typeof closureInputSchema>;
