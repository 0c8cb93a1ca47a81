import { createRoute } from "@hono/zod-openapi";
import {
  handleBanUser,
  handleDismissReport,
  handleListBannedUsers,
  handleListOpenReports,
  handleListSuspendedGyms,
  handleRemoveContent,
  handleRestoreGym,
  handleSuspendGym,
  handleUnbanUser,
} from "../controllers/moderation.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { MODERATOR_ONLY } from "../middlewares/moderator.js";
import { idParamsSchema, pageQuerySchema } from "../schemas/common.schema.js";
import {
  banInputSchema,
  bannedUserPageSchema,
  contentRemovalSchema,
  reportPageSchema,
  suspendedGymPageSchema,
  suspensionInputSchema,
} from "../schemas/moderation.schema.js";

const MODERATOR_ERROR_RESPONSES = {
  403: describeErrorResponse("The caller is not a moderator."),
  ...COMMON_ERROR_RESPONSES,
};

export const listOpenReportsRoute = createRoute({
  method: "get",
  path: "/moderation/reports",
  operationId: "listOpenReports",
  summary: "List the open reports with their content",
  ...MODERATOR_ONLY,
  request: { query: pageQuerySchema },
  responses: {
    200: describeJsonResponse(reportPageSchema, "Oldest first."),
    ...MODERATOR_ERROR_RESPONSES,
  },
});

export const dismissReportRoute = createRoute({
  method: "post",
  path: "/moderation/reports/{id}/dismiss",
  operationId: "dismissReport",
  summary: "Resolve a report and keep its content",
  ...MODERATOR_ONLY,
  request: { params: idParamsSchema },
  responses: {
    204: { description: "The report is resolved." },
    404: describeErrorResponse("No report has this id."),
    409: describeErrorResponse("`report_resolved`."),
    ...MODERATOR_ERROR_RESPONSES,
  },
});

export const removeContentRoute = createRoute({
  method: "post",
  path: "/moderation/reports/{id}/remove-content",
  operationId: "removeContent",
  summary: "Delete a reported photo, coach, review or reply",
  ...MODERATOR_ONLY,
  request: { params: idParamsSchema, body: describeJsonBody(contentRemovalSchema) },
  responses: {
    204: { description: "The content is deleted and all its reports are resolved." },
    404: describeErrorResponse("No report has this id."),
    409: describeErrorResponse("`report_resolved`, `content_changed` or `gym_not_removable`."),
    ...MODERATOR_ERROR_RESPONSES,
  },
});

export const listSuspendedGymsRoute = createRoute({
  method: "get",
  path: "/moderation/suspended-gyms",
  operationId: "listSuspendedGyms",
  summary: "List the suspended gyms",
  ...MODERATOR_ONLY,
  request: { query: pageQuerySchema },
  responses: {
    200: describeJsonResponse(suspendedGymPageSchema, "Latest suspension first."),
    ...MODERATOR_ERROR_RESPONSES,
  },
});

export const suspendGymRoute = createRoute({
  method: "put",
  path: "/moderation/suspended-gyms/{id}",
  operationId: "suspendGym",
  summary: "Suspend a gym and email the reason to its owner",
  ...MODERATOR_ONLY,
  request: { params: idParamsSchema, body: describeJsonBody(suspensionInputSchema) },
  responses: {
    204: { description: "The gym is suspended and its reports are resolved." },
    404: describeErrorResponse("No gym has this id."),
    ...MODERATOR_ERROR_RESPONSES,
  },
});

export const restoreGymRoute = createRoute({
  method: "delete",
  path: "/moderation/suspended-gyms/{id}",
  operationId: "restoreGym",
  summary: "End a gym's suspension",
  ...MODERATOR_ONLY,
  request: { params: idParamsSchema },
  responses: {
    204: { description: "The gym is not suspended." },
    404: describeErrorResponse("No gym has this id."),
    409: describeErrorResponse("`owner_banned`."),
    ...MODERATOR_ERROR_RESPONSES,
  },
});

export const listBannedUsersRoute = createRoute({
  method: "get",
  path: "/moderation/banned-users",
  operationId: "listBannedUsers",
  summary: "List the banned users",
  ...MODERATOR_ONLY,
  request: { query: pageQuerySchema },
  responses: {
    200: describeJsonResponse(bannedUserPageSchema, "Latest ban first."),
    ...MODERATOR_ERROR_RESPONSES,
  },
});

export const banUserRoute = createRoute({
  method: "put",
  path: "/moderation/banned-users/{id}",
  operationId: "banUser",
  summary: "Ban a user",
  ...MODERATOR_ONLY,
  request: { params: idParamsSchema, body: describeJsonBody(banInputSchema) },
  responses: {
    204: { description: "The user's tokens are revoked and their gyms are suspended." },
    404: describeErrorResponse("No user has this id."),
    409: describeErrorResponse("`cannot_ban_moderator`."),
    ...MODERATOR_ERROR_RESPONSES,
  },
});

export const unbanUserRoute = createRoute({
  method: "delete",
  path: "/moderation/banned-users/{id}",
  operationId: "unbanUser",
  summary: "End a user's ban",
  ...MODERATOR_ONLY,
  request: { params: idParamsSchema },
  responses: {
    204: { description: "The user can sign in. Their gyms stay suspended." },
    404: describeErrorResponse("No user has this id."),
    ...MODERATOR_ERROR_RESPONSES,
  },
});

export function registerModerationRoutes(app: App): void {
  app.openapi(listOpenReportsRoute, handleListOpenReports);
  app.openapi(dismissReportRoute, handleDismissReport);
  app.openapi(removeContentRoute, handleRemoveContent);
  app.openapi(listSuspendedGymsRoute, handleListSuspendedGyms);
  app.openapi(suspendGymRoute, handleSuspendGym);
  app.openapi(restoreGymRoute, handleRestoreGym);
  app.openapi(listBannedUsersRoute, handleListBannedUsers);
  app.openapi(banUserRoute, handleBanUser);
  app.openapi(unbanUserRoute, handleUnbanUser);
}
