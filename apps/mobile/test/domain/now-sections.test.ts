import { getNowSections } from "@/domain/now-sections";
import { buildCairoTime } from "../support/cairo-time-builder";
import { buildScheduledClass } from "../support/scheduled-class-builder";

it.each([
  ["15:59", 0, 0],
  ["16:00", 0, 1],
  ["17:59", 0, 1],
  ["18:00", 1, 0],
  ["19:29", 1, 0],
  ["19:30", 0, 0],
])("at %s has %d running and %d soon for a class from 18:00 to 19:30", (time, ...expected) => {
  const scheduledClass = buildScheduledClass({ startMin: 1080, endMin: 1170 });

  const { running, startingSoon } = getNowSections([scheduledClass], buildCairoTime(time));

  expect([running.length, startingSoon.length]).toEqual(expected);
});

it("sorts running classes by end time", () => {
  const lateClass = buildScheduledClass({ startMin: 1020, endMin: 1200 });
  const earlyClass = buildScheduledClass({ startMin: 1080, endMin: 1140 });

  const { running } = getNowSections([lateClass, earlyClass], buildCairoTime("18:45"));

  expect(running).toEqual([earlyClass, lateClass]);
});

it("lists a class at 00:30 after one at 23:45 as starting soon at 23:30", () => {
  const tomorrowClass = buildScheduledClass({ date: "2027-01-12", startMin: 30, endMin: 90 });
  const tonightClass = buildScheduledClass({ startMin: 1425, endMin: 1440 });

  const { startingSoon } = getNowSections([tomorrowClass, tonightClass], buildCairoTime("23:30"));

  expect(startingSoon).toEqual([tonightClass, tomorrowClass]);
});

it.each([
  ["23:59", "2027-01-11", 1],
  ["00:00", "2027-01-12", 0],
])("at %s on %s has %d running for a class that ends at midnight", (time, date, expectedCount) => {
  const scheduledClass = buildScheduledClass({ startMin: 1380, endMin: 1440 });

  const { running } = getNowSections([scheduledClass], buildCairoTime(time, date));

  expect(running).toHaveLength(expectedCount);
});
