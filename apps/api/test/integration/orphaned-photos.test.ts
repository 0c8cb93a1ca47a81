import { describe, expect, it, vi } from "vitest";
import { photoFiles } from "../../src/db/schema/photo-files.js";
import { deleteOrphanedPhotoFiles } from "../../src/services/orphaned-photo.service.js";
import { PHOTO_UPLOAD } from "../support/route-scenario.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client, clock, database, dependencies, photoStorage } = testApp;

/** Stores four files: both sizes of a gym photo and of a coach photo. */
async function createUserWithPhotos() {
  const { id: userId, token } = await testApp.createUser();
  const gym = await testApp.createGym({ ownerId: userId });
  await testApp.createCoach({ userId });
  await client.post(`/gyms/${gym.id}/photos`, { token, ...PHOTO_UPLOAD });
  await client.put("/me/coach-profile/photo", { token, ...PHOTO_UPLOAD });
  return { token };
}

async function deleteAccountDuringStorageFailure() {
  const { token } = await createUserWithPhotos();
  photoStorage.failure = new Error("Connection refused");
  await client.delete("/me", { token, body: { confirmation: "DELETE" } });
  photoStorage.failure = undefined;
}

describe("deleteOrphanedPhotoFiles", () => {
  it.each([
    [4, 23],
    [0, 24],
  ])("leaves %i of 4 orphaned files %i hours after the upload", async (expectedCount, hours) => {
    await deleteAccountDuringStorageFailure();
    clock.advanceTime({ hours });

    await deleteOrphanedPhotoFiles(dependencies);

    expect(photoStorage.files.size).toBe(expectedCount);
  });

  it("keeps the files of a gym's photo and a coach's photo", async () => {
    await createUserWithPhotos();
    clock.advanceTime({ days: 2 });

    await deleteOrphanedPhotoFiles(dependencies);

    expect(photoStorage.files.size).toBe(4);
  });

  it("deletes the files in a later run when the storage fails again", async () => {
    await deleteAccountDuringStorageFailure();
    clock.advanceTime({ days: 2 });
    photoStorage.failure = new Error("Connection refused");
    await deleteOrphanedPhotoFiles(dependencies);
    photoStorage.failure = undefined;

    await deleteOrphanedPhotoFiles(dependencies);

    expect(photoStorage.files.size).toBe(0);
  });

  it("continues after one file that it cannot delete", async () => {
    await deleteAccountDuringStorageFailure();
    clock.advanceTime({ days: 2 });
    vi.spyOn(photoStorage, "deleteFile").mockRejectedValueOnce(new Error("Access denied"));

    await deleteOrphanedPhotoFiles(dependencies);

    expect(photoStorage.files.size).toBe(1);
  });

  it("keeps no row for a deleted file", async () => {
    await deleteAccountDuringStorageFailure();
    clock.advanceTime({ days: 2 });

    await deleteOrphanedPhotoFiles(dependencies);

    expect(await database.$count(photoFiles)).toBe(0);
  });
});
