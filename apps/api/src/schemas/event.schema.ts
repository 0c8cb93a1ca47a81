import { z } from "@hono/zod-openapi";
import { EVENT_KINDS } from "../domain/enums.js";

/** Only the server creates `visit` events. */
export const eventInputSchema = z
  .object({ kind: z.enum(EVENT_KINDS).exclude(["visit"]) })
  .openapi("EventInput");
