import { describe, expect, it } from "vitest";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const {
  client,
  clock,
  createUser,
  createGym,
  createCoach,
  createVisit,
  createReview,
  createCoachRating,
} = await setUpTestApp();

async function setUpMember(gymValues: Parameters<typeof createGym>[0] = {}) {
  const { id: userId, token } = await createUser();
  const { id: gymId } = await createGym(gymValues);
  const getItems = async (path: string) => (await client.get(path, { token })).body.items;
  return { userId, gymId, token, getItems };
}

describe("GET /me/visits", () => {
  it("lists only the caller's unused visits, soonest deadline first", async () => {
    const { userId, gymId, getItems } = await setUpMember();
    await createVisit({ userId, gymId });
    await createVisit({ userId, gymId, verifiedAt: new Date("2027-01-10T09:00:00Z") });
    await createVisit({ userId: (await createUser()).id, gymId });

    expect(await getItems("/me/visits")).toMatchObject([
      { gym: { id: gymId }, reviewDeadline: "2027-01-12T09:00:00.000Z" },
      { gym: { id: gymId }, reviewDeadline: "2027-01-13T10:00:00.000Z" },
    ]);
  });

  it.each([
    [1, { hours: 48 }],
    [0, { hours: 48, seconds: 1 }],
  ])("lists %d visits after %j", async (visitCount, duration) => {
    const { userId, gymId, getItems } = await setUpMember();
    await createVisit({ userId, gymId });
    clock.advanceTime(duration);

    expect(await getItems("/me/visits")).toHaveLength(visitCount);
  });

  it("omits a used visit and one that the 30-day limit blocks", async () => {
    const { userId, gymId, getItems } = await setUpMember();
    await createReview({ userId, gymId });
    clock.advanceTime({ days: 1 });
    await createVisit({ userId, gymId });

    expect(await getItems("/me/visits")).toEqual([]);
  });

  it("lists a visit from day 29 once the 30-day limit has ended", async () => {
    const { userId, gymId, getItems } = await setUpMember();
    await createReview({ userId, gymId });
    clock.advanceTime({ days: 29 });
    const { id } = await createVisit({ userId, gymId });
    clock.advanceTime({ days: 1 });

    expect(await getItems("/me/visits")).toMatchObject([{ id }]);
  });

  it("omits a visit at a gym where the caller coaches", async () => {
    const { userId, gymId, getItems } = await setUpMember();
    await createVisit({ userId, gymId });
    await createCoach({ userId, gymId });

    expect(await getItems("/me/visits")).toEqual([]);
  });

  it.each(NON_PUBLIC_GYMS)("omits a visit at a %s gym", async (_status, gymValues) => {
    const { userId, gymId, getItems } = await setUpMember(gymValues);
    await createVisit({ userId, gymId });

    expect(await getItems("/me/visits")).toEqual([]);
  });
});

describe("GET /me/reviews", () => {
  it("lists only the caller's review, with its gym, coach ratings and edit deadline", async () => {
    const { userId, gymId, getItems } = await setUpMember();
    const review = await createReview({ userId, gymId, reply: "Welcome back" });
    const coach = await createCoach({ gymId, name: "Nour" });
    await createCoachRating({ reviewId: review.id, coachId: coach.id, rating: 3 });
    await createReview({ gymId });

    expect(await getItems("/me/reviews")).toMatchObject([
      {
        id: review.id,
        gym: { id: gymId },
        reply: "Welcome back",
        coachRatings: [{ coach: { name: "Nour" }, rating: 3 }],
        editDeadline: "2027-02-10T10:00:00.000Z",
      },
    ]);
  });

  it("pages 3 reviews by 2, newest first", async () => {
    const { userId, token } = await setUpMember();
    for (const rating of [1, 2, 3])
      await createReview({ userId, gymId: (await createGym()).id, rating });

    const firstPage = (await client.get("/me/reviews", { token, query: { limit: 2 } })).body;
    const query = { limit: 2, cursor: firstPage.nextCursor };
    const secondPage = (await client.get("/me/reviews", { token, query })).body;

    expect(firstPage.items).toMatchObject([{ rating: 3 }, { rating: 2 }]);
    expect(secondPage).toMatchObject({ items: [{ rating: 1 }], nextCursor: null });
  });

  it.each(NON_PUBLIC_GYMS)(
    "keeps a review of a %s gym, without the gym and its coaches added by name",
    async (_status, gymValues) => {
      const { userId, gymId, getItems } = await setUpMember(gymValues);
      const review = await createReview({ userId, gymId });
      await createCoachRating({ reviewId: review.id, coachId: (await createCoach({ gymId })).id });

      expect(await getItems("/me/reviews")).toMatchObject([
        { id: review.id, gym: null, coachRatings: [] },
      ]);
    },
  );
});
