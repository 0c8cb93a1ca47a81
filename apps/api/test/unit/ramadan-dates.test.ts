import { describe, expect, it } from "vitest";
import { getRamadanDates } from "../../src/domain/ramadan-dates.js";

describe("getRamadanDates", () => {
  it.each([
    ["2023-01-01", "2023-03-23", "2023-04-20"],
    ["2024-01-01", "2024-03-11", "2024-04-09"],
    ["2025-01-01", "2025-03-01", "2025-03-29"],
  ])("gives the next Ramadan on %s: %s to %s", (today, startDate, endDate) => {
    expect(getRamadanDates(today)).toEqual({ startDate, endDate });
  });

  it.each(["2027-02-08", "2027-02-20", "2027-03-08"])(
    "gives the current Ramadan on %s",
    (today) => {
      expect(getRamadanDates(today)).toEqual({ startDate: "2027-02-08", endDate: "2027-03-08" });
    },
  );

  it("gives the following year's Ramadan on the day after Ramadan", () => {
    expect(getRamadanDates("2027-03-09").startDate).toBe("2028-01-28");
  });
});
