import { createRoute } from "@hono/zod-openapi";
import { handleConfirmTimetable } from "../controllers/timetable-confirmation.controller.js";
import type { App } from "../lib/app-types.js";
import { COMMON_ERROR_RESPONSES } from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { idParamsSchema } from "../schemas/common.schema.js";

export const confirmTimetableRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/timetable-confirmation",
  operationId: "confirmTimetable",
  summary: "Confirm that the timetable is still correct",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    204: { description: "`timetableConfirmedAt` is the current time." },
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerTimetableConfirmationRoutes(app: App): void {
  app.openapi(confirmTimetableRoute, handleConfirmTimetable);
}
