import type { Photo } from "../schemas/common.schema.js";

export const PHOTO_PATH = "/photos";
export const PHOTO_KEY_SUFFIXES = { full: ".jpg", thumbnail: "-thumbnail.jpg" } as const;

/** Returns the `PhotoStorage` keys of both sizes of a photo. */
export function getPhotoKeys(photoId: string): { full: string; thumbnail: string } {
  return {
    full: `${photoId}${PHOTO_KEY_SUFFIXES.full}`,
    thumbnail: `${photoId}${PHOTO_KEY_SUFFIXES.thumbnail}`,
  };
}

export function getPhotoIdFromKey(key: string): string {
  return key.replace(PHOTO_KEY_SUFFIXES.thumbnail, "").replace(PHOTO_KEY_SUFFIXES.full, "");
}

export function buildPhoto(publicBaseUrl: string, photoId: string): Photo {
  const urlPrefix = `${publicBaseUrl}${PHOTO_PATH}/`;
  const keys = getPhotoKeys(photoId);
  return { id: photoId, url: urlPrefix + keys.full, thumbnailUrl: urlPrefix + keys.thumbnail };
}
