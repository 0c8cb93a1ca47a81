import { eq, sql } from "drizzle-orm";
import type { Queryable, Transaction } from "../db/database.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { type GymRow, gyms } from "../db/schema/gyms.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import { lockGym } from "./gym-lock.service.js";

/** A gym, and the user who acts on it. */
export interface GymAccess {
  gymId: string;
  userId: string;
}

function assertOwner(gym: GymRow | undefined, userId: string): asserts gym is GymRow {
  if (!gym) throw createNotFoundError("gym");
  if (gym.ownerId !== userId) {
    throw new ApiError(403, "forbidden", "Only the owner of the gym can do this.");
  }
}

const getGymRowStatement = definePreparedStatement((database) =>
  database
    .select()
    .from(gyms)
    .where(eq(gyms.id, sql.placeholder("gymId"))),
);

/** Authorizes a read: 404 when the gym does not exist, 403 when `userId` does not own it. */
export async function getOwnedGym(
  database: Queryable,
  gymId: string,
  userId: string,
): Promise<GymRow> {
  const [gym] = await getGymRowStatement(database).execute({ gymId });
  assertOwner(gym, userId);
  return gym;
}

/**
 * Authorizes a write like `getOwnedGym`, and locks the row until `transaction` ends. Writes to one
 * gym then run one at a time, so a check such as "at most 10 photos" holds under concurrency.
 */
export async function lockOwnedGym(
  transaction: Transaction,
  gymId: string,
  userId: string,
): Promise<GymRow> {
  const gym = await lockGym(transaction, eq(gyms.id, gymId));
  assertOwner(gym, userId);
  return gym;
}
