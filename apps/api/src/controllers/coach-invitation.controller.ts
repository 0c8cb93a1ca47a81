import type { Controller } from "../lib/app-types.js";
import type {
  leaveGymRoute,
  listClaimableCoachesRoute,
  sendInvitationRoute,
  withdrawInvitationRoute,
} from "../routes/coach-invitation.routes.js";
import {
  leaveGym,
  listClaimableCoaches,
  sendInvitation,
  withdrawInvitation,
} from "../services/coach-invitation.service.js";

export const handleListClaimableCoaches: Controller<typeof listClaimableCoachesRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const request = { gymId: context.req.valid("param").id, userId: user.id };
  return context.json(await listClaimableCoaches(dependencies, request), 200);
};

export const handleSendInvitation: Controller<typeof sendInvitationRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { gymId } = context.req.valid("param");
  const { claimedCoachId } = context.req.valid("json");
  const profile = await sendInvitation(dependencies, { gymId, userId: user.id, claimedCoachId });
  return context.json(profile, 200);
};

export const handleWithdrawInvitation: Controller<typeof withdrawInvitationRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const { gymId } = context.req.valid("param");
  return context.json(await withdrawInvitation(dependencies, { gymId, userId: user.id }), 200);
};

export const handleLeaveGym: Controller<typeof leaveGymRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { gymId } = context.req.valid("param");
  return context.json(await leaveGym(dependencies, { gymId, userId: user.id }), 200);
};
