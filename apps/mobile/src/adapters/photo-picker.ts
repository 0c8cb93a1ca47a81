export const PHOTO_MAX_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.85;

export interface PhotoPicker {
  /**
   * Returns the local URIs of at most `maxCount` photos, resized and encoded as JPEG. The list is
   * empty when the user cancels.
   */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Returns a selection that was interrupted because Android destroyed the activity. */
  recoverPendingPhotos: () => Promise<string[]>;
  readBytes: (uri: string) => Promise<ArrayBuffer>;
}
