import { createRoute } from "@hono/zod-openapi";
import {
  handleGetGym,
  handleListGymMarkers,
  handleListGyms,
} from "../controllers/gym.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonResponse,
} from "../lib/openapi.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import { gymMarkerPageSchema, gymPageSchema, gymSchema } from "../schemas/gym.schema.js";
import { gymFiltersSchema, gymListQuerySchema } from "../schemas/gym-filter.schema.js";

export const listGymsRoute = createRoute({
  method: "get",
  path: "/gyms",
  operationId: "listGyms",
  summary: "List the public gyms that match the filters",
  description:
    "One class in effect during the next seven Cairo dates must meet every class filter. " +
    "The order is by weighted rating, or by distance when `lat` and `lng` are given.",
  request: { query: gymListQuerySchema },
  responses: {
    200: describeJsonResponse(gymPageSchema, "One page of gyms."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const listGymMarkersRoute = createRoute({
  method: "get",
  path: "/gym-markers",
  operationId: "listGymMarkers",
  summary: "List the coordinates of every gym that matches the filters",
  request: { query: gymFiltersSchema },
  responses: {
    200: describeJsonResponse(gymMarkerPageSchema, "Every match, in one page."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const getGymRoute = createRoute({
  method: "get",
  path: "/gyms/{id}",
  operationId: "getGym",
  summary: "Get a public gym",
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(gymSchema, "The gym."),
    404: describeErrorResponse("No public gym has this id."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerGymRoutes(app: App): void {
  app.openapi(listGymsRoute, handleListGyms);
  app.openapi(listGymMarkersRoute, handleListGymMarkers);
  app.openapi(getGymRoute, handleGetGym);
}
