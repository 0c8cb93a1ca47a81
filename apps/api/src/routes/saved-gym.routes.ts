import { createRoute } from "@hono/zod-openapi";
import {
  handleListSavedGymIds,
  handleListSavedGyms,
  handleSaveGym,
  handleUnsaveGym,
} from "../controllers/saved-gym.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { gymIdParamsSchema, pageQuerySchema } from "../schemas/common.schema.js";
import { savedGymIdsSchema, savedGymPageSchema } from "../schemas/saved-gym.schema.js";

export const listSavedGymsRoute = createRoute({
  method: "get",
  path: "/me/saved-gyms",
  operationId: "listSavedGyms",
  summary: "List the user's saved gyms, most recently saved first",
  ...AUTHENTICATED,
  request: { query: pageQuerySchema },
  responses: {
    200: describeJsonResponse(savedGymPageSchema, "A page of the saved gyms that are public."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const listSavedGymIdsRoute = createRoute({
  method: "get",
  path: "/me/saved-gym-ids",
  operationId: "listSavedGymIds",
  summary: "List the ids of all the user's saved gyms",
  ...AUTHENTICATED,
  responses: {
    200: describeJsonResponse(savedGymIdsSchema, "The ids of the saved gyms that are public."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const saveGymRoute = createRoute({
  method: "put",
  path: "/me/saved-gyms/{gymId}",
  operationId: "saveGym",
  summary: "Save a gym",
  ...AUTHENTICATED,
  request: { params: gymIdParamsSchema },
  responses: {
    204: { description: "The gym is saved, or already was." },
    404: describeErrorResponse("No public gym has this id."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const unsaveGymRoute = createRoute({
  method: "delete",
  path: "/me/saved-gyms/{gymId}",
  operationId: "unsaveGym",
  summary: "Remove a gym from the saved gyms",
  ...AUTHENTICATED,
  request: { params: gymIdParamsSchema },
  responses: {
    204: { description: "The gym is not saved, whether or not it was." },
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerSavedGymRoutes(app: App): void {
  app.openapi(listSavedGymsRoute, handleListSavedGyms);
  app.openapi(listSavedGymIdsRoute, handleListSavedGymIds);
  app.openapi(saveGymRoute, handleSaveGym);
  app.openapi(unsaveGymRoute, handleUnsaveGym);
}
