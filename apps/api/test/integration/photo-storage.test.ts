import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, describe, expect, it } from "vitest";
import { createDiskPhotoStorage } from "../../src/adapters/disk-photo-storage.js";
import { createS3PhotoStorage } from "../../src/adapters/s3-photo-storage.js";
import { FakePhotoStorage } from "../fakes/fake-photo-storage.js";
import { startMockHttpServer } from "../support/mock-http-server.js";
import { testPhotoStorageContract } from "../support/photo-storage-contract.js";

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "gawla-photos-"));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

describe("disk photo storage", async () => {
  const storage = await createDiskPhotoStorage(path.join(temporaryDirectory, "new", "photos"));

  testPhotoStorageContract(storage);

  it("rejects a key that leaves its directory", async () => {
    await expect(storage.getFile("../photo.jpg")).rejects.toThrow("is not a file name");
  });
});

describe("FakePhotoStorage", () => {
  testPhotoStorageContract(new FakePhotoStorage());
});

// Its contract tests need a real server; see test/s3.
describe("S3 photo storage", () => {
  const settings = { region: "us-east-1", bucket: "photos", accessKey: "key", secretKey: "secret" };

  it("rejects when the server does not answer within the timeout", async () => {
    const { baseUrl } = await startMockHttpServer(() => {});
    const storage = createS3PhotoStorage({ ...settings, endpoint: baseUrl }, 50);

    await expect(storage.putFile("photo.jpg", new Uint8Array(8))).rejects.toMatchObject({
      cause: { name: "TimeoutError" },
    });
  });

  it("does not report denied access as a missing file", async () => {
    const { baseUrl } = await startMockHttpServer((_request, response) => {
      response.writeHead(403).end("<Error><Code>AccessDenied</Code></Error>");
    });
    const storage = createS3PhotoStorage({ ...settings, endpoint: baseUrl });

    await expect(storage.getFile("photo.jpg")).rejects.toMatchObject({ code: "AccessDenied" });
  });
});
