import { describe, expect, it } from "vitest";
import { events } from "../../src/db/schema/events.js";
import { blocks } from "../../src/db/schema/moderation.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock, database, createUser, createGym, createReview } = await setUpTestApp();

const NO_EVENTS = { view: 0, whatsapp: 0, directions: 0, visit: 0 };

async function setUpOwner() {
  const owner = await createUser();
  const { id: gymId } = await createGym({ ownerId: owner.id });
  const getStatistics = (dayCount?: number, token = owner.token) =>
    client.get(`/gyms/${gymId}/statistics`, { token, query: { dayCount } });
  return { owner, gymId, getStatistics };
}

describe("GET /gyms/:id/statistics", () => {
  it.each([
    [7, "2027-01-05"],
    [30, "2026-12-13"],
    [90, "2026-10-14"],
  ])("zero-fills %d dates from %s to today", async (dayCount, firstDay) => {
    const { getStatistics } = await setUpOwner();

    const { dailyEventCounts } = (await getStatistics(dayCount)).body;

    expect(dailyEventCounts).toHaveLength(dayCount);
    expect(dailyEventCounts.at(0)).toEqual({ day: firstDay, ...NO_EVENTS });
    expect(dailyEventCounts.at(-1)).toEqual({ day: "2027-01-11", ...NO_EVENTS });
  });

  it("counts each kind separately, for this gym only", async () => {
    const { gymId, getStatistics } = await setUpOwner();
    const day = "2027-01-10";
    await database.insert(events).values([
      { gymId, day, kind: "view", count: 40 },
      { gymId, day, kind: "whatsapp", count: 3 },
      { gymId, day, kind: "directions", count: 2 },
      { gymId, day, kind: "visit", count: 1 },
      { gymId: (await createGym()).id, day, kind: "view", count: 500 },
    ]);

    const { body } = await getStatistics();

    const expectedCounts = { view: 40, whatsapp: 3, directions: 2, visit: 1 };
    expect(body.eventCounts).toEqual(expectedCounts);
    expect(body.dailyEventCounts).toContainEqual({ day, ...expectedCounts });
  });

  it("compares 5 to 11 January with 29 December to 4 January", async () => {
    const { gymId, getStatistics } = await setUpOwner();
    await database.insert(events).values([
      { gymId, kind: "view", day: "2027-01-11", count: 1 },
      { gymId, kind: "view", day: "2027-01-05", count: 2 },
      { gymId, kind: "view", day: "2027-01-04", count: 10 },
      { gymId, kind: "view", day: "2026-12-29", count: 20 },
      { gymId, kind: "view", day: "2026-12-28", count: 100 },
    ]);

    const { body } = await getStatistics(7);

    expect(body).toMatchObject({ eventCounts: { view: 3 }, previousEventCounts: { view: 30 } });
  });

  it("ends on the next date from midnight in Cairo", async () => {
    const { getStatistics } = await setUpOwner();
    clock.setTime("2027-01-11T22:00:00Z");

    expect((await getStatistics()).body.dailyEventCounts.at(-1).day).toBe("2027-01-12");
  });

  it("counts this gym's reviews without a reply, of any age", async () => {
    const { gymId, getStatistics } = await setUpOwner();
    await createReview({ gymId, createdAt: new Date("2026-03-01T10:00:00Z") });
    await createReview({ gymId });
    await createReview({ gymId, reply: "Thank you" });
    await createReview({ gymId: (await createGym()).id });

    expect((await getStatistics()).body.unansweredReviewCount).toBe(2);
  });

  it("does not count the review of a user whom the owner blocked", async () => {
    const { owner, gymId, getStatistics } = await setUpOwner();
    const { userId } = await createReview({ gymId });
    await database
      .insert(blocks)
      .values({ blockerId: owner.id, blockedUserId: userId, createdAt: clock.getCurrentTime() });

    expect((await getStatistics()).body.unansweredReviewCount).toBe(0);
  });

  it.each([0, 8, 91])("rejects dayCount %d", async (dayCount) => {
    const { getStatistics } = await setUpOwner();

    expect(await getStatistics(dayCount)).toMatchObject({
      status: 422,
      body: { fieldErrors: [{ field: "dayCount" }] },
    });
  });

  it("answers 403 to a user who does not own the gym", async () => {
    const { getStatistics } = await setUpOwner();

    expect((await getStatistics(7, (await createUser()).token)).status).toBe(403);
  });
});
