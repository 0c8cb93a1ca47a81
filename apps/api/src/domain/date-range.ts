import type { FieldError } from "../schemas/error.schema.js";
import { addDaysToDate } from "./cairo-time.js";

/** Cairo dates as YYYY-MM-DD, both included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

const MAX_DAYS_AHEAD = 730;

/** Returns the first rule that a new range breaks. It may have started before `today`. */
export function findDateRangeError(
  { startDate, endDate }: DateRange,
  { today, maxDayCount }: { today: string; maxDayCount: number },
): FieldError | undefined {
  if (endDate < startDate) return { field: "endDate", code: "end_date_before_start" };
  if (endDate < today) return { field: "endDate", code: "date_in_past" };
  if (startDate > addDaysToDate(today, MAX_DAYS_AHEAD)) {
    return { field: "startDate", code: "date_too_far_ahead" };
  }
  if (endDate >= addDaysToDate(startDate, maxDayCount)) {
    return { field: "endDate", code: "date_range_too_long", params: { max: maxDayCount } };
  }
  return undefined;
}
