import { createRoute } from "@hono/zod-openapi";
import {
  handleCreateClassSessions,
  handleDeleteClassSession,
  handleUpdateClassSession,
} from "../controllers/class-session-editing.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import {
  classSessionInputSchema,
  classSessionUpdateSchema,
  createdClassSessionsSchema,
} from "../schemas/class-session-input.schema.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import { classSessionSchema } from "../schemas/gym.schema.js";

export const createClassSessionsRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/class-sessions",
  operationId: "createClassSessions",
  summary: "Add a class on one or more days, all or none",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(classSessionInputSchema) },
  responses: {
    201: describeJsonResponse(createdClassSessionsSchema, "One class for each day."),
    409: describeErrorResponse(
      "`coach_overlap`, with the other class's `classSessionId`, `title`, `dayOfWeek`, " +
        "`startMin` and `endMin`. `timetable_changed`: `timetableConfirmedAt` is out of date.",
    ),
    422: describeErrorResponse(
      "`too_many_classes` with `max`. " +
        "Field codes: `end_not_after_start`, `sport_not_at_gym`, `coach_not_at_gym`.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const updateClassSessionRoute = createRoute({
  method: "patch",
  path: "/class-sessions/{id}",
  operationId: "updateClassSession",
  summary: "Change the given fields of a class",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(classSessionUpdateSchema) },
  responses: {
    200: describeJsonResponse(classSessionSchema, "The changed class."),
    409: describeErrorResponse(
      "`coach_overlap`, with the other class's `classSessionId`, `title`, `dayOfWeek`, " +
        "`startMin` and `endMin`.",
    ),
    422: describeErrorResponse(
      "Field codes: `end_not_after_start`, `sport_not_at_gym`, `coach_not_at_gym`.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const deleteClassSessionRoute = createRoute({
  method: "delete",
  path: "/class-sessions/{id}",
  operationId: "deleteClassSession",
  summary: "Delete a class",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    204: { description: "The class was deleted." },
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerClassSessionEditingRoutes(app: App): void {
  app.openapi(createClassSessionsRoute, handleCreateClassSessions);
  app.openapi(updateClassSessionRoute, handleUpdateClassSession);
  app.openapi(deleteClassSessionRoute, handleDeleteClassSession);
}
