import { type ApiClient, readBody } from "@/lib/api-client";
import type { Cursor } from "@/lib/paging";
import type { OwnReview, OwnReviewPage, ReviewInput, ReviewUpdate } from "@/types/api.generated";

export function fetchOwnReviews(api: ApiClient, cursor: Cursor): Promise<OwnReviewPage> {
  return readBody(api.GET("/me/reviews", { params: { query: { cursor } } }));
}

export function createReview(api: ApiClient, gymId: string, body: ReviewInput): Promise<OwnReview> {
  return readBody(api.POST("/gyms/{id}/reviews", { params: { path: { id: gymId } }, body }));
}

export function updateReview(api: ApiClient, id: string, body: ReviewUpdate): Promise<OwnReview> {
  return readBody(api.PATCH("/reviews/{id}", { params: { path: { id } }, body }));
}

export function deleteReview(api: ApiClient, id: string): Promise<void> {
  return readBody(api.DELETE("/reviews/{id}", { params: { path: { id } } }));
}
