import { describe, expect, it } from "vitest";
import { events } from "../../src/db/schema/events.js";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock, database, createGym } = await setUpTestApp();

function postEvent(gymId: string, kind: string) {
  return client.post(`/gyms/${gymId}/events`, { body: { kind } });
}

describe("POST /gyms/:id/events", () => {
  it.each(["view", "whatsapp", "directions"])("counts a %s event without a token", async (kind) => {
    const gym = await createGym();

    const response = await postEvent(gym.id, kind);

    expect(response.status).toBe(204);
    expect(await database.select().from(events)).toEqual([
      { gymId: gym.id, day: "2027-01-11", kind, count: 1 },
    ]);
  });

  it("counts 20 concurrent events as 20", async () => {
    const gym = await createGym();

    await Promise.all(Array.from({ length: 20 }, () => postEvent(gym.id, "view")));

    expect(await database.select().from(events)).toMatchObject([{ count: 20 }]);
  });

  it("counts an event at 22:00 UTC in winter on the next Cairo date", async () => {
    const gym = await createGym();
    clock.setTime("2027-01-11T22:00:00Z");

    await postEvent(gym.id, "view");

    expect(await database.select().from(events)).toMatchObject([{ day: "2027-01-12" }]);
  });

  it("rejects the kind visit, which only the server records", async () => {
    const gym = await createGym();

    const response = await postEvent(gym.id, "visit");

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toEqual([{ field: "kind", code: "invalid" }]);
  });

  it.each(NON_PUBLIC_GYMS)("answers 404 for a %s gym", async (_state, values) => {
    const gym = await createGym(values);

    const response = await postEvent(gym.id, "view");

    expect(response.status).toBe(404);
  });
});
