import { createRoute } from "@hono/zod-openapi";
import { handleGetHealth } from "../controllers/health.controller.js";
import type { App } from "../lib/app-types.js";
import { COMMON_ERROR_RESPONSES, describeJsonResponse } from "../lib/openapi.js";
import { healthSchema } from "../schemas/health.schema.js";

export const getHealthRoute = createRoute({
  method: "get",
  path: "/health",
  operationId: "getHealth",
  summary: "Check that the server reaches its database",
  responses: {
    200: describeJsonResponse(healthSchema, "The server can handle requests."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerHealthRoutes(app: App): void {
  app.openapi(getHealthRoute, handleGetHealth);
}
