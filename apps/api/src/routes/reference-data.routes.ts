import { createRoute } from "@hono/zod-openapi";
import {
  handleGetTimeZone,
  handleListGovernorates,
} from "../controllers/reference-data.controller.js";
import type { App } from "../lib/app-types.js";
import { COMMON_ERROR_RESPONSES, describeJsonResponse } from "../lib/openapi.js";
import { governoratePageSchema } from "../schemas/governorate.schema.js";
import { timeZoneSchema } from "../schemas/time-zone.schema.js";

export const listGovernoratesRoute = createRoute({
  method: "get",
  path: "/governorates",
  operationId: "listGovernorates",
  summary: "List Egypt's governorates with their districts",
  responses: {
    200: describeJsonResponse(governoratePageSchema, "Every governorate, in one page."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const getTimeZoneRoute = createRoute({
  method: "get",
  path: "/time-zone",
  operationId: "getTimeZone",
  summary: "Get Cairo's UTC offsets, for phones whose time zone data is stale",
  responses: {
    200: describeJsonResponse(timeZoneSchema, "The offsets of this year and the next two."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerReferenceDataRoutes(app: App): void {
  app.openapi(listGovernoratesRoute, handleListGovernorates);
  app.openapi(getTimeZoneRoute, handleGetTimeZone);
}
