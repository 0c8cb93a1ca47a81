import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { getPhotoKeys } from "../../src/domain/photo-keys.js";
import { createCoachScenarios } from "../support/coach-scenarios.js";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const {
  client,
  clock,
  photoStorage,
  createUser,
  createGym,
  createCoach,
  createClassSession,
  linkCoach,
} = testApp;
const { createCoachWithToken, getCoachProfile } = createCoachScenarios(testApp);

const JPEG_BYTES = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
  .jpeg()
  .toBuffer();

function saveProfile({ token }: { token: string }, values: object = {}) {
  const body = { name: "Nour Hassan", experienceYears: 8, sports: ["boxing"], ...values };
  return client.put("/me/coach-profile", { token, body });
}

function uploadPhoto({ token }: { token: string }, rawBody = JPEG_BYTES) {
  const headers = { "Content-Type": "image/jpeg" };
  return client.put("/me/coach-profile/photo", { token, rawBody, headers });
}

describe("GET /me/coach-profile", () => {
  it("answers 404 before the user has a profile", async () => {
    const { token } = await createUser();

    const response = await client.get("/me/coach-profile", { token });

    expect(response.status).toBe(404);
  });

  it("lists each gym with its status, class count and claimed coach", async () => {
    const activeGym = await createGym();
    const coach = await createCoachWithToken({ gymId: activeGym.id });
    await createClassSession({ gymId: activeGym.id, coachId: coach.id });
    clock.advanceTime({ hours: 1 });
    const { id: gymId } = await createGym();
    const { id: claimedCoachId } = await createCoach({ gymId, name: "Captain Nour" });
    await createClassSession({ gymId, coachId: claimedCoachId });
    await linkCoach({ gymId, coachId: coach.id, status: "invited", claimedCoachId });

    const profile = await getCoachProfile(coach);

    expect(profile.gyms).toMatchObject([
      { id: activeGym.id, status: "active", classCount: 1, claimedCoach: null, isPublic: true },
      {
        id: gymId,
        status: "invited",
        classCount: 0,
        claimedCoach: { name: "Captain Nour", classCount: 1 },
      },
    ]);
  });

  it.each(NON_PUBLIC_GYMS)("marks a %s gym as not public", async (_state, values) => {
    const gym = await createGym(values);
    const coach = await createCoachWithToken({ gymId: gym.id });

    const profile = await getCoachProfile(coach);

    expect(profile.gyms).toMatchObject([{ id: gym.id, isPublic: false }]);
  });
});

describe("PUT /me/coach-profile", () => {
  it("creates a profile that search finds", async () => {
    const { body: profile } = await saveProfile(await createUser(), { name: "أحمد سمير" });

    const response = await client.get("/coaches", { query: { query: "احمد" } });

    expect(response.body.items).toMatchObject([{ id: profile.id }]);
  });

  it("keeps the id, the photo and the gyms when the profile is saved again", async () => {
    const gym = await createGym();
    const coach = await createCoachWithToken({ gymId: gym.id });
    const { photo } = (await uploadPhoto(coach)).body;

    const response = await saveProfile(coach, { bio: "National champion." });

    expect(response.body).toMatchObject({
      id: coach.id,
      bio: "National champion.",
      photo,
      gyms: [{ id: gym.id }],
    });
  });

  it("creates one profile from 10 concurrent requests", async () => {
    const user = await createUser();

    const responses = await runConcurrently(10, () => saveProfile(user));

    const { id } = await getCoachProfile(user);
    expect(responses.map(({ body }) => body.id)).toEqual(Array(10).fill(id));
  });

  it.each([
    ["name", "  Nour Hassan\u200f ", "Nour Hassan"],
    ["experienceYears", "١٢", 12],
    ["experienceYears", 0, 0],
    ["experienceYears", 60, 60],
    ["whatsapp", "٠١٠ ٠١٢٣ ٤٥٦٧", "+201001234567"],
    ["whatsapp", null, null],
    ["sports", ["mma", "boxing", "mma"], ["boxing", "mma"]],
  ])("stores %s %j as %j", async (field, value, expectedValue) => {
    const response = await saveProfile(await createUser(), { [field]: value });

    expect(response.body[field]).toEqual(expectedValue);
  });

  it.each([
    ["name", "too_short", " N "],
    ["name", "too_long", "n".repeat(81)],
    ["name", "invalid", "Nour\u0000"],
    ["bio", "too_long", "b".repeat(1501)],
    ["experienceYears", "too_small", -1],
    ["experienceYears", "too_large", 61],
    ["experienceYears", "invalid", 2.5],
    ["sports", "too_short", []],
    ["whatsapp", "whatsapp_invalid", "0223456789"],
  ])("rejects %s as %s", async (field, code, value) => {
    const response = await saveProfile(await createUser(), { [field]: value });

    expect(response.body.fieldErrors).toMatchObject([{ field, code }]);
  });
});

describe("PUT /me/coach-profile/photo", () => {
  it("shows the photo on the public page", async () => {
    const coach = await createCoachWithToken();

    const { body: profile } = await uploadPhoto(coach);

    const response = await client.get(`/coaches/${coach.id}`);
    expect(response.body.photo.url).toBe(profile.photo.url);
  });

  it("keeps only the files of the last photo after 5 concurrent uploads", async () => {
    const coach = await createCoachWithToken();

    await runConcurrently(5, () => uploadPhoto(coach));

    const { photo } = await getCoachProfile(coach);
    expect([...photoStorage.files.keys()]).toEqual(Object.values(getPhotoKeys(photo.id)));
  });

  it("keeps the current photo when the upload is not an image", async () => {
    const coach = await createCoachWithToken();
    const { photo } = (await uploadPhoto(coach)).body;

    const response = await uploadPhoto(coach, Buffer.from("not an image"));

    expect(response.status).toBe(422);
    expect(await getCoachProfile(coach)).toMatchObject({ photo });
    expect(photoStorage.files.size).toBe(2);
  });

  it("stores no file for a user without a profile", async () => {
    const response = await uploadPhoto(await createUser());

    expect(response.status).toBe(404);
    expect(photoStorage.files.size).toBe(0);
  });

  it("rejects a photo of 10 MB and 1 byte", async () => {
    const coach = await createCoachWithToken();

    const response = await uploadPhoto(coach, Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(response.body.code).toBe("photo_too_large");
  });
});

describe("DELETE /me/coach-profile/photo", () => {
  it("removes the photo and its files", async () => {
    const coach = await createCoachWithToken();
    await uploadPhoto(coach);

    const response = await client.delete("/me/coach-profile/photo", { token: coach.token });

    expect(response.body.photo).toBeNull();
    expect(photoStorage.files.size).toBe(0);
  });
});
