import type { Controller } from "../lib/app-types.js";
import type {
  deleteAccountRoute,
  getCurrentUserRoute,
  updateCurrentUserRoute,
} from "../routes/account.routes.js";
import { deleteAccount } from "../services/account-deletion.service.js";
import { buildUser, updateUser } from "../services/user.service.js";

export const handleGetCurrentUser: Controller<typeof getCurrentUserRoute> = (context) =>
  context.json(buildUser(context.var.user), 200);

export const handleUpdateCurrentUser: Controller<typeof updateCurrentUserRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  return context.json(await updateUser(dependencies, user.id, context.req.valid("json")), 200);
};

export const handleDeleteAccount: Controller<typeof deleteAccountRoute> = async (context) => {
  await deleteAccount(context.var.dependencies, context.var.user.id);
  return context.body(null, 204);
};
