import { readBody, type ApiClient } from "@/lib/api-client";
import type { CoachClaimInput, CoachNameInput, GymCoach } from "@/types/api.generated";

export async function fetchGymCoaches(api: ApiClient, id: string): Promise<GymCoach[]> {
  return (await readBody(api.GET("/gyms/{id}/coaches", { params: { path: { id } } }))).items;
}

export function addCoachByName(
  api: ApiClient,
  id: string,
  body: CoachNameInput,
): Promise<GymCoach> {
  return readBody(api.POST("/gyms/{id}/coaches", { params: { path: { id } }, body }));
}

export function renameCoach(
  api: ApiClient,
  id: string,
  coachId: string,
  body: CoachNameInput,
): Promise<GymCoach> {
  const params = { path: { id, coachId } };
  return readBody(api.PATCH("/gyms/{id}/coaches/{coachId}", { params, body }));
}

export function removeGymCoach(api: ApiClient, id: string, coachId: string): Promise<void> {
  const params = { path: { id, coachId } };
  return readBody(api.DELETE("/gyms/{id}/coaches/{coachId}", { params }));
}

export function acceptInvitation(
  api: ApiClient,
  id: string,
  coachId: string,
  body: CoachClaimInput,
): Promise<void> {
  const params = { path: { id, coachId } };
  return readBody(api.POST("/gyms/{id}/coaches/{coachId}/accept", { params, body }));
}

export function declineInvitation(api: ApiClient, id: string, coachId: string): Promise<void> {
  const params = { path: { id, coachId } };
  return readBody(api.POST("/gyms/{id}/coaches/{coachId}/decline", { params }));
}
