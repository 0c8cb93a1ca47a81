import { tzOffset } from "@date-fns/tz/tzOffset";
import { getCairoTime } from "@/domain/cairo-time";
import { TIME_ZONE } from "../support/reference-data";

jest.mock("@date-fns/tz/tzOffset", () => ({
  tzOffset: jest.fn(jest.requireActual("@date-fns/tz/tzOffset").tzOffset),
}));

describe.each([
  ["the server's table", TIME_ZONE],
  ["the phone's time zone data", undefined],
])("with %s", (_source, timeZone) => {
  it.each([
    ["2027-01-11T16:45:00Z", "2027-01-11", 2, 18 * 60 + 45],
    ["2027-01-11T22:00:00Z", "2027-01-12", 3, 0],
    ["2027-04-29T21:59:59Z", "2027-04-29", 5, 23 * 60 + 59],
    ["2027-04-29T22:00:00Z", "2027-04-30", 6, 60],
    ["2027-10-28T20:59:59Z", "2027-10-28", 5, 23 * 60 + 59],
    ["2027-10-28T21:00:00Z", "2027-10-28", 5, 23 * 60],
  ])("converts %s to %s, day %d, minute %d", (instant, date, dayOfWeek, minuteOfDay) => {
    expect(getCairoTime(new Date(instant), timeZone)).toEqual({ date, dayOfWeek, minuteOfDay });
  });
});

it("ignores the phone's time zone data, which may be stale, while the table is valid", () => {
  const { minuteOfDay } = getCairoTime(new Date("2027-07-05T15:00:00Z"), TIME_ZONE);

  expect(minuteOfDay).toBe(18 * 60);
  expect(tzOffset).not.toHaveBeenCalled();
});

it("uses the phone's time zone data after the table's validUntil", () => {
  expect(getCairoTime(new Date("2028-07-03T15:00:00Z"), TIME_ZONE).minuteOfDay).toBe(18 * 60);
});

it("uses standard time without a table when the phone's offset is NaN", () => {
  jest.mocked(tzOffset).mockReturnValueOnce(NaN);

  expect(getCairoTime(new Date("2027-01-11T16:00:00Z"), undefined).minuteOfDay).toBe(18 * 60);
});
