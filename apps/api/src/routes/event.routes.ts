import { createRoute } from "@hono/zod-openapi";
import { handleRecordEvent } from "../controllers/event.controller.js";
import type { App } from "../lib/app-types.js";
import { COMMON_ERROR_RESPONSES, describeErrorResponse, describeJsonBody } from "../lib/openapi.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import { eventInputSchema } from "../schemas/event.schema.js";

export const recordEventRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/events",
  operationId: "recordEvent",
  summary: "Count a view, a WhatsApp tap or a directions tap",
  request: { params: idParamsSchema, body: describeJsonBody(eventInputSchema) },
  responses: {
    204: { description: "The event was counted." },
    404: describeErrorResponse("No public gym has this id."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerEventRoutes(app: App): void {
  app.openapi(recordEventRoute, handleRecordEvent);
}
