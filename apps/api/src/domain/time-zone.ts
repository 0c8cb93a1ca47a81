import { tzOffset, tzScan } from "@date-fns/tz";
import type { TimeZone } from "../schemas/time-zone.schema.js";
import { CAIRO_TIME_ZONE } from "./cairo-time.js";

const COVERED_YEAR_COUNT = 3;

/** Cairo's UTC offsets in whole calendar years, so that the response and its ETag rarely change. */
export function getCairoTimeZone(now: Date): TimeZone {
  const start = new Date(Date.UTC(now.getUTCFullYear(), 0));
  const end = new Date(Date.UTC(now.getUTCFullYear() + COVERED_YEAR_COUNT, 0));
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
