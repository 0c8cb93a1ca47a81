// A calendar date is a `YYYY-MM-DD` string. Arithmetic runs in UTC, where every day has 24 hours,
// so the phone's own time zone never affects it.

const DAY_MS = 86_400_000;

/** Saturday is 0. */
export const DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6] as const;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getDayOfWeek(date: string): number {
  return (new Date(date).getUTCDay() + 1) % 7;
}

/** Returns the first date with `dayOfWeek` from `today` on, `today` included. */
export function getNextDate(today: string, dayOfWeek: number): string {
  return addDays(today, (dayOfWeek - getDayOfWeek(today) + 7) % 7);
}

export function getYear(date: string): number {
  return new Date(date).getUTCFullYear();
}
