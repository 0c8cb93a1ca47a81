import { tzOffset } from "@date-fns/tz/tzOffset";
import { addMinutes } from "date-fns/addMinutes";
import type { TimeZone } from "@/types/api.generated";
import { getDayOfWeek } from "./calendar-date";

const CAIRO_TIME_ZONE = "Africa/Cairo";
const STANDARD_OFFSET_MIN = 120;

export const MINUTES_PER_DAY = 1440;

export interface CairoTime {
  date: string;
  dayOfWeek: number;
  minuteOfDay: number;
}

/** Returns what a clock in Cairo shows at `instant`. `timeZone` is the server's offset table. */
export function getCairoTime(instant: Date, timeZone: TimeZone | undefined): CairoTime {
  const wallClock = addMinutes(instant, getOffsetMin(instant, timeZone));
  const date = wallClock.toISOString().slice(0, 10);
  return {
    date,
    dayOfWeek: getDayOfWeek(date),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}

/** The table comes first: a phone with time zone data older than 2023 is an hour off all summer. */
function getOffsetMin(instant: Date, timeZone: TimeZone | undefined): number {
  if (timeZone && instant < new Date(timeZone.validUntil)) {
    const transition = timeZone.transitions
      .filter(({ startsAt }) => new Date(startsAt) <= instant)
      .pop();
    if (transition) return transition.offsetMin;
  }
  const deviceOffsetMin = tzOffset(CAIRO_TIME_ZONE, instant);
  // tzOffset parses the text of Intl.DateTimeFormat, which some Hermes versions format differently.
  return Number.isNaN(deviceOffsetMin) ? STANDARD_OFFSET_MIN : deviceOffsetMin;
}
