import { z } from "@hono/zod-openapi";
import { instantSchema } from "./common.schema.js";

export const timeZoneSchema = z
  .object({
    transitions: z
      .array(z.object({ startsAt: instantSchema, offsetMin: z.int() }))
      .openapi({ description: "In time order. The first entry starts at or before the present." }),
    validUntil: instantSchema,
  })
  .openapi("TimeZone");
export type TimeZone = z.infer<typeof timeZoneSchema>;
