/** Stores JPEG files under the keys that `getPhotoKeys` returns. */
export interface PhotoStorage {
  /** Resolves once `bytes` are stored completely. */
  putFile(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when no file has `key`. */
  getFile(key: string): Promise<Uint8Array | null>;
  /** Succeeds also when no file has `key`. */
  deleteFile(key: string): Promise<void>;
}
