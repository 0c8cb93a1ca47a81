import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { gymPhotos } from "../../src/db/schema/gyms.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, database, photoStorage, createOwnedGym, createGymPhoto } = await setUpTestApp();

function createImage(width: number, height: number, background = "red") {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Noise does not compress, so half of the file is half of the pixels. */
async function createTruncatedImage(format: "jpeg" | "png" | "webp") {
  const noise = { type: "gaussian", mean: 128, sigma: 30 } as const;
  const create = { width: 200, height: 200, channels: 3, background: "black", noise } as const;
  const bytes = await sharp({ create }).toFormat(format).toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

const JPEG_BYTES = await createImage(40, 30).jpeg().toBuffer();
const HEIC_BYTES = await readFile(new URL("../fixtures/photo.heic", import.meta.url));
const SVG_BYTES = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

async function uploadPhoto(rawBody: Buffer, ownedGym?: { gym: { id: string }; token: string }) {
  const { gym, token } = ownedGym ?? (await createOwnedGym());
  const headers = { "Content-Type": "image/jpeg" };
  return client.post(`/gyms/${gym.id}/photos`, { token, rawBody, headers });
}

function downloadFile(url: string) {
  return client.get(new URL(url).pathname);
}

async function downloadMetadata(url: string) {
  return sharp((await downloadFile(url)).bytes).metadata();
}

describe("POST /gyms/:id/photos", () => {
  it("adds the photo after the gym's other photos", async () => {
    const ownedGym = await createOwnedGym();
    const cover = await createGymPhoto({ gymId: ownedGym.gym.id, sortIndex: 4 });

    const response = await uploadPhoto(JPEG_BYTES, ownedGym);

    const gymResponse = await client.get(`/gyms/${ownedGym.gym.id}`);
    expect(response.status).toBe(201);
    expect(gymResponse.body.photos).toMatchObject([{ id: cover.id }, response.body]);
  });

  it.each(["png", "webp"] as const)("converts a %s that is labelled as JPEG", async (format) => {
    const response = await uploadPhoto(await createImage(40, 30).toFormat(format).toBuffer());

    expect(await downloadMetadata(response.body.url)).toMatchObject({ format: "jpeg", width: 40 });
  });

  it.each([
    [4000, 3000, 2048],
    [3000, 4000, 1536],
  ])(
    "scales %i x %i to a width of %i, with a thumbnail 1050 wide",
    async (width, height, expectedWidth) => {
      const { body } = await uploadPhoto(await createImage(width, height).jpeg().toBuffer());

      expect((await downloadMetadata(body.url)).width).toBe(expectedWidth);
      expect((await downloadMetadata(body.thumbnailUrl)).width).toBe(1050);
    },
  );

  it("turns a sideways photo upright", async () => {
    const bytes = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const response = await uploadPhoto(bytes);

    expect(await downloadMetadata(response.body.url)).toMatchObject({ width: 30, height: 40 });
  });

  it.each(["url", "thumbnailUrl"])("leaves no GPS tags in the file at %s", async (urlField) => {
    const gpsTags = { GPSLatitudeRef: "N", GPSLatitude: "30/1 2/1 18/1" };
    const bytes = await createImage(40, 30).withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    const response = await uploadPhoto(bytes);

    expect((await downloadMetadata(response.body[urlField])).exif).toBeUndefined();
  });

  it("makes transparent pixels white", async () => {
    const response = await uploadPhoto(await createImage(1, 1, "transparent").png().toBuffer());

    const { bytes } = await downloadFile(response.body.url);
    expect([...(await sharp(bytes).raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it.each([
    ["a HEIC file", 422, "photo_format_unsupported", () => HEIC_BYTES],
    ["an SVG file", 422, "photo_format_unsupported", () => SVG_BYTES],
    ["an empty body", 422, "photo_format_unsupported", () => Buffer.alloc(0)],
    ["a JPEG cut within its header", 422, "photo_unreadable", () => JPEG_BYTES.subarray(0, 20)],
    ["half of a JPEG", 422, "photo_unreadable", () => createTruncatedImage("jpeg")],
    ["half of a PNG", 422, "photo_unreadable", () => createTruncatedImage("png")],
    ["half of a WebP", 422, "photo_unreadable", () => createTruncatedImage("webp")],
    [
      "51 megapixels",
      422,
      "photo_resolution_too_high",
      () => createImage(8500, 6000).jpeg().toBuffer(),
    ],
    ["10 MB and 1 byte", 413, "photo_too_large", () => Buffer.alloc(10 * 1024 * 1024 + 1)],
  ])("refuses %s with %i %s and stores nothing", async (_input, status, code, createBytes) => {
    const response = await uploadPhoto(await createBytes());

    expect(response).toMatchObject({ status, body: { code } });
    expect(await database.$count(gymPhotos)).toBe(0);
    expect(photoStorage.files.size).toBe(0);
  });

  it("keeps the rows and files of 10 of 12 concurrent uploads", async () => {
    const ownedGym = await createOwnedGym();

    const responses = await runConcurrently(12, async (index) =>
      uploadPhoto(
        await createImage(40 + index, 30)
          .jpeg()
          .toBuffer(),
        ownedGym,
      ),
    );

    expect(responses.filter(({ body }) => body.code === "photo_limit_reached")).toHaveLength(2);
    expect(await database.$count(gymPhotos)).toBe(10);
    expect(photoStorage.files.size).toBe(20);
  });

  it("answers 503 and adds no row when the storage fails", async () => {
    photoStorage.failure = new Error("No space left on device");

    const response = await uploadPhoto(JPEG_BYTES);

    expect(response).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
    expect(await database.$count(gymPhotos)).toBe(0);
  });
});

describe("repeating an upload", () => {
  it.each([0, 9])(
    "returns the stored photo of a gym with %i other photos",
    async (otherPhotoCount) => {
      const ownedGym = await createOwnedGym();
      await runConcurrently(otherPhotoCount, () => createGymPhoto({ gymId: ownedGym.gym.id }));
      const first = await uploadPhoto(JPEG_BYTES, ownedGym);

      const second = await uploadPhoto(JPEG_BYTES, ownedGym);

      expect(second).toMatchObject({ status: 201, body: first.body });
    },
  );

  it("adds one photo for 3 concurrent requests", async () => {
    const ownedGym = await createOwnedGym();

    const responses = await runConcurrently(3, () => uploadPhoto(JPEG_BYTES, ownedGym));

    const { photos } = (await client.get(`/gyms/${ownedGym.gym.id}`)).body;
    expect(responses.map(({ body }) => [body])).toEqual([photos, photos, photos]);
  });

  it("gives another gym its own photo", async () => {
    const first = await uploadPhoto(JPEG_BYTES);

    const second = await uploadPhoto(JPEG_BYTES);

    expect(second.status).toBe(201);
    expect(second.body.id).not.toBe(first.body.id);
  });
});
