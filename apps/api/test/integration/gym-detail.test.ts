import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { buildPhoto } from "../../src/domain/photo-keys.js";
import { gymPageSchema, gymSchema } from "../../src/schemas/gym.schema.js";
import { getIds } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client, config, createClassSession, createClosure, createCoach, createGym } = testApp;
const { createGymPhoto, createReview, linkCoach } = testApp;

async function createCompleteGym() {
  const gym = await createGym({
    name: 'نادي "النيل" \\ Nile',
    description: "Line one\nLine two",
    ramadanStartDate: "2027-02-08",
    ramadanEndDate: "2027-03-08",
  });
  const gymId = gym.id;
  const coach = await createCoach({ gymId, photoId: randomUUID() });
  await createCoach({ gymId });
  await createGymPhoto({ gymId });
  await createClassSession({ gymId, coachId: coach.id, priceEgp: 150 });
  await createClassSession({ gymId, timetableKind: "ramadan" });
  await createClosure({ gymId, startDate: "2027-03-09", endDate: "2027-03-11", note: "Eid" });
  await createReview({ gymId });
  return gym;
}

describe("JSON that PostgreSQL builds", () => {
  it("has exactly the fields of the Gym schema", async () => {
    const gym = await createCompleteGym();

    const { body } = await client.get(`/gyms/${gym.id}`);

    expect(gymSchema.parse(body)).toEqual(body);
  });

  it.each([{}, { dayOfWeek: 2 }, { lat: 30, lng: 31 }, { query: "nile" }])(
    "has exactly the fields of the GymPage schema for %o",
    async (query) => {
      await createCompleteGym();

      const { body } = await client.get("/gyms", { query });

      expect(body.items).toHaveLength(1);
      expect(gymPageSchema.parse(body)).toEqual(body);
    },
  );

  it.each(['Pads", "sport": "mma', "Back\\slash \\u0000", "Line\nbreak\t{}", "ملاكمة 🥊"])(
    "keeps the class title %j as text",
    async (title) => {
      const gym = await createGym();
      await createClassSession({ gymId: gym.id, title, sport: "boxing" });

      const { body } = await client.get(`/gyms/${gym.id}`);

      expect(body.classSessions).toMatchObject([{ title, sport: "boxing" }]);
    },
  );

  it("gives a list item the whole gym", async () => {
    const gym = await createCompleteGym();

    const list = await client.get("/gyms");
    const detail = await client.get(`/gyms/${gym.id}`);

    expect(list.body.items).toEqual([
      { ...detail.body, matchingClassSessionIds: [], distanceM: null },
    ]);
  });
});

describe("GET /gyms/:id", () => {
  it("returns the stored text, dates and rating", async () => {
    const gym = await createCompleteGym();

    const { body } = await client.get(`/gyms/${gym.id}`);

    expect(body).toMatchObject({
      name: gym.name,
      description: gym.description,
      ratingAvg: 4,
      ratingDistribution: [0, 0, 0, 1, 0],
      ramadanStartDate: "2027-02-08",
      timetableConfirmedAt: "2027-01-11T10:00:00.000Z",
    });
  });

  it("lists photos by sortIndex with absolute URLs", async () => {
    const { id: gymId } = await createGym();
    const second = await createGymPhoto({ gymId, sortIndex: 1 });
    const first = await createGymPhoto({ gymId, sortIndex: 0 });

    const { body } = await client.get(`/gyms/${gymId}`);

    expect(body.photos).toEqual(
      [first, second].map(({ id }) => buildPhoto(config.publicBaseUrl, id)),
    );
  });

  it("lists the classes of both timetables by day and start time", async () => {
    const { id: gymId } = await createGym();
    const third = await createClassSession({ gymId, dayOfWeek: 3, startMin: 480 });
    const second = await createClassSession({ gymId, dayOfWeek: 0, timetableKind: "ramadan" });
    const first = await createClassSession({ gymId, dayOfWeek: 0, startMin: 600 });

    const { body } = await client.get(`/gyms/${gymId}`);

    expect(getIds(body.classSessions)).toEqual(getIds([first, second, third]));
  });

  it("lists classes with one start time by level, then title", async () => {
    const { id: gymId } = await createGym();
    const fourth = await createClassSession({ gymId, level: "advanced", title: "A" });
    const third = await createClassSession({ gymId, level: "intermediate", title: "A" });
    const second = await createClassSession({ gymId, level: "beginner", title: "C" });
    const first = await createClassSession({ gymId, level: "beginner", title: "B" });

    const { body } = await client.get(`/gyms/${gymId}`);

    expect(getIds(body.classSessions)).toEqual(getIds([first, second, third, fourth]));
  });

  it("leaves out a coach whose invitation is not accepted", async () => {
    const gym = await createGym();
    const coach = await createCoach();
    await linkCoach({ gymId: gym.id, coachId: coach.id, status: "invited" });

    const { body } = await client.get(`/gyms/${gym.id}`);

    expect(body.coaches).toEqual([]);
  });

  it("keeps a closure that ends today and drops one that ended yesterday", async () => {
    const { id: gymId } = await createGym();
    await createClosure({ gymId, startDate: "2027-01-09", endDate: "2027-01-10" });
    const current = await createClosure({ gymId, startDate: "2027-01-11", endDate: "2027-01-11" });

    const { body } = await client.get(`/gyms/${gymId}`);

    expect(getIds(body.closures)).toEqual([current.id]);
  });

  it("answers 404 for an unknown id", async () => {
    const response = await client.get(`/gyms/${randomUUID()}`);

    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  it.each(["12", "%00", "%E0%A4%A"])("answers 422 for the malformed id %s", async (id) => {
    const response = await client.get(`/gyms/${id}`);

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toEqual([{ field: "id", code: "invalid" }]);
  });
});
