import { createRoute } from "@hono/zod-openapi";
import {
  handleCreateReview,
  handleDeleteReview,
  handleListOwnReviews,
  handleUpdateReview,
} from "../controllers/review.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { idParamsSchema, pageQuerySchema } from "../schemas/common.schema.js";
import {
  ownReviewPageSchema,
  ownReviewSchema,
  reviewInputSchema,
  reviewUpdateSchema,
} from "../schemas/review.schema.js";

const INVALID_REVIEW_RESPONSE = describeErrorResponse(
  "`validation_failed`. `coachRatings` can have the field code `rated_coach_not_at_gym`.",
);

export const createReviewRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/reviews",
  operationId: "createReview",
  summary: "Review a gym and its coaches after a verified visit",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(reviewInputSchema) },
  responses: {
    201: describeJsonResponse(ownReviewSchema, "The new review."),
    403: describeErrorResponse("`owner_cannot_review`, `coach_cannot_review` or `visit_required`."),
    404: describeErrorResponse("No public gym has this id."),
    409: describeErrorResponse(
      "`visit_already_used`, `visit_expired`, `review_limit_reached` with `nextReviewAt`, " +
        "or `display_name_required`.",
    ),
    422: INVALID_REVIEW_RESPONSE,
    ...COMMON_ERROR_RESPONSES,
  },
});

export const updateReviewRoute = createRoute({
  method: "patch",
  path: "/reviews/{id}",
  operationId: "updateReview",
  summary: "Edit the caller's review",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(reviewUpdateSchema) },
  responses: {
    200: describeJsonResponse(ownReviewSchema, "The edited review."),
    403: describeErrorResponse("`forbidden` for anyone but the author, or `coach_cannot_review`."),
    404: describeErrorResponse("No review of a public gym has this id."),
    409: describeErrorResponse("`edit_window_closed`."),
    422: INVALID_REVIEW_RESPONSE,
    ...COMMON_ERROR_RESPONSES,
  },
});

export const deleteReviewRoute = createRoute({
  method: "delete",
  path: "/reviews/{id}",
  operationId: "deleteReview",
  summary: "Delete the caller's review with its coach ratings",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    204: { description: "Deleted. The visit stays used, and the 30-day limit still applies." },
    403: describeErrorResponse("The caller is not the author."),
    404: describeErrorResponse("No review has this id."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const listOwnReviewsRoute = createRoute({
  method: "get",
  path: "/me/reviews",
  operationId: "listOwnReviews",
  summary: "List the caller's reviews",
  ...AUTHENTICATED,
  request: { query: pageQuerySchema },
  responses: {
    200: describeJsonResponse(ownReviewPageSchema, "One page, newest first."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerReviewRoutes(app: App): void {
  app.openapi(createReviewRoute, handleCreateReview);
  app.openapi(updateReviewRoute, handleUpdateReview);
  app.openapi(deleteReviewRoute, handleDeleteReview);
  app.openapi(listOwnReviewsRoute, handleListOwnReviews);
}
