import { createRoute } from "@hono/zod-openapi";
import {
  handleListCoachReviews,
  handleListGymReviews,
} from "../controllers/public-review.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonResponse,
} from "../lib/openapi.js";
import { OPTIONALLY_AUTHENTICATED } from "../middlewares/authentication.js";
import { idParamsSchema, pageQuerySchema } from "../schemas/common.schema.js";
import { coachReviewPageSchema, reviewPageSchema } from "../schemas/public-review.schema.js";

const PAGE_DESCRIPTION = "One page, newest first, without reviewers whom the caller blocked.";

export const listGymReviewsRoute = createRoute({
  method: "get",
  path: "/gyms/{id}/reviews",
  operationId: "listGymReviews",
  summary: "List a gym's reviews",
  ...OPTIONALLY_AUTHENTICATED,
  request: { params: idParamsSchema, query: pageQuerySchema },
  responses: {
    200: describeJsonResponse(reviewPageSchema, PAGE_DESCRIPTION),
    404: describeErrorResponse("The gym is neither public nor the caller's."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const listCoachReviewsRoute = createRoute({
  method: "get",
  path: "/coaches/{id}/reviews",
  operationId: "listCoachReviews",
  summary: "List a coach's ratings with the text of their reviews",
  ...OPTIONALLY_AUTHENTICATED,
  request: { params: idParamsSchema, query: pageQuerySchema },
  responses: {
    200: describeJsonResponse(coachReviewPageSchema, PAGE_DESCRIPTION),
    404: describeErrorResponse("No public coach has this id."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerPublicReviewRoutes(app: App): void {
  app.openapi(listGymReviewsRoute, handleListGymReviews);
  app.openapi(listCoachReviewsRoute, handleListCoachReviews);
}
