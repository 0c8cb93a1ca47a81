import type { ScheduledClass } from "@/types/api.generated";
import { MINUTES_PER_DAY, type CairoTime } from "./cairo-time";
import { countDaysBetween } from "./calendar-date";
import { isLive } from "./timetable";

const STARTING_SOON_MIN = 120;

export interface NowSections {
  /** By end time. */
  running: ScheduledClass[];
  /** The classes that start within two hours, by start time. */
  startingSoon: ScheduledClass[];
}

/** Counts wall-clock minutes from `now`. The result is negative for a time that has passed. */
export function countMinutesUntil(date: string, minuteOfDay: number, now: CairoTime): number {
  return countDaysBetween(now.date, date) * MINUTES_PER_DAY + minuteOfDay - now.minuteOfDay;
}

export function startsAfterTwoHours({ date, startMin }: ScheduledClass, now: CairoTime): boolean {
  return countMinutesUntil(date, startMin, now) > STARTING_SOON_MIN;
}

export function getNowSections(
  scheduledClasses: readonly ScheduledClass[],
  now: CairoTime,
): NowSections {
  const countMinutesUntilStart = ({ date, startMin }: ScheduledClass): number =>
    countMinutesUntil(date, startMin, now);

  const running = scheduledClasses
    .filter((classSession) => isLive({ classSession, date: classSession.date }, now))
    .sort((first, second) => first.endMin - second.endMin);
  const startingSoon = scheduledClasses
    .filter((scheduledClass) => countMinutesUntilStart(scheduledClass) > 0)
    .filter((scheduledClass) => !startsAfterTwoHours(scheduledClass, now))
    .sort((first, second) => countMinutesUntilStart(first) - countMinutesUntilStart(second));
  return { running, startingSoon };
}
