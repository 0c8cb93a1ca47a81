import { tzOffset } from "@date-fns/tz";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

export const CAIRO_TIME_ZONE = "Africa/Cairo";

function formatUtcDate(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(0, "YYYY-MM-DD".length);
}

/** Returns the calendar date in Cairo at `instant`, as YYYY-MM-DD. */
export function getCairoDate(instant: Date): string {
  const offsetMs = tzOffset(CAIRO_TIME_ZONE, instant) * millisecondsInMinute;
  return formatUtcDate(instant.getTime() + offsetMs);
}

/** Returns the calendar month in Cairo at `instant`, as YYYY-MM. */
export function getCairoMonth(instant: Date): string {
  return getCairoDate(instant).slice(0, "YYYY-MM".length);
}

/** Adds `dayCount` calendar days, which may be negative, to a YYYY-MM-DD `date`. */
export function addDaysToDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Returns the weekday of a YYYY-MM-DD `date`, where 0 is Saturday. */
export function getDayOfWeek(date: string): number {
  return (new Date(date).getUTCDay() + 1) % 7;
}
