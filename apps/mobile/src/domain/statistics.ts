import type { EventCounts } from "@/types/api.generated";

export type EventKind = keyof EventCounts;

export const DAY_COUNTS = [7, 30, 90] as const;

/** Returns "+18%" or "−4%", "+5" when the period before had none, and null when neither had any. */
export function describeChange(count: number, previousCount: number): string | null {
  if (previousCount === 0) return count === 0 ? null : `+${count}`;
  const percentage = Math.round((Math.abs(count - previousCount) / previousCount) * 100);
  if (percentage === 0) return "0%";
  return `${count > previousCount ? "+" : "−"}${percentage}%`;
}

/** Returns a round number of at least `highestCount` whose half is a whole number too. */
export function getAxisMaximum(highestCount: number): number {
  const half = Math.max(1, highestCount / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * Math.ceil(half / magnitude) * magnitude;
}
