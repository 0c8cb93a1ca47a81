import type { Controller } from "../lib/app-types.js";
import type {
  createClassSessionsRoute,
  deleteClassSessionRoute,
  updateClassSessionRoute,
} from "../routes/class-session-editing.routes.js";
import {
  createClassSessions,
  deleteClassSession,
  updateClassSession,
} from "../services/class-session-editing.service.js";

export const handleCreateClassSessions: Controller<typeof createClassSessionsRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const access = { gymId: context.req.valid("param").id, userId: user.id };
  const items = await createClassSessions(dependencies, access, context.req.valid("json"));
  return context.json({ items, nextCursor: null }, 201);
};

export const handleUpdateClassSession: Controller<typeof updateClassSessionRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const access = { classSessionId: context.req.valid("param").id, userId: user.id };
  const classSession = await updateClassSession(dependencies, access, context.req.valid("json"));
  return context.json(classSession, 200);
};

export const handleDeleteClassSession: Controller<typeof deleteClassSessionRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const access = { classSessionId: context.req.valid("param").id, userId: user.id };
  await deleteClassSession(dependencies, access);
  return context.body(null, 204);
};
