import { createRoute } from "@hono/zod-openapi";
import {
  handleGetVisitCode,
  handleListUnusedVisits,
  handleRegenerateVisitCode,
  handleVerifyVisit,
} from "../controllers/visit.controller.js";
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
  visitCodeSchema,
  visitInputSchema,
  visitPageSchema,
  visitSchema,
} from "../schemas/visit.schema.js";

const VISIT_CODE_RESPONSES = {
  200: describeJsonResponse(visitCodeSchema, "The current code."),
  403: describeErrorResponse("The caller does not own the gym."),
  404: describeErrorResponse("No gym has this id."),
  ...COMMON_ERROR_RESPONSES,
};

export const getVisitCodeRoute = createRoute({
  method: "get",
  path: "/gyms/{id}/visit-code",
  operationId: "getVisitCode",
  summary: "Get a gym's visit code",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: VISIT_CODE_RESPONSES,
});

export const regenerateVisitCodeRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/visit-code",
  operationId: "regenerateVisitCode",
  summary: "Replace a gym's visit code, which invalidates printed copies",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: VISIT_CODE_RESPONSES,
});

export const verifyVisitRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/visits",
  operationId: "verifyVisit",
  summary: "Verify a scanned code and the device's position",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(visitInputSchema) },
  responses: {
    200: describeJsonResponse(visitSchema, "The visit verified earlier on this Cairo date."),
    201: describeJsonResponse(visitSchema, "The new visit."),
    403: describeErrorResponse("`owner_cannot_review`."),
    404: describeErrorResponse("No public gym has this id."),
    422: describeErrorResponse(
      "The first that applies of `visit_code_invalid`, `visit_code_outdated`, " +
        "`location_required`, `location_imprecise` and `location_too_far`.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const listUnusedVisitsRoute = createRoute({
  method: "get",
  path: "/me/visits",
  operationId: "listUnusedVisits",
  summary: "List the visits that the caller can review now",
  ...AUTHENTICATED,
  responses: {
    200: describeJsonResponse(visitPageSchema, "All of them, soonest deadline first."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerVisitRoutes(app: App): void {
  app.openapi(getVisitCodeRoute, handleGetVisitCode);
  app.openapi(regenerateVisitCodeRoute, handleRegenerateVisitCode);
  app.openapi(verifyVisitRoute, handleVerifyVisit);
  app.openapi(listUnusedVisitsRoute, handleListUnusedVisits);
}
