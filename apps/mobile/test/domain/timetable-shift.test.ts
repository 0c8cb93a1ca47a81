import { clampShift, crossesMidnight, groupClassSessions } from "@/domain/timetable-shift";
import { buildClassSession, MONDAY, TUESDAY } from "../support/gym-builders";

describe("crossesMidnight", () => {
  it.each([
    [180, false],
    [181, true],
    [-1200, false],
    [-1201, true],
  ])("for 20:00 to 21:00 moved by %i min is %s", (shiftMin, expected) => {
    expect(crossesMidnight({ startMin: 1200, endMin: 1260 }, shiftMin)).toBe(expected);
  });
});

describe("clampShift", () => {
  it.each([
    [60, 60],
    [180, 90],
    [-120, -60],
  ])("gives %i min as %i for classes from 01:00 to 22:30", (shiftMin, expected) => {
    const ranges = [
      { startMin: 60, endMin: 120 },
      { startMin: 1260, endMin: 1350 },
    ];

    expect(clampShift(ranges, shiftMin)).toBe(expected);
  });
});

describe("groupClassSessions", () => {
  it("merges the days of classes with one title and time, by start time", () => {
    const groups = groupClassSessions([
      buildClassSession({ dayOfWeek: MONDAY }),
      buildClassSession({ dayOfWeek: TUESDAY, startMin: 540, endMin: 600 }),
      buildClassSession({ dayOfWeek: TUESDAY }),
    ]);

    expect(groups).toMatchObject([
      { startMin: 540, daysOfWeek: [TUESDAY] },
      { startMin: 1080, daysOfWeek: [MONDAY, TUESDAY] },
    ]);
  });
});
