import { getEidSuggestion } from "@/domain/timetable-dates";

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
