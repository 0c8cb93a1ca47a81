import { createRoute } from "@hono/zod-openapi";
import {
  handleAcceptInvitation,
  handleAddCoachByName,
  handleDeclineInvitation,
  handleListGymCoaches,
  handleRemoveGymCoach,
  handleRenameCoach,
} from "../controllers/gym-coach.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { coachClaimInputSchema } from "../schemas/coach-link.schema.js";
import { idParamsSchema } from "../schemas/common.schema.js";
import {
  coachNameInputSchema,
  gymCoachPageSchema,
  gymCoachParamsSchema,
  gymCoachSchema,
} from "../schemas/gym-coach.schema.js";

const OWNER_ERROR_RESPONSES = {
  403: describeErrorResponse("The user does not own the gym."),
  404: describeErrorResponse("The gym or the coach does not exist."),
  ...COMMON_ERROR_RESPONSES,
};

const NO_INVITATION_RESPONSE = describeErrorResponse(
  "`invitation_not_found` when it was withdrawn or answered.",
);

export const listGymCoachesRoute = createRoute({
  method: "get",
  path: "/gyms/{id}/coaches",
  operationId: "listGymCoaches",
  summary: "List a gym's coaches and invitations for its owner",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(gymCoachPageSchema, "All of them, the oldest link first."),
    ...OWNER_ERROR_RESPONSES,
  },
});

export const addCoachByNameRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/coaches",
  operationId: "addCoachByName",
  summary: "Add a coach without an account",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(coachNameInputSchema) },
  responses: {
    201: describeJsonResponse(gymCoachSchema, "The coach, active at the gym."),
    422: describeErrorResponse("`coach_limit_reached` with `max`; field code `coach_name_taken`."),
    ...OWNER_ERROR_RESPONSES,
  },
});

export const renameCoachRoute = createRoute({
  method: "patch",
  path: "/gyms/{id}/coaches/{coachId}",
  operationId: "renameCoach",
  summary: "Rename a coach without an account",
  ...AUTHENTICATED,
  request: { params: gymCoachParamsSchema, body: describeJsonBody(coachNameInputSchema) },
  responses: {
    200: describeJsonResponse(gymCoachSchema, "The renamed coach."),
    422: describeErrorResponse("Field codes include `coach_name_taken`."),
    ...OWNER_ERROR_RESPONSES,
  },
});

export const removeGymCoachRoute = createRoute({
  method: "delete",
  path: "/gyms/{id}/coaches/{coachId}",
  operationId: "removeGymCoach",
  summary: "Remove a coach from a gym",
  description: "The gym's classes lose the coach. A coach without an account is deleted.",
  ...AUTHENTICATED,
  request: { params: gymCoachParamsSchema },
  responses: { 204: { description: "The link has ended." }, ...OWNER_ERROR_RESPONSES },
});

export const acceptInvitationRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/coaches/{coachId}/accept",
  operationId: "acceptInvitation",
  summary: "Accept a coach's invitation",
  description:
    "With the invitation's `claimedCoachId`, that coach's classes and ratings move to the profile.",
  ...AUTHENTICATED,
  request: { params: gymCoachParamsSchema, body: describeJsonBody(coachClaimInputSchema) },
  responses: {
    ...OWNER_ERROR_RESPONSES,
    204: { description: "The coach is active at the gym." },
    404: NO_INVITATION_RESPONSE,
    409: describeErrorResponse(
      "`invitation_changed`, or `coach_merge_overlap` with `timetableKind`, `dayOfWeek`, " +
        "`title`, `startMin`, `otherTitle` and `otherStartMin`.",
    ),
    422: describeErrorResponse("`coach_limit_reached` with `max`."),
  },
});

export const declineInvitationRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/coaches/{coachId}/decline",
  operationId: "declineInvitation",
  summary: "Decline a coach's invitation",
  ...AUTHENTICATED,
  request: { params: gymCoachParamsSchema },
  responses: {
    ...OWNER_ERROR_RESPONSES,
    204: { description: "The invitation is gone. A coach who was already active stays." },
    404: NO_INVITATION_RESPONSE,
  },
});

export function registerGymCoachRoutes(app: App): void {
  app.openapi(listGymCoachesRoute, handleListGymCoaches);
  app.openapi(addCoachByNameRoute, handleAddCoachByName);
  app.openapi(renameCoachRoute, handleRenameCoach);
  app.openapi(removeGymCoachRoute, handleRemoveGymCoach);
  app.openapi(acceptInvitationRoute, handleAcceptInvitation);
  app.openapi(declineInvitationRoute, handleDeclineInvitation);
}
