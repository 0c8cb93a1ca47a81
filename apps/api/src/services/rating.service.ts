import { inArray, type SQL, sql } from "drizzle-orm";
import type { Transaction } from "../db/database.js";
import { coaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";

/**
 * The lock is a statement of its own because a statement reads the snapshot from before it waited:
 * only the next one sees the previous lock holder's reviews. NO KEY UPDATE does not conflict with
 * the foreign key locks of concurrent inserts, and the fixed order prevents deadlocks.
 */
async function lockRows(
  transaction: Transaction,
  table: typeof gyms | typeof coaches,
  ids: readonly string[],
): Promise<void> {
  await transaction
    .select({ id: table.id })
    .from(table)
    .where(inArray(table.id, ids))
    .orderBy(table.id)
    .for("no key update");
}

function aggregateGymReviews(aggregate: SQL): SQL {
  return sql`(select ${aggregate} from ${reviews} where ${reviews.gymId} = ${gyms.id})`;
}

function aggregateCoachRatings(aggregate: SQL): SQL {
  return sql`(select ${aggregate} from ${coachRatings} where ${coachRatings.coachId} = ${coaches.id})`;
}

async function recomputeGymRatings(
  transaction: Transaction,
  gymIds: readonly string[],
): Promise<void> {
  const countsByRating = [1, 2, 3, 4, 5].map(
    (rating) => sql`count(*) filter (where ${reviews.rating} = ${rating})`,
  );
  await lockRows(transaction, gyms, gymIds);
  await transaction
    .update(gyms)
    .set({
      ratingAvg: aggregateGymReviews(sql`coalesce(round(avg(${reviews.rating}), 1), 0)`),
      ratingCount: aggregateGymReviews(sql`count(*)`),
      ratingDistribution: aggregateGymReviews(sql`array[${sql.join(countsByRating, sql`, `)}]`),
    })
    .where(inArray(gyms.id, gymIds));
}

async function recomputeCoachRatings(
  transaction: Transaction,
  coachIds: readonly string[],
): Promise<void> {
  await lockRows(transaction, coaches, coachIds);
  await transaction
    .update(coaches)
    .set({
      ratingAvg: aggregateCoachRatings(sql`coalesce(round(avg(${coachRatings.rating}), 1), 0)`),
      ratingCount: aggregateCoachRatings(sql`count(*)`),
    })
    .where(inArray(coaches.id, coachIds));
}

/**
 * Recomputes the stored ratings. Call it in the transaction that changed reviews or coach ratings,
 * after the change. Ids of deleted rows are ignored.
 */
export async function recomputeRatings(
  transaction: Transaction,
  { gymIds = [], coachIds = [] }: { gymIds?: readonly string[]; coachIds?: readonly string[] },
): Promise<void> {
  if (gymIds.length > 0) await recomputeGymRatings(transaction, gymIds);
  if (coachIds.length > 0) await recomputeCoachRatings(transaction, coachIds);
}
