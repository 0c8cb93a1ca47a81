import { createRoute } from "@hono/zod-openapi";
import {
  handleCreateGym,
  handleDeleteGym,
  handleGetListing,
  handleListListings,
  handleSuggestPin,
  handleUpdateGym,
} from "../controllers/listing.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import {
  gymChangesSchema,
  gymDeletionSchema,
  gymInputSchema,
  listingPageSchema,
  listingSchema,
  pinSuggestionSchema,
} from "../schemas/listing.schema.js";

export const listListingsRoute = createRoute({
  method: "get",
  path: "/me/gyms",
  operationId: "listListings",
  summary: "List the user's gyms in every status, newest first, on one page",
  ...AUTHENTICATED,
  responses: {
    200: describeJsonResponse(listingPageSchema, "The user's gyms."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const getListingRoute = createRoute({
  method: "get",
  path: "/me/gyms/{id}",
  operationId: "getListing",
  summary: "Get one of the user's gyms in any status",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(listingSchema, "The gym."),
    404: describeErrorResponse("The user owns no gym with this id."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const createGymRoute = createRoute({
  method: "post",
  path: "/gyms",
  operationId: "createGym",
  summary: "Create a gym as a draft",
  ...AUTHENTICATED,
  request: { body: describeJsonBody(gymInputSchema) },
  responses: {
    201: describeJsonResponse(listingSchema, "The draft."),
    422: describeErrorResponse(
      "`gym_limit_reached` (`max`), or the field code `whatsapp_invalid`.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const updateGymRoute = createRoute({
  method: "patch",
  path: "/gyms/{id}",
  operationId: "updateGym",
  summary: "Edit, publish or hide a gym",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(gymChangesSchema) },
  responses: {
    200: describeJsonResponse(listingSchema, "The changed gym."),
    403: describeErrorResponse("`forbidden`, or `gym_suspended` (`reason`) when publishing."),
    409: describeErrorResponse("`sport_in_use` (`sport`, `count`): classes use a removed sport."),
    422: describeErrorResponse(
      "`gym_incomplete`, with the field code `required_to_publish` for each missing requirement.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const deleteGymRoute = createRoute({
  method: "delete",
  path: "/gyms/{id}",
  operationId: "deleteGym",
  summary: "Delete a gym with its timetable, photos and reviews",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(gymDeletionSchema) },
  responses: { 204: { description: "The gym was deleted." }, ...COMMON_ERROR_RESPONSES },
});

export const suggestPinRoute = createRoute({
  method: "get",
  path: "/gyms/{id}/pin-suggestion",
  operationId: "suggestPin",
  summary: "Suggest coordinates for the gym's saved address, without storing them",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(pinSuggestionSchema, "A suggestion, also when the geocoder fails."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerListingRoutes(app: App): void {
  app.openapi(listListingsRoute, handleListListings);
  app.openapi(getListingRoute, handleGetListing);
  app.openapi(createGymRoute, handleCreateGym);
  app.openapi(updateGymRoute, handleUpdateGym);
  app.openapi(deleteGymRoute, handleDeleteGym);
  app.openapi(suggestPinRoute, handleSuggestPin);
}
