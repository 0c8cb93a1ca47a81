import { createRoute } from "@hono/zod-openapi";
import { handleCreateReport, handleGetSupportContact } from "../controllers/report.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { reportInputSchema, supportContactSchema } from "../schemas/report.schema.js";

export const createReportRoute = createRoute({
  method: "post",
  path: "/reports",
  operationId: "createReport",
  summary: "Report a gym, photo, coach, review or reply",
  ...AUTHENTICATED,
  request: { body: describeJsonBody(reportInputSchema) },
  responses: {
    204: { description: "The report is in the moderators' queue. The content stays public." },
    404: describeErrorResponse("The target does not exist or is not public."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const getSupportContactRoute = createRoute({
  method: "get",
  path: "/support-contact",
  operationId: "getSupportContact",
  summary: "Get the support address",
  responses: {
    200: describeJsonResponse(supportContactSchema, "The address."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerReportRoutes(app: App): void {
  app.openapi(createReportRoute, handleCreateReport);
  app.openapi(getSupportContactRoute, handleGetSupportContact);
}
