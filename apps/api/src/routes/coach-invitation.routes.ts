import { createRoute } from "@hono/zod-openapi";
import {
  handleLeaveGym,
  handleListClaimableCoaches,
  handleSendInvitation,
  handleWithdrawInvitation,
} from "../controllers/coach-invitation.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { claimableCoachPageSchema, coachClaimInputSchema } from "../schemas/coach-link.schema.js";
import { gymIdParamsSchema, idParamsSchema } from "../schemas/common.schema.js";
import { COACH_PROFILE_RESPONSES } from "./coach-profile.routes.js";

export const listClaimableCoachesRoute = createRoute({
  method: "get",
  path: "/gyms/{id}/claimable-coaches",
  operationId: "listClaimableCoaches",
  summary: 'List the coaches that an invitation can pick as "This is me"',
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(claimableCoachPageSchema, "All of them, by name."),
    404: describeErrorResponse("The gym is neither public nor the user's own."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const sendInvitationRoute = createRoute({
  method: "put",
  path: "/me/coach-profile/invitations/{gymId}",
  operationId: "sendInvitation",
  summary: "Invite a gym to list the coach",
  description:
    "Sending again replaces `claimedCoachId`, also for a coach who is already active. " +
    "An invitation to the user's own gym is accepted at once.",
  ...AUTHENTICATED,
  request: { params: gymIdParamsSchema, body: describeJsonBody(coachClaimInputSchema) },
  responses: {
    ...COACH_PROFILE_RESPONSES,
    404: describeErrorResponse(
      "No coach profile, or the gym is neither public nor the user's own.",
    ),
    409: describeErrorResponse("At the user's own gym: `coach_merge_overlap`."),
    422: describeErrorResponse(
      "`coach_not_claimable`, `coach_invitation_limit_reached` with `max`, " +
        "`gym_invitation_limit_reached`; at the user's own gym, `coach_limit_reached`.",
    ),
  },
});

export const withdrawInvitationRoute = createRoute({
  method: "delete",
  path: "/me/coach-profile/invitations/{gymId}",
  operationId: "withdrawInvitation",
  summary: "Withdraw an invitation",
  ...AUTHENTICATED,
  request: { params: gymIdParamsSchema },
  responses: {
    ...COACH_PROFILE_RESPONSES,
    404: describeErrorResponse("`invitation_not_found` when the owner has answered."),
  },
});

export const leaveGymRoute = createRoute({
  method: "delete",
  path: "/me/coach-profile/gyms/{gymId}",
  operationId: "leaveGym",
  summary: "Leave a gym",
  description: "The gym's classes lose the coach. Ratings stay.",
  ...AUTHENTICATED,
  request: { params: gymIdParamsSchema },
  responses: {
    ...COACH_PROFILE_RESPONSES,
    404: describeErrorResponse("No coach profile, or no gym with this id."),
  },
});

export function registerCoachInvitationRoutes(app: App): void {
  app.openapi(listClaimableCoachesRoute, handleListClaimableCoaches);
  app.openapi(sendInvitationRoute, handleSendInvitation);
  app.openapi(withdrawInvitationRoute, handleWithdrawInvitation);
  app.openapi(leaveGymRoute, handleLeaveGym);
}
