import type { Controller } from "../lib/app-types.js";
import { sendJson } from "../lib/encoded-response.js";
import type { getCoachRoute, searchCoachesRoute } from "../routes/public-coach.routes.js";
import { getPublicCoach, searchCoaches } from "../services/public-coach.service.js";

export const handleSearchCoaches: Controller<typeof searchCoachesRoute> = async (context) => {
  const page = await searchCoaches(context.var.dependencies, context.req.valid("query"));
  return sendJson(context, page);
};

export const handleGetCoach: Controller<typeof getCoachRoute> = async (context) => {
  const coach = await getPublicCoach(context.var.dependencies, context.req.valid("param").id);
  return sendJson(context, coach);
};
