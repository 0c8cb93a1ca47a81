import { eq, inArray, type SQL } from "drizzle-orm";
import type { Transaction } from "../db/database.js";
import { coaches, gymCoaches } from "../db/schema/coaches.js";
import { type GymRow, gyms } from "../db/schema/gyms.js";
import { reviews } from "../db/schema/reviews.js";
import { createNotFoundError } from "../lib/api-error.js";

// To prevent deadlocks, a transaction locks the user, then gyms, then coaches, each in id order,
// and only then changes the rows that belong to them.

/** Locks the gym that meets `condition` until `transaction` ends; 404 without one. */
export async function lockGym(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<GymRow> {
  const [gym] = await transaction.select().from(gyms).where(condition).for("no key update");
  if (!gym) throw createNotFoundError("gym");
  return gym;
}

/** Locks the gyms that the user owns, reviewed or coaches at. */
export function lockUserGyms(transaction: Transaction, userId: string): Promise<GymRow[]> {
  const reviewedGymIds = transaction
    .select({ gymId: reviews.gymId })
    .from(reviews)
    .where(eq(reviews.userId, userId));
  const linkedGymIds = transaction
    .select({ gymId: gymCoaches.gymId })
    .from(gymCoaches)
    .innerJoin(coaches, eq(coaches.id, gymCoaches.coachId))
    .where(eq(coaches.userId, userId));
  const ownedGymIds = transaction
    .select({ gymId: gyms.id })
    .from(gyms)
    .where(eq(gyms.ownerId, userId));
  return transaction
    .select()
    .from(gyms)
    .where(inArray(gyms.id, ownedGymIds.union(reviewedGymIds).union(linkedGymIds)))
    .orderBy(gyms.id)
    .for("update");
}

/** Locks the gyms whose links and classes change when the coach is deleted. */
export async function lockCoachGyms(transaction: Transaction, coachId: string): Promise<void> {
  await transaction
    .select({ id: gyms.id })
    .from(gyms)
    .innerJoin(gymCoaches, eq(gymCoaches.gymId, gyms.id))
    .where(eq(gymCoaches.coachId, coachId))
    .orderBy(gyms.id)
    .for("no key update", { of: gyms });
}
