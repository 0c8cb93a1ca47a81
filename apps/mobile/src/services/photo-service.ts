import { readBody, type ApiClient } from "@/lib/api-client";
import type { Photo } from "@/types/api.generated";

type PhotoRequestOptions = {
  body: string;
  bodySerializer: () => ArrayBuffer;
  headers: Record<string, string>;
};

/** The generated type of a binary body is `string`, so the serializer supplies the bytes. */
export function buildPhotoRequestOptions(jpegBytes: ArrayBuffer): PhotoRequestOptions {
  return { body: "", bodySerializer: () => jpegBytes, headers: { "Content-Type": "image/jpeg" } };
}

export function uploadGymPhoto(api: ApiClient, id: string, jpegBytes: ArrayBuffer): Promise<Photo> {
  const options = { params: { path: { id } }, ...buildPhotoRequestOptions(jpegBytes) };
  return readBody(api.POST("/gyms/{id}/photos", options));
}

export function reorderGymPhotos(api: ApiClient, id: string, photoIds: string[]): Promise<void> {
  const params = { path: { id } };
  return readBody(api.PUT("/gyms/{id}/photo-order", { params, body: { photoIds } }));
}

export function deleteGymPhoto(api: ApiClient, id: string, photoId: string): Promise<void> {
  return readBody(api.DELETE("/gyms/{id}/photos/{photoId}", { params: { path: { id, photoId } } }));
}
