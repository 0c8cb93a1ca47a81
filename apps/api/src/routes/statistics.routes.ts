import { createRoute } from "@hono/zod-openapi";
import { handleGetGymStatistics } from "../controllers/statistics.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import { gymStatisticsSchema, statisticsQuerySchema } from "../schemas/statistics.schema.js";

export const getGymStatisticsRoute = createRoute({
  method: "get",
  path: "/gyms/{id}/statistics",
  operationId: "getGymStatistics",
  summary: "Get a gym's event counts for a period and for the period before it",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, query: statisticsQuerySchema },
  responses: {
    200: describeJsonResponse(gymStatisticsSchema, "The counts."),
    403: describeErrorResponse("The caller does not own the gym."),
    404: describeErrorResponse("No gym has this id."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerStatisticsRoutes(app: App): void {
  app.openapi(getGymStatisticsRoute, handleGetGymStatistics);
}
