import { createRoute } from "@hono/zod-openapi";
import {
  handleDeleteAccount,
  handleGetCurrentUser,
  handleUpdateCurrentUser,
} from "../controllers/account.controller.js";
import type { App } from "../lib/app-types.js";
import { COMMON_ERROR_RESPONSES, describeJsonBody, describeJsonResponse } from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { accountDeletionSchema, userSchema, userUpdateSchema } from "../schemas/user.schema.js";

export const getCurrentUserRoute = createRoute({
  method: "get",
  path: "/me",
  operationId: "getCurrentUser",
  summary: "Get the signed-in user",
  ...AUTHENTICATED,
  responses: { 200: describeJsonResponse(userSchema, "The user."), ...COMMON_ERROR_RESPONSES },
});

export const updateCurrentUserRoute = createRoute({
  method: "patch",
  path: "/me",
  operationId: "updateCurrentUser",
  summary: "Change the display name or the language of emails",
  ...AUTHENTICATED,
  request: { body: describeJsonBody(userUpdateSchema) },
  responses: {
    200: describeJsonResponse(userSchema, "The updated user."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const deleteAccountRoute = createRoute({
  method: "delete",
  path: "/me",
  operationId: "deleteAccount",
  summary: "Delete the account with its gyms, coach profile, visits and reviews",
  ...AUTHENTICATED,
  request: { body: describeJsonBody(accountDeletionSchema) },
  responses: { 204: { description: "The account is deleted." }, ...COMMON_ERROR_RESPONSES },
});

export function registerAccountRoutes(app: App): void {
  app.openapi(getCurrentUserRoute, handleGetCurrentUser);
  app.openapi(updateCurrentUserRoute, handleUpdateCurrentUser);
  app.openapi(deleteAccountRoute, handleDeleteAccount);
}
