import { createRoute } from "@hono/zod-openapi";
import { handleListScheduledClasses } from "../controllers/scheduled-class.controller.js";
import type { App } from "../lib/app-types.js";
import { COMMON_ERROR_RESPONSES, describeJsonResponse } from "../lib/openapi.js";
import {
  scheduledClassPageSchema,
  scheduledClassQuerySchema,
} from "../schemas/scheduled-class.schema.js";

export const listScheduledClassesRoute = createRoute({
  method: "get",
  path: "/class-sessions",
  operationId: "listScheduledClasses",
  summary: "List the classes that match the filters and overlap a time window",
  request: { query: scheduledClassQuerySchema },
  responses: {
    200: describeJsonResponse(scheduledClassPageSchema, "One page, by date and `orderBy`."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerScheduledClassRoutes(app: App): void {
  app.openapi(listScheduledClassesRoute, handleListScheduledClasses);
}
