import type { Controller } from "../lib/app-types.js";
import { sendJson } from "../lib/encoded-response.js";
import type { getGymStatisticsRoute } from "../routes/statistics.routes.js";
import { getGymStatistics } from "../services/statistics.service.js";

export const handleGetGymStatistics: Controller<typeof getGymStatisticsRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  const { dayCount } = context.req.valid("query");
  const statistics = await getGymStatistics(dependencies, { gymId: id, userId: user.id, dayCount });
  return sendJson(context, statistics);
};
