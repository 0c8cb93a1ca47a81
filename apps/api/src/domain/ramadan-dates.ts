import { addDaysToDate } from "./cairo-time.js";
import type { DateRange } from "./date-range.js";

const RAMADAN_MONTH_NUMBER = "9";

const hijriMonthFormat = new Intl.DateTimeFormat("en", {
  calendar: "islamic-umalqura",
  month: "numeric",
  timeZone: "UTC",
});

function isInRamadan(date: string): boolean {
  return hijriMonthFormat.format(new Date(date)) === RAMADAN_MONTH_NUMBER;
}

/**
 * Returns the Ramadan that contains `today`, or else the next one, in the Umm al-Qura calendar.
 * Egypt announces the month after sighting the moon, so its dates can differ by a day.
 */
export function getRamadanDates(today: string): DateRange {
  let startDate = today;
  while (!isInRamadan(startDate)) startDate = addDaysToDate(startDate, 1);
  let endDate = startDate;
  while (isInRamadan(addDaysToDate(startDate, -1))) startDate = addDaysToDate(startDate, -1);
  while (isInRamadan(addDaysToDate(endDate, 1))) endDate = addDaysToDate(endDate, 1);
  return { startDate, endDate };
}
