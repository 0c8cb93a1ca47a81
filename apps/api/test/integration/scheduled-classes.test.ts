import { describe, expect, it } from "vitest";
import { scheduledClassPageSchema } from "../../src/schemas/scheduled-class.schema.js";
import type { RequestOptions } from "../support/http-client.js";
import { getAllItems, getIds } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, createClassSession, createCoach, createGym, createGymPhoto } = await setUpTestApp();

const MONDAY_DATE = "2027-01-11";

function listClasses(query: RequestOptions["query"]) {
  return getAllItems(client, "/class-sessions", { query: { date: MONDAY_DATE, ...query } });
}

describe("GET /class-sessions", () => {
  it("returns a class with its date, coach name and gym cover in the declared shape", async () => {
    const { id: gymId } = await createGym();
    await createGymPhoto({ gymId, sortIndex: 1 });
    const cover = await createGymPhoto({ gymId, sortIndex: 0 });
    const coach = await createCoach({ gymId, name: "Mona Adel" });
    await createClassSession({ gymId, coachId: coach.id });

    const { body } = await client.get("/class-sessions", { query: { date: MONDAY_DATE } });

    expect(scheduledClassPageSchema.parse(body)).toEqual(body);
    expect(body.items).toMatchObject([
      { date: MONDAY_DATE, coachName: "Mona Adel", gym: { id: gymId, photo: { id: cover.id } } },
    ]);
  });

  it.each([
    ["17:59", 0, 1079],
    ["18:00", 1, 1080],
    ["19:29", 1, 1169],
    ["19:30", 0, 1170],
  ])(
    "lists a class from 18:00 to 19:30 in the minute %s %i times",
    async (_time, expectedCount, minute) => {
      const gym = await createGym();
      await createClassSession({ gymId: gym.id, startMin: 1080, endMin: 1170 });

      const items = await listClasses({ windowStartMin: minute, windowEndMin: minute + 1 });

      expect(items).toHaveLength(expectedCount);
    },
  );

  it.each([
    ["startMin", ["Long", "Short"]],
    ["endMin", ["Short", "Long"]],
  ])("orders by %s", async (orderBy, expectedTitles) => {
    const { id: gymId } = await createGym();
    await createClassSession({ gymId, title: "Long", startMin: 600, endMin: 780 });
    await createClassSession({ gymId, title: "Short", startMin: 660, endMin: 720 });

    const items = await listClasses({ orderBy });

    expect(items.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it.each(["startMin", "endMin"])(
    "pages by %s through a window from 23:00 to 02:00",
    async (orderBy) => {
      const { id: gymId } = await createGym();
      const expectedIds = [];
      for (const times of [
        { dayOfWeek: 2, startMin: 1380, endMin: 1440 },
        { dayOfWeek: 3, startMin: 0, endMin: 60 },
      ]) {
        const ties = await Promise.all(
          [1, 2, 3].map(() => createClassSession({ gymId, ...times })),
        );
        expectedIds.push(...getIds(ties).sort());
      }
      await createClassSession({ gymId, dayOfWeek: 3, startMin: 120, endMin: 180 });

      const items = await listClasses({
        windowStartMin: 1380,
        windowEndMin: 1560,
        orderBy,
        limit: 2,
      });

      expect(getIds(items)).toEqual(expectedIds);
    },
  );

  it("leaves out a class that started a minute before the window with startsInWindow", async () => {
    const { id: gymId } = await createGym();
    await createClassSession({ gymId, startMin: 1379, endMin: 1440 });
    const first = await createClassSession({ gymId, startMin: 1380, endMin: 1440 });
    const second = await createClassSession({ gymId, dayOfWeek: 3, startMin: 0, endMin: 60 });

    const items = await listClasses({
      windowStartMin: 1380,
      windowEndMin: 1500,
      startsInWindow: true,
    });

    expect(getIds(items)).toEqual([first.id, second.id]);
  });

  it("switches to the Ramadan timetable at midnight inside one window", async () => {
    const { id: gymId } = await createGym({
      ramadanStartDate: "2027-01-12",
      ramadanEndDate: "2027-02-10",
    });
    for (const timetableKind of ["regular", "ramadan"] as const) {
      await createClassSession({ gymId, timetableKind, dayOfWeek: 2 });
      await createClassSession({ gymId, timetableKind, dayOfWeek: 3 });
    }

    expect(await listClasses({ windowEndMin: 2880 })).toMatchObject([
      { date: "2027-01-11", timetableKind: "regular" },
      { date: "2027-01-12", timetableKind: "ramadan" },
    ]);
  });

  it("filters by the class's own sport, not the gym's", async () => {
    const gym = await createGym({ sports: ["boxing", "mma"] });
    await createClassSession({ gymId: gym.id, sport: "boxing" });

    expect(await listClasses({ sport: "mma" })).toEqual([]);
  });

  it.each([
    ["date", {}],
    ["date", { date: "2027-02-30" }],
    ["date", { date: "0000-01-01" }],
    ["windowEndMin", { date: MONDAY_DATE, windowStartMin: 600, windowEndMin: 600 }],
    ["windowEndMin", { date: MONDAY_DATE, windowEndMin: 2881 }],
    ["orderBy", { date: MONDAY_DATE, orderBy: "title" }],
  ])("answers 422 naming %s for %o", async (field, query) => {
    const response = await client.get("/class-sessions", { query });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: [{ field }] } });
  });
});
