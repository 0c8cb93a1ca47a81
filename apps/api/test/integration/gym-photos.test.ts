import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { NIL_ID } from "../../src/lib/pagination.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, photoStorage, createOwnedGym, createGymPhoto } = await setUpTestApp();

async function createGymWithTwoPhotos() {
  const { gym, token } = await createOwnedGym();
  const { id: firstId } = await createGymPhoto({ gymId: gym.id, sortIndex: 0 });
  const { id: secondId } = await createGymPhoto({ gymId: gym.id, sortIndex: 1 });
  return { gymPath: `/gyms/${gym.id}`, token, firstId, secondId };
}

async function getPhotoIds(gymPath: string) {
  const response = await client.get(gymPath);
  return response.body.photos.map(({ id }: { id: string }) => id);
}

describe("PUT /gyms/:id/photo-order", () => {
  it("puts the photos in the order of photoIds", async () => {
    const { gymPath, token, firstId, secondId } = await createGymWithTwoPhotos();

    await client.put(`${gymPath}/photo-order`, { token, body: { photoIds: [secondId, firstId] } });

    expect(await getPhotoIds(gymPath)).toEqual([secondId, firstId]);
  });

  it.each([
    ["omits a photo", (id: string) => [id]],
    ["repeats a photo", (id: string) => [id, id]],
    ["has an unknown photo", (id: string) => [id, randomUUID()]],
  ])("refuses a list that %s", async (_fault, buildPhotoIds) => {
    const { gymPath, token, secondId } = await createGymWithTwoPhotos();
    const body = { photoIds: buildPhotoIds(secondId) };

    const response = await client.put(`${gymPath}/photo-order`, { token, body });

    expect(response).toMatchObject({ status: 409, body: { code: "photo_order_outdated" } });
  });
});

describe("DELETE /gyms/:id/photos/:photoId", () => {
  it("removes the photo and both of its files", async () => {
    const { gymPath, token, firstId, secondId } = await createGymWithTwoPhotos();

    await client.delete(`${gymPath}/photos/${firstId}`, { token });

    expect(await getPhotoIds(gymPath)).toEqual([secondId]);
    expect([...photoStorage.files.keys()]).toEqual([
      `${secondId}.jpg`,
      `${secondId}-thumbnail.jpg`,
    ]);
  });

  it("removes the photo from the gym also when its files cannot be deleted", async () => {
    const { gymPath, token, firstId, secondId } = await createGymWithTwoPhotos();
    photoStorage.failure = new Error("Connection refused");

    const response = await client.delete(`${gymPath}/photos/${firstId}`, { token });

    expect(response.status).toBe(204);
    expect(await getPhotoIds(gymPath)).toEqual([secondId]);
  });

  it("answers 404 for another gym's photo and keeps its files", async () => {
    const { firstId } = await createGymWithTwoPhotos();
    const { gym, token } = await createOwnedGym();

    const response = await client.delete(`/gyms/${gym.id}/photos/${firstId}`, { token });

    expect(response.status).toBe(404);
    expect(photoStorage.files.size).toBe(4);
  });
});

describe("GET /photos/:key", () => {
  it("serves the stored bytes as an immutable JPEG", async () => {
    const { firstId } = await createGymWithTwoPhotos();

    const response = await client.get(`/photos/${firstId}.jpg`);

    expect(response.bytes).toEqual(photoStorage.files.get(`${firstId}.jpg`));
    expect(response.headers.get("Content-Type")).toBe("image/jpeg");
    expect(response.headers.get("Cache-Control")).toBe("public, max-age=31536000, immutable");
  });

  it.each([`${NIL_ID}.jpg`, "photo.jpg"])("answers 404 for the unknown key %s", async (key) => {
    expect((await client.get(`/photos/${key}`)).status).toBe(404);
  });

  it("answers 404 for a deleted photo whose file the storage failed to delete", async () => {
    const { gymPath, token, firstId } = await createGymWithTwoPhotos();
    photoStorage.failure = new Error("The storage is unavailable.");
    await client.delete(`${gymPath}/photos/${firstId}`, { token });

    expect((await client.get(`/photos/${firstId}.jpg`)).status).toBe(404);
  });

  it.each(["..%2Fphoto.jpg", "photo%00.jpg", "photo.png"])("rejects the key %s", async (key) => {
    expect((await client.get(`/photos/${key}`)).status).toBe(422);
  });
});
