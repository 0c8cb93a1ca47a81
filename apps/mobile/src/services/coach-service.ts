import { readBody, type ApiClient } from "@/lib/api-client";
import type { Cursor } from "@/lib/paging";
import type { Coach, CoachPage, CoachReviewPage } from "@/types/api.generated";

/** Few enough that the first gym is still on screen under the coach rows. */
const SEARCH_PAGE_SIZE = 3;

export function searchCoaches(api: ApiClient, query: string, cursor: Cursor): Promise<CoachPage> {
  return readBody(
    api.GET("/coaches", { params: { query: { query, cursor, limit: SEARCH_PAGE_SIZE } } }),
  );
}

export function fetchCoach(api: ApiClient, id: string): Promise<Coach> {
  return readBody(api.GET("/coaches/{id}", { params: { path: { id } } }));
}

export function fetchCoachReviews(
  api: ApiClient,
  id: string,
  cursor: Cursor,
): Promise<CoachReviewPage> {
  return readBody(
    api.GET("/coaches/{id}/reviews", { params: { path: { id }, query: { cursor } } }),
  );
}
