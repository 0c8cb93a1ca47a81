import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { PhotoStorage } from "./photo-storage.js";

/** Creates `directory` when it is missing. */
export async function createDiskPhotoStorage(directory: string): Promise<PhotoStorage> {
  await mkdir(directory, { recursive: true });

  function getFilePath(key: string): string {
    if (key !== path.basename(key)) throw new Error(`The key "${key}" is not a file name.`);
    return path.join(directory, key);
  }

  return {
    async putFile(key: string, bytes: Uint8Array): Promise<void> {
      // The row that refers to the file is committed next, so the bytes must reach the disk first.
      await writeFile(getFilePath(key), bytes, { flush: true });
    },

    async getFile(key: string): Promise<Uint8Array | null> {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if (error instanceof Error && "code" in error && error.code === "ENOENT") return null;
        throw error;
      }
    },

    async deleteFile(key: string): Promise<void> {
      await rm(getFilePath(key), { force: true });
    },
  };
}
