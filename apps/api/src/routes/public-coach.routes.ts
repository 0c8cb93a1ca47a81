import { createRoute } from "@hono/zod-openapi";
import { handleGetCoach, handleSearchCoaches } from "../controllers/public-coach.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonResponse,
} from "../lib/openapi.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import {
  coachPageSchema,
  coachSchema,
  coachSearchQuerySchema,
} from "../schemas/public-coach.schema.js";

export const searchCoachesRoute = createRoute({
  method: "get",
  path: "/coaches",
  operationId: "searchCoaches",
  summary: "Search public coaches by name",
  request: { query: coachSearchQuerySchema },
  responses: {
    200: describeJsonResponse(coachPageSchema, "One page of coaches, the most rated first."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const getCoachRoute = createRoute({
  method: "get",
  path: "/coaches/{id}",
  operationId: "getCoach",
  summary: "Get a public coach with their gyms and classes",
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(coachSchema, "The coach."),
    404: describeErrorResponse("No public coach has this id."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerPublicCoachRoutes(app: App): void {
  app.openapi(searchCoachesRoute, handleSearchCoaches);
  app.openapi(getCoachRoute, handleGetCoach);
}
