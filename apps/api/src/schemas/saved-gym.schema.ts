import { z } from "@hono/zod-openapi";
import { createPageSchema, idSchema } from "./common.schema.js";
import { gymSchema } from "./gym.schema.js";

export const savedGymPageSchema = createPageSchema(gymSchema).openapi("SavedGymPage");
export const savedGymIdsSchema = z.object({ gymIds: z.array(idSchema) }).openapi("SavedGymIds");
