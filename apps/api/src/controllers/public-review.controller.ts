import type { Controller } from "../lib/app-types.js";
import { sendJson } from "../lib/encoded-response.js";
import type { listCoachReviewsRoute, listGymReviewsRoute } from "../routes/public-review.routes.js";
import { listCoachReviews, listGymReviews } from "../services/public-review.service.js";

export const handleListGymReviews: Controller<typeof listGymReviewsRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const query = { ...context.req.valid("query"), viewerId: user?.id };
  const page = await listGymReviews(dependencies, context.req.valid("param").id, query);
  return sendJson(context, page);
};

export const handleListCoachReviews: Controller<typeof listCoachReviewsRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const query = { ...context.req.valid("query"), viewerId: user?.id };
  const page = await listCoachReviews(dependencies, context.req.valid("param").id, query);
  return sendJson(context, page);
};
