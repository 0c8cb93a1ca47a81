import type { GymFilters, GymSearch } from "@/domain/gym-filters";
import { readBody, type ApiClient } from "@/lib/api-client";
import type { Cursor } from "@/lib/paging";
import type { EventInput, Gym, GymMarker, GymPage, paths, ReviewPage } from "@/types/api.generated";

type FilterParameters = NonNullable<paths["/gym-markers"]["get"]["parameters"]["query"]>;

/** The client leaves undefined values out of the URL. */
export function buildFilterParameters(filters: GymFilters, query = ""): FilterParameters {
  return {
    sport: filters.sports.length > 0 ? filters.sports : undefined,
    governorate: filters.governorate ?? undefined,
    district: filters.district ?? undefined,
    dayOfWeek: filters.dayOfWeek ?? undefined,
    rangeStartMin: filters.rangeStartMin ?? undefined,
    rangeEndMin: filters.rangeEndMin ?? undefined,
    level: filters.level ?? undefined,
    isWomenOnly: filters.isWomenOnly || undefined,
    isForKids: filters.isForKids || undefined,
    query: query || undefined,
  };
}

export function fetchGyms(api: ApiClient, search: GymSearch, cursor: Cursor): Promise<GymPage> {
  const filterParameters = buildFilterParameters(search.filters, search.query);
  const query = { ...filterParameters, ...search.position, cursor };
  return readBody(api.GET("/gyms", { params: { query } }));
}

export async function fetchGymMarkers(
  api: ApiClient,
  filters: GymFilters,
  searchQuery: string,
): Promise<GymMarker[]> {
  const query = buildFilterParameters(filters, searchQuery);
  const { items } = await readBody(api.GET("/gym-markers", { params: { query } }));
  return items;
}

export function fetchGym(api: ApiClient, id: string): Promise<Gym> {
  return readBody(api.GET("/gyms/{id}", { params: { path: { id } } }));
}

export function fetchGymReviews(api: ApiClient, id: string, cursor: Cursor): Promise<ReviewPage> {
  return readBody(api.GET("/gyms/{id}/reviews", { params: { path: { id }, query: { cursor } } }));
}

export function sendGymEvent(api: ApiClient, id: string, body: EventInput): Promise<void> {
  return readBody(api.POST("/gyms/{id}/events", { params: { path: { id } }, body }));
}
