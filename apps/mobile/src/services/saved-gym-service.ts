import { readBody, type ApiClient } from "@/lib/api-client";
import type { Cursor } from "@/lib/paging";
import type { SavedGymIds, SavedGymPage } from "@/types/api.generated";

/** Above the default of 10, so that one request makes most users' whole list available offline. */
const PAGE_SIZE = 20;

export function fetchSavedGyms(api: ApiClient, cursor: Cursor): Promise<SavedGymPage> {
  return readBody(api.GET("/me/saved-gyms", { params: { query: { cursor, limit: PAGE_SIZE } } }));
}

export function fetchSavedGymIds(api: ApiClient): Promise<SavedGymIds> {
  return readBody(api.GET("/me/saved-gym-ids"));
}

export function saveGym(api: ApiClient, gymId: string): Promise<void> {
  return readBody(api.PUT("/me/saved-gyms/{gymId}", { params: { path: { gymId } } }));
}

export function unsaveGym(api: ApiClient, gymId: string): Promise<void> {
  return readBody(api.DELETE("/me/saved-gyms/{gymId}", { params: { path: { gymId } } }));
}
