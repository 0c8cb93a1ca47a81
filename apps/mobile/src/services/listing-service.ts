import { readBody, type ApiClient } from "@/lib/api-client";
import type {
  GymChanges,
  GymDeletion,
  GymInput,
  Listing,
  PinSuggestion,
} from "@/types/api.generated";

export async function fetchListings(api: ApiClient): Promise<Listing[]> {
  return (await readBody(api.GET("/me/gyms"))).items;
}

export function fetchListing(api: ApiClient, id: string): Promise<Listing> {
  return readBody(api.GET("/me/gyms/{id}", { params: { path: { id } } }));
}

export function createGym(api: ApiClient, body: GymInput): Promise<Listing> {
  return readBody(api.POST("/gyms", { body }));
}

export function updateGym(api: ApiClient, id: string, body: GymChanges): Promise<Listing> {
  return readBody(api.PATCH("/gyms/{id}", { params: { path: { id } }, body }));
}

export function deleteGym(api: ApiClient, id: string, body: GymDeletion): Promise<void> {
  return readBody(api.DELETE("/gyms/{id}", { params: { path: { id } }, body }));
}

export function fetchPinSuggestion(api: ApiClient, id: string): Promise<PinSuggestion> {
  return readBody(api.GET("/gyms/{id}/pin-suggestion", { params: { path: { id } } }));
}
