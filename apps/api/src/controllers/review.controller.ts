import type { Controller } from "../lib/app-types.js";
import type {
  createReviewRoute,
  deleteReviewRoute,
  listOwnReviewsRoute,
  updateReviewRoute,
} from "../routes/review.routes.js";
import { listOwnReviews } from "../services/own-review.service.js";
import { createReview, deleteReview, updateReview } from "../services/review.service.js";

export const handleCreateReview: Controller<typeof createReviewRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  const review = await createReview(dependencies, { gymId: id, user }, context.req.valid("json"));
  return context.json(review, 201);
};

export const handleUpdateReview: Controller<typeof updateReviewRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const target = { reviewId: context.req.valid("param").id, userId: user.id };
  return context.json(await updateReview(dependencies, target, context.req.valid("json")), 200);
};

export const handleDeleteReview: Controller<typeof deleteReviewRoute> = async (context) => {
  const { dependencies, user } = context.var;
  await deleteReview(dependencies, { reviewId: context.req.valid("param").id, userId: user.id });
  return context.body(null, 204);
};

export const handleListOwnReviews: Controller<typeof listOwnReviewsRoute> = async (context) => {
  const { dependencies, user } = context.var;
  return context.json(await listOwnReviews(dependencies, user.id, context.req.valid("query")), 200);
};
