import { createClassDraft, findRepeats, moveTimeRange } from "@/domain/class-draft";
import type { ClassSession } from "@/types/api.generated";
import { buildClassSession, MONDAY, TUESDAY } from "../support/gym-builders";

const draft = { ...createClassDraft("boxing", MONDAY, null), title: "Sparring" };

describe("moveTimeRange", () => {
  it.each([
    [600, 690],
    [1380, 1440],
  ])("ends a 90-minute class moved to %i at %i", (startMin, endMin) => {
    expect(moveTimeRange({ startMin: 1080, endMin: 1170 }, startMin)).toEqual({ startMin, endMin });
  });
});

describe("createClassDraft", () => {
  it("repeats the last class from the time that it ended", () => {
    const lastDraft = { ...draft, daysOfWeek: [0, MONDAY], startMin: 540, endMin: 630 };

    expect(createClassDraft("mma", MONDAY, lastDraft)).toEqual({
      ...lastDraft,
      startMin: 630,
      endMin: 720,
    });
  });

  it("keeps the times of a last class that ended at midnight", () => {
    const lastDraft = { ...draft, startMin: 1380, endMin: 1440 };

    expect(createClassDraft("boxing", MONDAY, lastDraft)).toEqual(lastDraft);
  });

  it("takes the visible day when the last class does not run on it", () => {
    expect(createClassDraft("boxing", TUESDAY, draft).daysOfWeek).toEqual([TUESDAY]);
  });
});

describe("findRepeats", () => {
  const classSession = buildClassSession({ dayOfWeek: MONDAY });

  it("finds one identical class on each other day", () => {
    const others = [MONDAY, TUESDAY, TUESDAY].map((dayOfWeek) => buildClassSession({ dayOfWeek }));

    expect(findRepeats([classSession, ...others], classSession)).toEqual([others[1]]);
  });

  it.each<Partial<ClassSession>>([
    { timetableKind: "ramadan" },
    { coachId: "other" },
    { endMin: 1200 },
    { priceEgp: 0 },
  ])("leaves out a class that differs by %j", (values) => {
    const other = buildClassSession({ dayOfWeek: TUESDAY, ...values });

    expect(findRepeats([classSession, other], classSession)).toEqual([]);
  });
});
