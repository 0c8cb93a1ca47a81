import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addDaysToDate, getDayOfWeek } from "../../src/domain/cairo-time.js";
import { LEVELS } from "../../src/domain/enums.js";
import { getTimetableKindInEffect } from "../../src/domain/timetable.js";
import type { Gym, GymListItem } from "../../src/schemas/gym.schema.js";
import type { GymFilters } from "../../src/schemas/gym-filter.schema.js";
import { getAllItems, getIds } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock, createClassSession, createClosure, createGym } = await setUpTestApp();

const SEED = 20270208;
const AREAS = [
  { governorate: "giza", district: "dokki" },
  { governorate: "giza", district: "giza-other" },
  { governorate: "cairo", district: "nasr-city" },
];

// Few distinct values, so that equal boundaries and matches are frequent.
const dateArbitrary = fc.nat(20).map((dayCount) => addDaysToDate("2027-02-01", dayCount));
const dateRangeArbitrary = fc
  .tuple(dateArbitrary, fc.nat(8))
  .map(([startDate, dayCount]) => ({ startDate, endDate: addDaysToDate(startDate, dayCount) }));
const sportsArbitrary = fc.subarray(["boxing", "mma", "wrestling"] as const, { minLength: 1 });

const gymArbitrary = sportsArbitrary.chain((sports) =>
  fc.record({
    sports: fc.constant(sports),
    area: fc.constantFrom(...AREAS),
    ramadan: fc.option(dateRangeArbitrary),
    closures: fc.array(dateRangeArbitrary, { maxLength: 2 }),
    classSessions: fc.array(
      fc.record({
        sport: fc.constantFrom(...sports),
        level: fc.constantFrom(...LEVELS),
        dayOfWeek: fc.nat(6),
        startMin: fc.constantFrom(0, 1020, 1080, 1140, 1380),
        isWomenOnly: fc.boolean(),
        isForKids: fc.boolean(),
        timetableKind: fc.constantFrom("regular", "ramadan"),
      }),
      { maxLength: 16, size: "max" },
    ),
  }),
);

const filtersArbitrary = fc
  .record(
    {
      sport: sportsArbitrary,
      governorate: fc.constantFrom("giza", "cairo"),
      district: fc.constantFrom("dokki", undefined),
      dayOfWeek: fc.nat(6),
      rangeStartMin: fc.constantFrom(0, 60, 1080, 1110, 1140),
      rangeEndMin: fc.constantFrom(1080, 1110, 1140, 1380, 1440),
      level: fc.constantFrom(...LEVELS),
      isWomenOnly: fc.boolean(),
      isForKids: fc.boolean(),
    },
    { requiredKeys: [] },
  )
  .chain((filters) => fc.subarray(Object.entries(filters)))
  .map((entries): GymFilters => Object.fromEntries(entries))
  .filter(({ rangeStartMin = 0, rangeEndMin = 1440 }) => rangeStartMin < rangeEndMin);

async function createRandomGyms(): Promise<Gym[]> {
  for (const gym of fc.sample(gymArbitrary, { seed: SEED, numRuns: 30 })) {
    const { id: gymId } = await createGym({
      ...gym.area,
      sports: gym.sports,
      ramadanStartDate: gym.ramadan?.startDate,
      ramadanEndDate: gym.ramadan?.endDate,
    });
    for (const closure of gym.closures) await createClosure({ gymId, ...closure });
    for (const classSession of gym.classSessions) {
      await createClassSession({ gymId, ...classSession, endMin: classSession.startMin + 60 });
    }
  }
  return getAllItems(client, "/gyms");
}

function isInArea(
  gym: Gym,
  { governorate = gym.governorate, district = gym.district }: GymFilters,
) {
  return gym.governorate === governorate && gym.district === district;
}

function getMatchingIdsOnDate(gym: Gym, filters: GymFilters, date: string) {
  const matches = gym.classSessions.filter(
    (classSession) =>
      classSession.dayOfWeek === getDayOfWeek(date) &&
      classSession.timetableKind === getTimetableKindInEffect(gym, date) &&
      (filters.dayOfWeek === undefined || filters.dayOfWeek === classSession.dayOfWeek) &&
      (!filters.sport || filters.sport.includes(classSession.sport)) &&
      (!filters.level || [filters.level, "all"].includes(classSession.level)) &&
      classSession.endMin > (filters.rangeStartMin ?? 0) &&
      classSession.startMin < (filters.rangeEndMin ?? 1440) &&
      (!filters.isWomenOnly || classSession.isWomenOnly) &&
      (!filters.isForKids || classSession.isForKids),
  );
  return getIds(matches);
}

/** The reference: the matching class session ids of each matching gym, by gym id. */
function getExpectedMatches(gyms: Gym[], filters: GymFilters, today: string) {
  const { sport, dayOfWeek, rangeStartMin, rangeEndMin, level, isWomenOnly, isForKids } = filters;
  const hasClassFilter =
    (dayOfWeek ?? rangeStartMin ?? rangeEndMin ?? level) !== undefined || isWomenOnly || isForKids;
  const dates = Array.from({ length: 7 }, (_, dayCount) => addDaysToDate(today, dayCount));
  const matches = new Map<string, string[]>();
  for (const gym of gyms.filter((gym) => isInArea(gym, filters))) {
    const ids = dates.flatMap((date) => getMatchingIdsOnDate(gym, filters, date));
    const hasSport = !sport || sport.some((value) => gym.sports.includes(value));
    if (hasClassFilter && ids.length > 0) matches.set(gym.id, ids);
    if (!hasClassFilter && hasSport) matches.set(gym.id, sport ? ids : []);
  }
  return matches;
}

function assertForRandomFilters(
  numRuns: number,
  assertResult: (filters: GymFilters, today: string) => Promise<void>,
) {
  const property = fc.asyncProperty(filtersArbitrary, dateArbitrary, (filters, today) => {
    clock.setTime(`${today}T10:00:00Z`);
    return assertResult(filters, today);
  });
  return fc.assert(property, { seed: SEED, numRuns });
}

describe("the SQL filter against a plain predicate", () => {
  it("selects the same gyms, classes and count for the list", async () => {
    const gyms = await createRandomGyms();

    await assertForRandomFilters(300, async (filters, today) => {
      const { body } = await client.get("/gyms", { query: { ...filters, limit: 50 } });

      const expected = getExpectedMatches(gyms, filters, today);
      const actual = body.items.map((gym: GymListItem) => [gym.id, gym.matchingClassSessionIds]);
      expect(new Map(actual)).toEqual(expected);
      expect(body.totalCount).toBe(expected.size);
    });
  });

  it("selects the same gyms for the map", async () => {
    const gyms = await createRandomGyms();

    await assertForRandomFilters(100, async (filters, today) => {
      const { body } = await client.get("/gym-markers", { query: filters });

      const expectedIds = [...getExpectedMatches(gyms, filters, today).keys()];
      expect(getIds(body.items).sort()).toEqual(expectedIds.sort());
    });
  });

  it("selects the same classes for Now", async () => {
    const gyms = await createRandomGyms();

    await assertForRandomFilters(100, async (filters, date) => {
      const items = await getAllItems(client, "/class-sessions", { query: { ...filters, date } });

      const expectedIds = gyms
        .filter((gym) => isInArea(gym, filters))
        .flatMap((gym) => getMatchingIdsOnDate(gym, filters, date));
      expect(getIds(items).sort()).toEqual(expectedIds.sort());
    });
  });
});
