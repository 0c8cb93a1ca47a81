import type { ClassSession, Sport } from "@/types/api.generated";
import { MINUTES_PER_DAY } from "./cairo-time";
import { DAYS_OF_WEEK } from "./calendar-date";

const DEFAULT_TIME_RANGE = { startMin: 18 * 60, endMin: 19 * 60 };

export type TimeRange = Pick<ClassSession, "startMin" | "endMin">;

/** One class on one or more days. */
export interface ClassDraft extends Omit<ClassSession, "id" | "dayOfWeek" | "timetableKind"> {
  daysOfWeek: number[];
}

/** Moves `range` to `startMin`. It keeps its duration unless that would cross midnight. */
export function moveTimeRange(range: TimeRange, startMin: number): TimeRange {
  return { startMin, endMin: Math.min(startMin + range.endMin - range.startMin, MINUTES_PER_DAY) };
}

/** A new class repeats `lastDraft` and starts when it ended, since owners enter a day in order. */
export function createClassDraft(
  sport: Sport,
  dayOfWeek: number,
  lastDraft: ClassDraft | null,
): ClassDraft {
  if (lastDraft === null) {
    return {
      ...DEFAULT_TIME_RANGE,
      title: "",
      sport,
      level: "all",
      daysOfWeek: [dayOfWeek],
      coachId: null,
      priceEgp: null,
      priceUnit: "class",
      isWomenOnly: false,
      isForKids: false,
    };
  }
  return {
    ...lastDraft,
    ...(lastDraft.endMin < MINUTES_PER_DAY && moveTimeRange(lastDraft, lastDraft.endMin)),
    daysOfWeek: lastDraft.daysOfWeek.includes(dayOfWeek) ? lastDraft.daysOfWeek : [dayOfWeek],
  };
}

export function getClassDraft(classSession: ClassSession): ClassDraft {
  const { id: _id, timetableKind: _timetableKind, dayOfWeek, ...fields } = classSession;
  return { ...fields, daysOfWeek: [dayOfWeek] };
}

const REPEATED_FIELDS = [
  "timetableKind",
  "title",
  "sport",
  "level",
  "startMin",
  "endMin",
  "coachId",
  "priceEgp",
  "priceUnit",
  "isWomenOnly",
  "isForKids",
] as const;

/** True when the two differ in nothing but their day. */
function isSameClass(first: ClassSession, second: ClassSession): boolean {
  return REPEATED_FIELDS.every((field) => first[field] === second[field]);
}

/** Returns the same class on the other days of its timetable, at most one a day. */
export function findRepeats(
  classSessions: readonly ClassSession[],
  classSession: ClassSession,
): ClassSession[] {
  const sameClasses = classSessions.filter((other) => isSameClass(classSession, other));
  return DAYS_OF_WEEK.filter((dayOfWeek) => dayOfWeek !== classSession.dayOfWeek).flatMap(
    (dayOfWeek) => sameClasses.find((other) => other.dayOfWeek === dayOfWeek) ?? [],
  );
}
