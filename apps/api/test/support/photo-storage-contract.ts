import { randomBytes, randomUUID } from "node:crypto";
import { expect, it, onTestFinished } from "vitest";
import type { PhotoStorage } from "../../src/adapters/photo-storage.js";

/** Declares the tests that every `PhotoStorage` must pass. */
export function testPhotoStorageContract(storage: PhotoStorage) {
  async function storeRandomFile(byteCount = 64) {
    const file = { key: `${randomUUID()}.jpg`, bytes: randomBytes(byteCount) };
    await storage.putFile(file.key, file.bytes);
    onTestFinished(() => storage.deleteFile(file.key));
    return file;
  }

  async function hasContent({ key, bytes }: { key: string; bytes: Buffer }) {
    const storedBytes = await storage.getFile(key);
    return storedBytes !== null && bytes.equals(storedBytes);
  }

  it("returns the 3 MB that were stored", async () => {
    const file = await storeRandomFile(3_000_000);

    expect(await hasContent(file)).toBe(true);
  });

  it("keeps 10 concurrently stored files apart", async () => {
    const files = await Promise.all(Array.from({ length: 10 }, () => storeRandomFile()));

    expect(await Promise.all(files.map(hasContent))).not.toContain(false);
  });

  it("returns null for an unknown key", async () => {
    expect(await storage.getFile("unknown.jpg")).toBeNull();
  });

  it("deletes only the named file", async () => {
    const [deletedFile, otherFile] = [await storeRandomFile(), await storeRandomFile()];

    await storage.deleteFile(deletedFile.key);

    expect(await storage.getFile(deletedFile.key)).toBeNull();
    expect(await hasContent(otherFile)).toBe(true);
  });

  it("succeeds in deleting an unknown key", async () => {
    await expect(storage.deleteFile("unknown.jpg")).resolves.toBeUndefined();
  });
}
