import { createRoute } from "@hono/zod-openapi";
import { handleCreateClosure, handleDeleteClosure } from "../controllers/closure.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { closureInputSchema } from "../schemas/closure.schema.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import { gymClosureSchema } from "../schemas/gym.schema.js";

export const createClosureRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/closures",
  operationId: "createClosure",
  summary: "Mark a range of dates as closed",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(closureInputSchema) },
  responses: {
    201: describeJsonResponse(gymClosureSchema, "The closure."),
    409: describeErrorResponse("`closure_overlap`, with the other's `startDate` and `endDate`."),
    422: describeErrorResponse(
      "`too_many_closures` with `max`. " +
        "Field codes: `end_date_before_start`, `date_in_past`, `date_too_far_ahead`, " +
        "`date_range_too_long` with `max`.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const deleteClosureRoute = createRoute({
  method: "delete",
  path: "/closures/{id}",
  operationId: "deleteClosure",
  summary: "Delete a closure",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    204: { description: "The closure was deleted." },
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerClosureRoutes(app: App): void {
  app.openapi(createClosureRoute, handleCreateClosure);
  app.openapi(deleteClosureRoute, handleDeleteClosure);
}
