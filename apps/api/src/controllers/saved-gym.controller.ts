import type { Controller } from "../lib/app-types.js";
import { sendJsonBytes } from "../lib/encoded-response.js";
import type {
  listSavedGymIdsRoute,
  listSavedGymsRoute,
  saveGymRoute,
  unsaveGymRoute,
} from "../routes/saved-gym.routes.js";
import {
  listSavedGymIds,
  listSavedGyms,
  saveGym,
  unsaveGym,
} from "../services/saved-gym.service.js";

export const handleListSavedGyms: Controller<typeof listSavedGymsRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const page = await listSavedGyms(dependencies, user.id, context.req.valid("query"));
  return sendJsonBytes(context, page);
};

export const handleListSavedGymIds: Controller<typeof listSavedGymIdsRoute> = async (context) => {
  const { dependencies, user } = context.var;
  return context.json({ gymIds: await listSavedGymIds(dependencies, user.id) }, 200);
};

export const handleSaveGym: Controller<typeof saveGymRoute> = async (context) => {
  const { dependencies, user } = context.var;
  await saveGym(dependencies, user.id, context.req.valid("param").gymId);
  return context.body(null, 204);
};

export const handleUnsaveGym: Controller<typeof unsaveGymRoute> = async (context) => {
  const { dependencies, user } = context.var;
  await unsaveGym(dependencies, user.id, context.req.valid("param").gymId);
  return context.body(null, 204);
};
