import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { blocks, reports } from "../../src/db/schema/moderation.js";
import { rateLimits } from "../../src/db/schema/rate-limits.js";
import { getPhotoKeys } from "../../src/domain/photo-keys.js";
import { dumpDatabase } from "../support/database-dump.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const {
  client,
  clock,
  database,
  photoStorage,
  createUser,
  createGym,
  createGymPhoto,
  createClassSession,
  createCoach,
  createReview,
  createCoachRating,
} = await setUpTestApp();

function deleteAccount({ token }: { token: string }, confirmation = "DELETE") {
  return client.delete("/me", { token, body: { confirmation } });
}

async function storePhotoFiles() {
  const photoId = randomUUID();
  for (const key of Object.values(getPhotoKeys(photoId))) {
    await photoStorage.putFile(key, Uint8Array.of(1));
  }
  return photoId;
}

describe("DELETE /me", () => {
  it.each(["", "yes"])("keeps the account when the confirmation is %j", async (confirmation) => {
    const user = await createUser();

    expect((await deleteAccount(user, confirmation)).status).toBe(422);
    expect((await client.get("/me", { token: user.token })).status).toBe(200);
  });

  it("leaves no row of a user who is a member, an owner and a coach", async () => {
    const user = await createUser({ displayName: "Mona Adel" });
    const { id: userId, email, token } = user;
    const createdAt = clock.getCurrentTime();
    const ownedGym = await createGym({ ownerId: userId });
    const otherGym = await createGym();
    const coach = await createCoach({ userId, gymId: otherGym.id });
    const otherReview = await createReview({ gymId: otherGym.id });
    await createCoachRating({ reviewId: otherReview.id, coachId: coach.id, reply: "Coach reply" });
    await createReview({ gymId: ownedGym.id, reply: "Owner reply" });
    await createReview({ gymId: otherGym.id, userId });
    await database
      .insert(blocks)
      .values({ blockerId: otherGym.ownerId, blockedUserId: userId, createdAt });
    await database.insert(reports).values({
      reporterId: userId,
      targetType: "gym",
      targetId: otherGym.id,
      reason: "spam",
      createdAt,
    });
    await client.put(`/me/saved-gyms/${otherGym.id}`, { token });
    await client.post("/auth/request-code", { body: { email, locale: "en" } });
    const userValues = [
      userId,
      email,
      "Mona Adel",
      ownedGym.id,
      coach.id,
      "Coach reply",
      "Owner reply",
    ];
    const dumpBefore = await dumpDatabase(database);

    await deleteAccount(user);

    const dumpAfter = await dumpDatabase(database);
    expect(userValues.filter((value) => dumpBefore.includes(value))).toEqual(userValues);
    expect(userValues.filter((value) => dumpAfter.includes(value))).toEqual([]);
  });

  it("deletes the account's rate limit counters", async () => {
    await deleteAccount(await createUser());

    expect(await database.select().from(rateLimits)).toEqual([]);
  });

  it("deletes the photo files of the user's gyms and coaches, and no others", async () => {
    const user = await createUser();
    const gym = await createGym({ ownerId: user.id });
    await createGymPhoto({ gymId: gym.id });
    await createCoach({ userId: user.id, photoId: await storePhotoFiles() });
    await createCoach({ gymId: gym.id, photoId: await storePhotoFiles() });
    const otherPhoto = await createGymPhoto({ gymId: (await createGym()).id });

    await deleteAccount(user);

    expect([...photoStorage.files.keys()]).toEqual(Object.values(getPhotoKeys(otherPhoto.id)));
  });

  it("recomputes a reviewed gym from ratings 1 and 5 to 5", async () => {
    const user = await createUser();
    const gym = await createGym();
    await createReview({ gymId: gym.id, userId: user.id, rating: 1 });
    await createReview({ gymId: gym.id, rating: 5 });

    await deleteAccount(user);

    const { body } = await client.get(`/gyms/${gym.id}`);
    expect(body).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  it.each(["reviewer", "owner"] as const)(
    "recomputes a coach's rating when the review's %s is deleted",
    async (role) => {
      const accounts = { reviewer: await createUser(), owner: await createUser() };
      const gym = await createGym({ ownerId: accounts.owner.id });
      const coach = await createCoach();
      const review = await createReview({ gymId: gym.id, userId: accounts.reviewer.id });
      await createCoachRating({ reviewId: review.id, coachId: coach.id });

      await deleteAccount(accounts[role]);

      const { body } = await client.get(`/coaches/${coach.id}`);
      expect(body).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
    },
  );

  it("keeps the classes that the user taught, without a coach", async () => {
    const user = await createUser();
    const gym = await createGym();
    const coach = await createCoach({ userId: user.id, gymId: gym.id });
    await createClassSession({ gymId: gym.id, coachId: coach.id });

    await deleteAccount(user);

    const { body } = await client.get(`/gyms/${gym.id}`);
    expect(body.classSessions).toMatchObject([{ coachId: null }]);
  });

  it("keeps a rating exact when 8 owners who reviewed each other are deleted concurrently", async () => {
    const owners = await runConcurrently(8, () => createUser());
    const ownedGyms = await Promise.all(owners.map(({ id }) => createGym({ ownerId: id })));
    const keptGym = await createGym();
    await createReview({ gymId: keptGym.id, rating: 2 });
    for (const { id: userId } of owners) {
      const otherGyms = [keptGym, ...ownedGyms].filter(({ ownerId }) => ownerId !== userId);
      await Promise.all(otherGyms.map(({ id }) => createReview({ gymId: id, userId })));
    }

    await Promise.all(owners.map((owner) => deleteAccount(owner)));

    const { body } = await client.get(`/gyms/${keptGym.id}`);
    expect(body).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });
});
