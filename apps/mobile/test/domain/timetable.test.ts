import {
  findCurrentOrNextClass,
  getClassSessionsOnDate,
  getTimetableKind,
  hasLiveClass,
} from "@/domain/timetable";
import { buildCairoTime } from "../support/cairo-time-builder";
import { buildClassSession, buildClosure, buildGym, TUESDAY } from "../support/gym-builders";

const RAMADAN_DATES = { ramadanStartDate: "2027-02-08", ramadanEndDate: "2027-03-08" };

describe("hasLiveClass", () => {
  it.each([
    ["17:59", false],
    ["18:00", true],
    ["19:29", true],
    ["19:30", false],
  ])("at %s is %s for a class from 18:00 to 19:30", (time, expected) => {
    const gym = buildGym({ classSessions: [buildClassSession({ startMin: 1080, endMin: 1170 })] });

    expect(hasLiveClass(gym, buildCairoTime(time))).toBe(expected);
  });

  it("is false at a class's time on another weekday", () => {
    const gym = buildGym({ classSessions: [buildClassSession({ dayOfWeek: TUESDAY })] });

    expect(hasLiveClass(gym, buildCairoTime("18:45"))).toBe(false);
  });
});

describe("the timetable in effect", () => {
  it.each([
    ["2027-02-07", "regular"],
    ["2027-02-08", "ramadan"],
    ["2027-03-08", "ramadan"],
    ["2027-03-09", "regular"],
  ])("on %s is %s for Ramadan from 8 February to 8 March", (date, expected) => {
    expect(getTimetableKind(buildGym(RAMADAN_DATES), date)).toBe(expected);
  });

  it("has only Ramadan classes on a date in Ramadan", () => {
    const ramadanClass = buildClassSession({ timetableKind: "ramadan" });
    const gym = buildGym({ ...RAMADAN_DATES, classSessions: [buildClassSession(), ramadanClass] });

    expect(getClassSessionsOnDate(gym, "2027-02-08")).toEqual([ramadanClass]);
  });

  it.each([
    ["2027-01-10", 1],
    ["2027-01-11", 0],
    ["2027-01-13", 0],
    ["2027-01-14", 1],
  ])("on %s has %d classes for a closure from 11 to 13 January", (date, expectedCount) => {
    const gym = buildGym({
      classSessions: [1, 2, 3, 4, 5].map((dayOfWeek) => buildClassSession({ dayOfWeek })),
      closures: [buildClosure({ startDate: "2027-01-11", endDate: "2027-01-13" })],
    });

    expect(getClassSessionsOnDate(gym, date)).toHaveLength(expectedCount);
  });
});

describe("findCurrentOrNextClass", () => {
  const mondayClass = buildClassSession();
  const tuesdayClass = buildClassSession({ dayOfWeek: TUESDAY });
  const gym = buildGym({ classSessions: [tuesdayClass, mondayClass] });

  it("returns the class that is running", () => {
    expect(findCurrentOrNextClass(gym, buildCairoTime("19:29"))?.classSession).toBe(mondayClass);
  });

  it("returns tomorrow's class once today's has ended", () => {
    expect(findCurrentOrNextClass(gym, buildCairoTime("19:30"))?.classSession).toBe(tuesdayClass);
  });

  it("returns next Monday when the only matching class has just ended", () => {
    const occurrence = findCurrentOrNextClass(gym, buildCairoTime("19:30"), [mondayClass.id]);

    expect(occurrence).toEqual({ classSession: mondayClass, date: "2027-01-18" });
  });

  it("returns null for a gym without classes", () => {
    expect(findCurrentOrNextClass(buildGym(), buildCairoTime("12:00"))).toBeNull();
  });
});
