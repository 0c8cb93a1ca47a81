import { describe, expect, it } from "vitest";
import {
  addDaysToDate,
  getCairoDate,
  getCairoMonth,
  getDayOfWeek,
} from "../../src/domain/cairo-time.js";

describe("Cairo dates", () => {
  it.each([
    ["2027-01-11T21:59:59Z", "2027-01-11"],
    ["2027-01-11T22:00:00Z", "2027-01-12"],
    ["2027-04-29T21:59:59Z", "2027-04-29"],
    ["2027-04-29T22:00:00Z", "2027-04-30"],
    ["2027-07-01T21:00:00Z", "2027-07-02"],
    ["2027-10-28T21:30:00Z", "2027-10-28"],
    ["2027-10-28T22:00:00Z", "2027-10-29"],
  ])("puts %s on %s", (instant, expectedDate) => {
    expect(getCairoDate(new Date(instant))).toBe(expectedDate);
  });

  it("puts 22:00 UTC on 31 December in January", () => {
    expect(getCairoMonth(new Date("2026-12-31T22:00:00Z"))).toBe("2027-01");
  });

  it.each([
    ["2027-04-29", 1, "2027-04-30"],
    ["2028-02-28", 1, "2028-02-29"],
    ["2027-01-01", -1, "2026-12-31"],
  ])("moves %s by %i days to %s", (date, dayCount, expectedDate) => {
    expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
  });

  it("numbers Saturday 0 and Friday 6", () => {
    expect(["2027-01-09", "2027-01-15"].map(getDayOfWeek)).toEqual([0, 6]);
  });
});
