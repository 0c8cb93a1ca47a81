import { createClosureSchema } from "@/domain/forms/timetable-forms";
import { getEidSuggestion } from "@/domain/timetable-dates";
import { createI18n } from "@/i18n/create-i18n";

const RAMADAN_DATES = { startDate: "2027-02-08", endDate: "2027-03-08" };

describe("getEidSuggestion", () => {
  it("gives the 3 days after Ramadan", () => {
    expect(getEidSuggestion(RAMADAN_DATES, [], "2027-01-11")).toEqual({
      startDate: "2027-03-09",
      endDate: "2027-03-11",
    });
  });

  it.each(["2026-12-08", "2027-03-10"])("gives nothing on %s", (today) => {
    expect(getEidSuggestion(RAMADAN_DATES, [], today)).toBeNull();
  });

  it("gives nothing once a closure covers one day of Eid", () => {
    const closure = { startDate: "2027-03-11", endDate: "2027-03-12" };

    expect(getEidSuggestion(RAMADAN_DATES, [closure], "2027-01-11")).toBeNull();
  });
});

describe("createClosureSchema", () => {
  it.each([
    [
      "an end before the start",
      { endDate: "2027-02-07" },
      "The last day can’t be before the first.",
    ],
    ["a note of 201 characters", { note: "a".repeat(201) }, "Use at most 200 characters."],
  ])("rejects %s", (_description, values, message) => {
    const schema = createClosureSchema(createI18n("en").t);

    const { error } = schema.safeParse({ ...RAMADAN_DATES, note: "", ...values });

    expect(error?.issues).toMatchObject([{ message }]);
  });
});
