import { readBody, type ApiClient } from "@/lib/api-client";
import { isNotFoundError } from "@/lib/api-error";
import type {
  ClaimableCoach,
  CoachClaimInput,
  CoachProfile,
  CoachProfileInput,
} from "@/types/api.generated";
import { buildPhotoRequestOptions } from "./photo-service";

/** Resolves to null when the user has no coach profile. */
export async function fetchCoachProfile(api: ApiClient): Promise<CoachProfile | null> {
  try {
    return await readBody(api.GET("/me/coach-profile"));
  } catch (error) {
    if (isNotFoundError(error)) return null;
    throw error;
  }
}

export function saveCoachProfile(api: ApiClient, body: CoachProfileInput): Promise<CoachProfile> {
  return readBody(api.PUT("/me/coach-profile", { body }));
}

export function replaceCoachPhoto(api: ApiClient, jpegBytes: ArrayBuffer): Promise<CoachProfile> {
  return readBody(api.PUT("/me/coach-profile/photo", buildPhotoRequestOptions(jpegBytes)));
}

export function removeCoachPhoto(api: ApiClient): Promise<CoachProfile> {
  return readBody(api.DELETE("/me/coach-profile/photo"));
}

export async function fetchClaimableCoaches(api: ApiClient, id: string): Promise<ClaimableCoach[]> {
  const params = { path: { id } };
  return (await readBody(api.GET("/gyms/{id}/claimable-coaches", { params }))).items;
}

export function sendInvitation(
  api: ApiClient,
  gymId: string,
  body: CoachClaimInput,
): Promise<CoachProfile> {
  const params = { path: { gymId } };
  return readBody(api.PUT("/me/coach-profile/invitations/{gymId}", { params, body }));
}

export function withdrawInvitation(api: ApiClient, gymId: string): Promise<CoachProfile> {
  const params = { path: { gymId } };
  return readBody(api.DELETE("/me/coach-profile/invitations/{gymId}", { params }));
}

export function leaveGym(api: ApiClient, gymId: string): Promise<CoachProfile> {
  return readBody(api.DELETE("/me/coach-profile/gyms/{gymId}", { params: { path: { gymId } } }));
}
