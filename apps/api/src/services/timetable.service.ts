import { and, eq, type SQL } from "drizzle-orm";
import { runTransaction, type Transaction } from "../db/database.js";
import { type GymRow, gyms } from "../db/schema/gyms.js";
import { CLASS_SESSION_FIELDS, classSessions } from "../db/schema/timetables.js";
import type { ServerDependencies } from "../dependencies.js";
import type { TimetableKind } from "../domain/enums.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import type { ClassSession } from "../schemas/gym.schema.js";
import { type GymAccess, lockOwnedGym } from "./gym-ownership.service.js";

export function assertHasRamadanTimetable(gym: GymRow): void {
  if (gym.ramadanStartDate === null) throw createNotFoundError("Ramadan timetable");
}

/** Refuses a request that was made for an earlier version of the timetable, if it names one. */
export function assertUnchangedSince(gym: GymRow, timetableConfirmedAt: string | undefined): void {
  if (timetableConfirmedAt === undefined) return;
  if (gym.timetableConfirmedAt.getTime() !== Date.parse(timetableConfirmedAt)) {
    const message = `The timetable changed after ${timetableConfirmedAt}.`;
    throw new ApiError(409, "timetable_changed", message);
  }
}

export function isInTimetable(gymId: string, timetableKind: TimetableKind): SQL | undefined {
  return and(eq(classSessions.gymId, gymId), eq(classSessions.timetableKind, timetableKind));
}

/** Returns the class sessions of one timetable, by day and start time. */
export function getTimetable(
  transaction: Transaction,
  gymId: string,
  timetableKind: TimetableKind,
): Promise<ClassSession[]> {
  return transaction
    .select(CLASS_SESSION_FIELDS)
    .from(classSessions)
    .where(isInTimetable(gymId, timetableKind))
    .orderBy(classSessions.dayOfWeek, classSessions.startMin, classSessions.id);
}

/**
 * Authorizes the owner, runs `operation` and updates `timetableConfirmedAt`, in one transaction.
 * The gym stays locked, so what `operation` reads and checks cannot change before it writes.
 */
export function changeTimetable<Result>(
  { database, clock }: ServerDependencies,
  { gymId, userId }: GymAccess,
  operation: (transaction: Transaction, gym: GymRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const gym = await lockOwnedGym(transaction, gymId, userId);
    const result = await operation(transaction, gym);
    await transaction
      .update(gyms)
      .set({ timetableConfirmedAt: clock.getCurrentTime() })
      .where(eq(gyms.id, gymId));
    return result;
  });
}

export function confirmTimetable(
  dependencies: ServerDependencies,
  access: GymAccess,
): Promise<void> {
  return changeTimetable(dependencies, access, async () => {});
}
