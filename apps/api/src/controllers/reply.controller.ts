import type { Controller } from "../lib/app-types.js";
import type {
  deleteCoachReplyRoute,
  deleteOwnerReplyRoute,
  setCoachReplyRoute,
  setOwnerReplyRoute,
} from "../routes/reply.routes.js";
import { setCoachReply, setOwnerReply } from "../services/reply.service.js";

export const handleSetOwnerReply: Controller<typeof setOwnerReplyRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  const { text } = context.req.valid("json");
  await setOwnerReply(dependencies, { reviewId: id, userId: user.id }, text);
  return context.json({ text }, 200);
};

export const handleDeleteOwnerReply: Controller<typeof deleteOwnerReplyRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  await setOwnerReply(dependencies, { reviewId: id, userId: user.id }, null);
  return context.body(null, 204);
};

export const handleSetCoachReply: Controller<typeof setCoachReplyRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  const { text } = context.req.valid("json");
  await setCoachReply(dependencies, { coachRatingId: id, userId: user.id }, text);
  return context.json({ text }, 200);
};

export const handleDeleteCoachReply: Controller<typeof deleteCoachReplyRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  await setCoachReply(dependencies, { coachRatingId: id, userId: user.id }, null);
  return context.body(null, 204);
};
