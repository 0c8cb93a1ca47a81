import { tzOffset, tzScan } from "@date-fns/tz";
import type { TimeZone } from "../schemas/time-zone.schema.js";
import { CAIRO_TIME_ZONE } from "./cairo-time.js";

const COVERED_YEAR_COUNT = 3;

function scanTimeZone(firstYear: number): TimeZone {
  const start = new Date(Date.UTC(firstYear, 0));
  const end = new Date(Date.UTC(firstYear + COVERED_YEAR_COUNT, 0));
  const offsets = [
    { date: start, offset: tzOffset(CAIRO_TIME_ZONE, start) },
    ...tzScan(CAIRO_TIME_ZONE, { start, end }),
  ];
  return {
    transitions: offsets.map(({ date, offset }) => ({
      startsAt: date.toISOString(),
      offsetMin: offset,
    })),
    validUntil: end.toISOString(),
  };
}

/** A scan takes over 1 ms, and its input, Node's time zone data, is fixed while the process runs. */
const timeZonesByYear = new Map<number, TimeZone>();

/** Cairo's UTC offsets in whole calendar years, so that the response and its ETag rarely change. */
export function getCairoTimeZone(now: Date): TimeZone {
  const year = now.getUTCFullYear();
  const timeZone = timeZonesByYear.get(year) ?? scanTimeZone(year);
  timeZonesByYear.set(year, timeZone);
  return timeZone;
}
