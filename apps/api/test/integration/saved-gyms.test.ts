import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { gyms } from "../../src/db/schema/gyms.js";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock, database, createUser, createGym, createClassSession } = await setUpTestApp();

async function createSavedGym(token: string) {
  const gym = await createGym();
  await client.put(`/me/saved-gyms/${gym.id}`, { token });
  return gym;
}

async function getSavedGyms(token: string, query = {}) {
  return (await client.get("/me/saved-gyms", { token, query })).body;
}

async function getSavedGymIds(token: string) {
  return (await client.get("/me/saved-gym-ids", { token })).body.gymIds;
}

describe("PUT /me/saved-gyms/:gymId", () => {
  it("saves a gym once for 5 concurrent requests", async () => {
    const { token } = await createUser();
    const gym = await createGym();

    const responses = await runConcurrently(5, () =>
      client.put(`/me/saved-gyms/${gym.id}`, { token }),
    );

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204]);
    expect(await getSavedGymIds(token)).toEqual([gym.id]);
  });

  it.each(NON_PUBLIC_GYMS)("answers 404 for a %s gym", async (_state, values) => {
    const { token } = await createUser();
    const gym = await createGym(values);

    expect((await client.put(`/me/saved-gyms/${gym.id}`, { token })).status).toBe(404);
  });
});

describe("DELETE /me/saved-gyms/:gymId", () => {
  it("removes only the given gym", async () => {
    const { token } = await createUser();
    const removedGym = await createSavedGym(token);
    const keptGym = await createSavedGym(token);

    await client.delete(`/me/saved-gyms/${removedGym.id}`, { token });

    expect(await getSavedGymIds(token)).toEqual([keptGym.id]);
  });

  it("keeps the gym saved for another user", async () => {
    const { token } = await createUser();
    const gym = await createSavedGym(token);

    await client.delete(`/me/saved-gyms/${gym.id}`, { token: (await createUser()).token });

    expect(await getSavedGymIds(token)).toEqual([gym.id]);
  });
});

describe("GET /me/saved-gyms", () => {
  it("returns the same gym as GET /gyms/:id", async () => {
    const { token } = await createUser();
    const gym = await createSavedGym(token);
    await createClassSession({ gymId: gym.id });

    const { items } = await getSavedGyms(token);

    expect(items).toEqual([(await client.get(`/gyms/${gym.id}`)).body]);
  });

  it("lists the most recently saved gym first", async () => {
    const { token } = await createUser();
    const firstGym = await createSavedGym(token);
    clock.advanceTime({ seconds: 1 });
    const secondGym = await createSavedGym(token);

    const { items } = await getSavedGyms(token);

    expect(items).toMatchObject([{ id: secondGym.id }, { id: firstGym.id }]);
  });

  it("pages 3 gyms saved at one instant without a gap or repeat", async () => {
    const { token } = await createUser();
    const savedGyms = await Promise.all([token, token, token].map(createSavedGym));

    const firstPage = await getSavedGyms(token, { limit: 2 });
    const lastPage = await getSavedGyms(token, { limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(savedGyms.map(({ id }) => id).sort());
  });

  it("omits another user's saved gyms", async () => {
    const { token } = await createUser();
    await createSavedGym((await createUser()).token);

    expect((await getSavedGyms(token)).items).toEqual([]);
    expect(await getSavedGymIds(token)).toEqual([]);
  });

  it.each(NON_PUBLIC_GYMS)("omits a saved gym that is now %s", async (_state, values) => {
    const { token } = await createUser();
    const gym = await createSavedGym(token);

    await database.update(gyms).set(values).where(eq(gyms.id, gym.id));

    expect((await getSavedGyms(token)).items).toEqual([]);
    expect(await getSavedGymIds(token)).toEqual([]);
  });
});
