import type { Controller } from "../lib/app-types.js";
import { sendJsonBytes } from "../lib/encoded-response.js";
import type { getGymRoute, listGymMarkersRoute, listGymsRoute } from "../routes/gym.routes.js";
import { getPublicGymJson } from "../services/gym.service.js";
import { listGymMarkers, listGyms } from "../services/gym-list.service.js";

export const handleListGyms: Controller<typeof listGymsRoute> = async (context) => {
  const page = await listGyms(context.var.dependencies, context.req.valid("query"));
  return sendJsonBytes(context, page);
};

export const handleListGymMarkers: Controller<typeof listGymMarkersRoute> = async (context) => {
  const page = await listGymMarkers(context.var.dependencies, context.req.valid("query"));
  return sendJsonBytes(context, page);
};

export const handleGetGym: Controller<typeof getGymRoute> = async (context) => {
  const gym = await getPublicGymJson(context.var.dependencies, context.req.valid("param").id);
  return sendJsonBytes(context, gym);
};
