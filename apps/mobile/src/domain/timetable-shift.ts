import type { ClassSession } from "@/types/api.generated";
import { MINUTES_PER_DAY } from "./cairo-time";
import type { TimeRange } from "./class-draft";

/** The classes that share a title and a time. */
export interface ClassGroup extends TimeRange {
  key: string;
  title: string;
  daysOfWeek: number[];
}

export function crossesMidnight({ startMin, endMin }: TimeRange, shiftMin: number): boolean {
  return startMin + shiftMin < 0 || endMin + shiftMin > MINUTES_PER_DAY;
}

/** Returns the shift closest to `shiftMin` that keeps every class within its day. */
export function clampShift(ranges: readonly TimeRange[], shiftMin: number): number {
  const minShiftMin = Math.max(...ranges.map(({ startMin }) => 0 - startMin));
  const maxShiftMin = Math.min(...ranges.map(({ endMin }) => MINUTES_PER_DAY - endMin));
  return Math.min(Math.max(shiftMin, minShiftMin), maxShiftMin);
}

/** Condenses a week into the few rows that a preview needs, by start time. */
export function groupClassSessions(classSessions: readonly ClassSession[]): ClassGroup[] {
  const groups = new Map<string, ClassGroup>();
  for (const { title, dayOfWeek, startMin, endMin } of classSessions) {
    const key = `${startMin}-${endMin}-${title}`;
    const daysOfWeek = [...new Set(groups.get(key)?.daysOfWeek).add(dayOfWeek)];
    groups.set(key, { key, title, daysOfWeek, startMin, endMin });
  }
  return [...groups.values()].sort((first, second) => first.startMin - second.startMin);
}
