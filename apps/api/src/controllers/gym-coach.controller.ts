import type { Controller } from "../lib/app-types.js";
import type {
  acceptInvitationRoute,
  addCoachByNameRoute,
  declineInvitationRoute,
  listGymCoachesRoute,
  removeGymCoachRoute,
  renameCoachRoute,
} from "../routes/gym-coach.routes.js";
import { acceptInvitation, declineInvitation } from "../services/coach-link.service.js";
import {
  addCoachByName,
  listGymCoaches,
  removeGymCoach,
  renameCoach,
} from "../services/gym-coach.service.js";

export const handleListGymCoaches: Controller<typeof listGymCoachesRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  return context.json(await listGymCoaches(dependencies, { gymId: id, userId: user.id }), 200);
};

export const handleAddCoachByName: Controller<typeof addCoachByNameRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  const { name } = context.req.valid("json");
  const coach = await addCoachByName(dependencies, { gymId: id, userId: user.id, name });
  return context.json(coach, 201);
};

export const handleRenameCoach: Controller<typeof renameCoachRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id, coachId } = context.req.valid("param");
  const { name } = context.req.valid("json");
  const coach = await renameCoach(dependencies, { gymId: id, coachId, userId: user.id, name });
  return context.json(coach, 200);
};

export const handleRemoveGymCoach: Controller<typeof removeGymCoachRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id, coachId } = context.req.valid("param");
  await removeGymCoach(dependencies, { gymId: id, coachId, userId: user.id });
  return context.body(null, 204);
};

export const handleAcceptInvitation: Controller<typeof acceptInvitationRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id, coachId } = context.req.valid("param");
  const { claimedCoachId } = context.req.valid("json");
  await acceptInvitation(dependencies, { gymId: id, coachId, userId: user.id, claimedCoachId });
  return context.body(null, 204);
};

export const handleDeclineInvitation: Controller<typeof declineInvitationRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const { id, coachId } = context.req.valid("param");
  await declineInvitation(dependencies, { gymId: id, coachId, userId: user.id });
  return context.body(null, 204);
};
