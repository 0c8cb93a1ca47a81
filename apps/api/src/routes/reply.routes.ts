import { createRoute } from "@hono/zod-openapi";
import {
  handleDeleteCoachReply,
  handleDeleteOwnerReply,
  handleSetCoachReply,
  handleSetOwnerReply,
} from "../controllers/reply.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import { replySchema } from "../schemas/reply.schema.js";

const OWNER_ERROR_RESPONSES = {
  403: describeErrorResponse("The caller does not own the reviewed gym."),
  404: describeErrorResponse("No review has this id."),
  ...COMMON_ERROR_RESPONSES,
};

const COACH_ERROR_RESPONSES = {
  403: describeErrorResponse("The caller is not the rated coach."),
  404: describeErrorResponse("No coach rating has this id."),
  ...COMMON_ERROR_RESPONSES,
};

export const setOwnerReplyRoute = createRoute({
  method: "put",
  path: "/reviews/{id}/reply",
  operationId: "setOwnerReply",
  summary: "Write or replace the owner's reply to a review",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(replySchema) },
  responses: { 200: describeJsonResponse(replySchema, "The reply."), ...OWNER_ERROR_RESPONSES },
});

export const deleteOwnerReplyRoute = createRoute({
  method: "delete",
  path: "/reviews/{id}/reply",
  operationId: "deleteOwnerReply",
  summary: "Delete the owner's reply to a review",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: { 204: { description: "The review has no reply." }, ...OWNER_ERROR_RESPONSES },
});

export const setCoachReplyRoute = createRoute({
  method: "put",
  path: "/coach-ratings/{id}/reply",
  operationId: "setCoachReply",
  summary: "Write or replace a coach's reply to a rating",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(replySchema) },
  responses: { 200: describeJsonResponse(replySchema, "The reply."), ...COACH_ERROR_RESPONSES },
});

export const deleteCoachReplyRoute = createRoute({
  method: "delete",
  path: "/coach-ratings/{id}/reply",
  operationId: "deleteCoachReply",
  summary: "Delete a coach's reply to a rating",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: { 204: { description: "The rating has no reply." }, ...COACH_ERROR_RESPONSES },
});

export function registerReplyRoutes(app: App): void {
  app.openapi(setOwnerReplyRoute, handleSetOwnerReply);
  app.openapi(deleteOwnerReplyRoute, handleDeleteOwnerReply);
  app.openapi(setCoachReplyRoute, handleSetCoachReply);
  app.openapi(deleteCoachReplyRoute, handleDeleteCoachReply);
}
