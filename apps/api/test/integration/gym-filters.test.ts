import { describe, expect, it } from "vitest";
import type { RequestOptions } from "../support/http-client.js";
import { getIds } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock, createClassSession, createClosure, createGym } = await setUpTestApp();

const [MONDAY, TUESDAY] = [2, 3];

async function listGyms(query: RequestOptions["query"]) {
  return (await client.get("/gyms", { query })).body.items;
}

describe("gym filters", () => {
  it("lists only the boxing gym in Giza for boxing and Giza", async () => {
    const gym = await createGym({ sports: ["boxing"], governorate: "giza" });
    await createGym({ sports: ["mma"], governorate: "giza" });
    await createGym({ sports: ["boxing"], governorate: "cairo", district: "nasr-city" });

    expect(getIds(await listGyms({ sport: "boxing", governorate: "giza" }))).toEqual([gym.id]);
  });

  it("matches a gym without classes by either of two sports", async () => {
    await createGym({ sports: ["wrestling"] });

    expect(await listGyms({ sport: ["mma", "wrestling"] })).toHaveLength(1);
  });

  it("names the MMA class as matching when MMA is the only filter", async () => {
    const { id: gymId } = await createGym({ sports: ["boxing", "mma"] });
    await createClassSession({ gymId, sport: "boxing" });
    const mmaClass = await createClassSession({ gymId, sport: "mma" });

    expect(await listGyms({ sport: "mma" })).toMatchObject([
      { matchingClassSessionIds: [mmaClass.id] },
    ]);
  });

  it("treats isWomenOnly=false as no filter", async () => {
    await createGym();

    expect(await listGyms({ isWomenOnly: false })).toHaveLength(1);
  });
});

describe("class filters", () => {
  it("does not match boxing on Tuesday to boxing on Monday and MMA on Tuesday", async () => {
    const { id: gymId } = await createGym({ sports: ["boxing", "mma"] });
    await createClassSession({ gymId, sport: "boxing", dayOfWeek: MONDAY });
    await createClassSession({ gymId, sport: "mma", dayOfWeek: TUESDAY });

    expect(await listGyms({ sport: "boxing", dayOfWeek: TUESDAY })).toEqual([]);
  });

  it.each([
    [{ rangeStartMin: 1140 }, 0],
    [{ rangeStartMin: 1139 }, 1],
    [{ rangeEndMin: 1080 }, 0],
    [{ rangeEndMin: 1081 }, 1],
    [{ rangeStartMin: 1100, rangeEndMin: 1110 }, 1],
  ])("matches %o to a class from 1080 to 1140 %i times", async (query, expectedCount) => {
    const gym = await createGym();
    await createClassSession({ gymId: gym.id, startMin: 1080, endMin: 1140 });

    expect(await listGyms(query)).toHaveLength(expectedCount);
  });

  it.each([
    ["beginner", "beginner", 1],
    ["beginner", "all", 1],
    ["beginner", "advanced", 0],
    ["all", "beginner", 0],
  ] as const)(
    "matches level=%s to a class of level %s %i times",
    async (level, classLevel, expectedCount) => {
      const gym = await createGym();
      await createClassSession({ gymId: gym.id, level: classLevel });

      expect(await listGyms({ level })).toHaveLength(expectedCount);
    },
  );

  it("orders matchingClassSessionIds from today, Monday, to Sunday", async () => {
    const { id: gymId } = await createGym();
    const sunday = await createClassSession({ gymId, dayOfWeek: 1, isForKids: true });
    const monday = await createClassSession({ gymId, dayOfWeek: MONDAY, isForKids: true });
    await createClassSession({ gymId, dayOfWeek: TUESDAY });

    expect(await listGyms({ isForKids: true })).toMatchObject([
      { matchingClassSessionIds: [monday.id, sunday.id] },
    ]);
  });
});

describe("the timetable in effect", () => {
  /** Ramadan is from 8 February to 8 March, and the gym is closed from 20 to 22 March. */
  async function createGymWithBothTimetables(dayOfWeek: number) {
    const { id: gymId } = await createGym({
      ramadanStartDate: "2027-02-08",
      ramadanEndDate: "2027-03-08",
    });
    await createClosure({ gymId, startDate: "2027-03-20", endDate: "2027-03-22" });
    const regular = await createClassSession({ gymId, dayOfWeek });
    const ramadan = await createClassSession({ gymId, dayOfWeek, timetableKind: "ramadan" });
    return { regular: [regular.id], ramadan: [ramadan.id], none: [] };
  }

  async function listMatchingIds(dayOfWeek: number) {
    const [gym] = await listGyms({ dayOfWeek });
    return gym?.matchingClassSessionIds ?? [];
  }

  describe.each([
    ["the day before Ramadan", "2027-02-07", 1, "regular"],
    ["the first day of Ramadan", "2027-02-08", 2, "ramadan"],
    ["the last day of Ramadan", "2027-03-08", 2, "ramadan"],
    ["the day after Ramadan", "2027-03-09", 3, "regular"],
    ["the day before a closure", "2027-03-19", 6, "regular"],
    ["the first day of a closure", "2027-03-20", 0, "none"],
    ["the last day of a closure", "2027-03-22", 2, "none"],
    ["the day after a closure", "2027-03-23", 3, "regular"],
  ] as const)("on %s", (_title, date, dayOfWeek, expectedTimetable) => {
    it(`is ${expectedTimetable} in the gym list`, async () => {
      const classSessionIds = await createGymWithBothTimetables(dayOfWeek);
      clock.setTime(`${date}T00:30:00+02:00`);

      expect(await listMatchingIds(dayOfWeek)).toEqual(classSessionIds[expectedTimetable]);
    });

    it(`is ${expectedTimetable} in Now`, async () => {
      const classSessionIds = await createGymWithBothTimetables(dayOfWeek);

      const { body } = await client.get("/class-sessions", { query: { date } });

      expect(getIds(body.items)).toEqual(classSessionIds[expectedTimetable]);
    });
  });

  it("is the Ramadan one for Monday when asked on the Tuesday before Ramadan", async () => {
    const classSessionIds = await createGymWithBothTimetables(MONDAY);
    clock.setTime("2027-02-02T10:00:00Z");

    expect(await listMatchingIds(MONDAY)).toEqual(classSessionIds.ramadan);
  });
});
