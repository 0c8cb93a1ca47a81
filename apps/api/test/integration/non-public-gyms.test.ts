import { describe, expect, it } from "vitest";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client } = testApp;

async function createGymWithContent(values: Parameters<typeof testApp.createGym>[0]) {
  const { id: gymId } = await testApp.createGym({ ...values, name: "Marker Gym" });
  const coach = await testApp.createCoach({ name: "Mona Adel" });
  await testApp.linkCoach({ gymId, coachId: coach.id });
  const namedCoach = await testApp.createCoach({ gymId, name: "Marker Coach" });
  await testApp.createClassSession({ gymId, coachId: coach.id });
  const review = await testApp.createReview({ gymId });
  await testApp.createCoachRating({ reviewId: review.id, coachId: coach.id });
  return { gymId, coachId: coach.id, namedCoachId: namedCoach.id };
}

async function getPath(pathTemplate: string, ids: Record<string, string>) {
  const response = await client.get(pathTemplate.replace(/:(\w+)/, (_, name) => String(ids[name])));
  return {
    status: response.status,
    mentionsGym: new RegExp(`${ids.gymId}|Marker`).test(response.text),
  };
}

const LIST_PATHS = [
  "/gyms",
  "/gyms?dayOfWeek=2",
  "/gyms?query=marker",
  "/gyms?query=mona",
  "/gym-markers",
  "/class-sessions?date=2027-01-11",
  "/coaches?query=marker",
  "/coaches?query=mona",
  "/coaches/:coachId",
  "/coaches/:coachId/reviews",
];

describe("a published gym", () => {
  it.each(LIST_PATHS)("appears in %s", async (path) => {
    const ids = await createGymWithContent({ status: "published" });

    expect(await getPath(path, ids)).toEqual({ status: 200, mentionsGym: true });
  });
});

describe.each(NON_PUBLIC_GYMS)("a %s gym", (_state, values) => {
  it.each(LIST_PATHS)("is absent from %s", async (path) => {
    const ids = await createGymWithContent(values);

    expect(await getPath(path, ids)).toEqual({ status: 200, mentionsGym: false });
  });

  it.each([
    "/gyms/:gymId",
    "/gyms/:gymId/reviews",
    "/coaches/:namedCoachId",
    "/coaches/:namedCoachId/reviews",
  ])("answers 404 at %s", async (path) => {
    const ids = await createGymWithContent(values);

    expect(await getPath(path, ids)).toEqual({ status: 404, mentionsGym: false });
  });

  it.each(["/gyms", "/gyms?dayOfWeek=2", "/gyms?query=mona"])(
    "is not in the totalCount of %s",
    async (path) => {
      await createGymWithContent(values);

      expect((await client.get(path)).body.totalCount).toBe(0);
    },
  );
});
