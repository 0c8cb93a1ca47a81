import { and, eq, lt } from "drizzle-orm";
import { getOnlyRow, runTransaction } from "../db/database.js";
import { gymClosures } from "../db/schema/timetables.js";
import type { ServerDependencies } from "../dependencies.js";
import { getCairoDate } from "../domain/cairo-time.js";
import { type DateRange, findDateRangeError } from "../domain/date-range.js";
import { ApiError, createNotFoundError, createValidationError } from "../lib/api-error.js";
import type { ClosureInput } from "../schemas/closure.schema.js";
import type { GymClosure } from "../schemas/gym.schema.js";
import { type GymAccess, lockOwnedGym } from "./gym-ownership.service.js";

const MAX_CLOSURES_PER_GYM = 20;
/** A gym that closes for longer hides its listing instead. */
const MAX_CLOSURE_DAY_COUNT = 180;

function assertClosureFits(range: DateRange, otherClosures: DateRange[]): void {
  const overlapping = otherClosures.find(
    (other) => other.startDate <= range.endDate && range.startDate <= other.endDate,
  );
  if (overlapping) {
    const { startDate, endDate } = overlapping;
    const message = `The gym is already closed from ${startDate} to ${endDate}.`;
    throw new ApiError(409, "closure_overlap", message, { params: { startDate, endDate } });
  }
  const max = MAX_CLOSURES_PER_GYM;
  if (otherClosures.length >= max) {
    const message = `A gym has at most ${max} current and future closures.`;
    throw new ApiError(422, "too_many_closures", message, { params: { max } });
  }
}

export function createClosure(
  { database, clock }: ServerDependencies,
  { gymId, userId }: GymAccess,
  input: ClosureInput,
): Promise<GymClosure> {
  const today = getCairoDate(clock.getCurrentTime());
  return runTransaction(database, async (transaction) => {
    await lockOwnedGym(transaction, gymId, userId);
    const fieldError = findDateRangeError(input, { today, maxDayCount: MAX_CLOSURE_DAY_COUNT });
    if (fieldError) throw createValidationError(fieldError);

    // No response includes a closure that has ended, so it must not count towards the limit.
    const isAtGym = eq(gymClosures.gymId, gymId);
    await transaction.delete(gymClosures).where(and(isAtGym, lt(gymClosures.endDate, today)));
    assertClosureFits(input, await transaction.select().from(gymClosures).where(isAtGym));

    const values = { ...input, note: input.note || null };
    const rows = await transaction
      .insert(gymClosures)
      .values({ ...values, gymId })
      .returning({ id: gymClosures.id });
    return { id: getOnlyRow(rows).id, ...values };
  });
}

export function deleteClosure(
  { database }: ServerDependencies,
  { closureId, userId }: { closureId: string; userId: string },
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const hasId = eq(gymClosures.id, closureId);
    const [closure] = await transaction.select().from(gymClosures).where(hasId);
    if (!closure) throw createNotFoundError("closure");
    await lockOwnedGym(transaction, closure.gymId, userId);
    await transaction.delete(gymClosures).where(hasId);
  });
}
