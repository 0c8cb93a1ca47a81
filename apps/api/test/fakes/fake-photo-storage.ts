import type { PhotoStorage } from "../../src/adapters/photo-storage.js";

export class FakePhotoStorage implements PhotoStorage {
  readonly files = new Map<string, Uint8Array>();
  /** While set, `putFile` and `deleteFile` reject with it. */
  failure: Error | undefined;

  async putFile(key: string, bytes: Uint8Array): Promise<void> {
    if (this.failure) throw this.failure;
    this.files.set(key, bytes);
  }

  async getFile(key: string): Promise<Uint8Array | null> {
    return this.files.get(key) ?? null;
  }

  async deleteFile(key: string): Promise<void> {
    if (this.failure) throw this.failure;
    this.files.delete(key);
  }

  resetState(): void {
    this.files.clear();
    this.failure = undefined;
  }
}
