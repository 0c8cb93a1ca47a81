import { eq, sql } from "drizzle-orm";
import type { Transaction } from "../db/database.js";
import { gyms } from "../db/schema/gyms.js";
import { classSessions } from "../db/schema/timetables.js";
import type { ServerDependencies } from "../dependencies.js";
import { getCairoDate } from "../domain/cairo-time.js";
import { type DateRange, findDateRangeError } from "../domain/date-range.js";
import { NUMBER_RANGES } from "../domain/limits.js";
import { ApiError, createValidationError } from "../lib/api-error.js";
import type { ClassSession } from "../schemas/gym.schema.js";
import type { RamadanTimetableInput, TimetableShift } from "../schemas/ramadan-timetable.schema.js";
import { getClassSessionParams } from "./class-session-rules.service.js";
import type { GymAccess } from "./gym-ownership.service.js";
import {
  assertHasRamadanTimetable,
  assertUnchangedSince,
  changeTimetable,
  getTimetable,
  isInTimetable,
} from "./timetable.service.js";

/** The month itself, and up to a week on each side for gyms that switch early or late. */
const MAX_RAMADAN_DAY_COUNT = 45;

function assertShiftWithinDay(timetable: ClassSession[], shiftMin: number): void {
  const crossingClassSessions = timetable.filter(
    ({ startMin, endMin }) =>
      startMin + shiftMin < NUMBER_RANGES.startMin.min ||
      endMin + shiftMin > NUMBER_RANGES.endMin.max,
  );
  if (crossingClassSessions.length === 0) return;

  const titles = [...new Set(crossingClassSessions.map(({ title }) => title))].join(", ");
  const message = `A shift of ${shiftMin} min moves these classes across midnight: ${titles}.`;
  throw new ApiError(422, "shift_crosses_midnight", message, {
    params: { titles },
    fieldErrors: crossingClassSessions.map((classSession) => ({
      field: "shiftMin",
      code: "class_crosses_midnight",
      params: getClassSessionParams(classSession),
    })),
  });
}

async function saveRamadanDates(
  transaction: Transaction,
  { gymId, dates, now }: { gymId: string; dates: DateRange; now: Date },
): Promise<void> {
  const fieldError = findDateRangeError(dates, {
    today: getCairoDate(now),
    maxDayCount: MAX_RAMADAN_DAY_COUNT,
  });
  if (fieldError) throw createValidationError(fieldError);
  await transaction
    .update(gyms)
    .set({ ramadanStartDate: dates.startDate, ramadanEndDate: dates.endDate })
    .where(eq(gyms.id, gymId));
}

/** Copies the regular timetable, moved by `shiftMin`, and sets the dates on which it applies. */
export function createRamadanTimetable(
  dependencies: ServerDependencies,
  access: GymAccess,
  { shiftMin = 0, ...dates }: RamadanTimetableInput,
): Promise<void> {
  const now = dependencies.clock.getCurrentTime();
  return changeTimetable(dependencies, access, async (transaction, gym) => {
    if (gym.ramadanStartDate !== null) {
      throw new ApiError(409, "ramadan_timetable_exists", "The gym has a Ramadan timetable.");
    }
    const regularTimetable = await getTimetable(transaction, gym.id, "regular");
    if (regularTimetable.length === 0) {
      throw new ApiError(422, "regular_timetable_empty", "There is no regular class to copy.");
    }
    assertShiftWithinDay(regularTimetable, shiftMin);

    await saveRamadanDates(transaction, { gymId: gym.id, dates, now });
    await transaction.insert(classSessions).values(
      regularTimetable.map(({ id: _regularId, ...classSession }) => ({
        ...classSession,
        gymId: gym.id,
        timetableKind: "ramadan" as const,
        startMin: classSession.startMin + shiftMin,
        endMin: classSession.endMin + shiftMin,
      })),
    );
  });
}

/** The classes outlive their dates, so new dates also reuse the previous year's timetable. */
export function updateRamadanDates(
  dependencies: ServerDependencies,
  access: GymAccess,
  dates: DateRange,
): Promise<void> {
  const now = dependencies.clock.getCurrentTime();
  return changeTimetable(dependencies, access, async (transaction, gym) => {
    assertHasRamadanTimetable(gym);
    await saveRamadanDates(transaction, { gymId: gym.id, dates, now });
  });
}

export function shiftRamadanTimetable(
  dependencies: ServerDependencies,
  access: GymAccess,
  { shiftMin, timetableConfirmedAt }: TimetableShift,
): Promise<void> {
  return changeTimetable(dependencies, access, async (transaction, gym) => {
    assertHasRamadanTimetable(gym);
    assertUnchangedSince(gym, timetableConfirmedAt);
    assertShiftWithinDay(await getTimetable(transaction, gym.id, "ramadan"), shiftMin);
    await transaction
      .update(classSessions)
      .set({
        startMin: sql`${classSessions.startMin} + ${shiftMin}`,
        endMin: sql`${classSessions.endMin} + ${shiftMin}`,
      })
      .where(isInTimetable(gym.id, "ramadan"));
  });
}

export function deleteRamadanTimetable(
  dependencies: ServerDependencies,
  access: GymAccess,
): Promise<void> {
  return changeTimetable(dependencies, access, async (transaction, gym) => {
    await transaction.delete(classSessions).where(isInTimetable(gym.id, "ramadan"));
    await transaction
      .update(gyms)
      .set({ ramadanStartDate: null, ramadanEndDate: null })
      .where(eq(gyms.id, gym.id));
  });
}
