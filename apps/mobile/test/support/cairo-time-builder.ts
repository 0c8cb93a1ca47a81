import type { CairoTime } from "@/domain/cairo-time";
import { getDayOfWeek } from "@/domain/calendar-date";

/** `time` is `HH:MM`. The default date is a Monday. */
export function buildCairoTime(time: string, date = "2027-01-11"): CairoTime {
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  return { date, dayOfWeek: getDayOfWeek(date), minuteOfDay: hour * 60 + minute };
}
