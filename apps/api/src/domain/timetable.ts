import type { Gym } from "../schemas/gym.schema.js";
import type { TimetableKind } from "./enums.js";

function isWithinDates(date: string, startDate: string | null, endDate: string | null): boolean {
  return startDate !== null && endDate !== null && startDate <= date && date <= endDate;
}

/** Returns the timetable that `gym` follows on the Cairo `date`, or null when it is closed. */
export function getTimetableKindInEffect(
  gym: Pick<Gym, "ramadanStartDate" | "ramadanEndDate" | "closures">,
  date: string,
): TimetableKind | null {
  if (gym.closures.some(({ startDate, endDate }) => isWithinDates(date, startDate, endDate))) {
    return null;
  }
  return isWithinDates(date, gym.ramadanStartDate, gym.ramadanEndDate) ? "ramadan" : "regular";
}
