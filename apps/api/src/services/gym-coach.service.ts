import { and, eq, ne, sql } from "drizzle-orm";
import { type CoachLinkKey, isLinkActive, matchCoachLink } from "../db/coach-links.js";
import { getOnlyRow, type Queryable, runTransaction, type Transaction } from "../db/database.js";
import { COACH_LINK_FIELDS } from "../db/json/coach-link-json.js";
import { buildCoachSummaryFields } from "../db/json/gym-json.js";
import { buildJsonObject } from "../db/json/json-builders.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { type CoachRow, coaches, gymCoaches } from "../db/schema/coaches.js";
import type { ServerDependencies } from "../dependencies.js";
import { normalizeSearchText } from "../domain/search-text.js";
import { ApiError, createNotFoundError, createValidationError } from "../lib/api-error.js";
import type { Page } from "../lib/pagination.js";
import type { GymCoach } from "../schemas/gym-coach.schema.js";
import { getOwnedGym, lockOwnedGym } from "./gym-ownership.service.js";

const MAX_COACHES_PER_GYM = 50;

/** A coach at a gym, and the user who acts as that gym's owner. */
export interface GymCoachRequest extends CoachLinkKey {
  userId: string;
}

/** Call it with the gym locked. Invitations do not count, or strangers could fill a gym. */
export async function assertBelowCoachLimit(
  transaction: Transaction,
  gymId: string,
): Promise<void> {
  const coachCount = await transaction.$count(
    gymCoaches,
    and(eq(gymCoaches.gymId, gymId), isLinkActive),
  );
  if (coachCount >= MAX_COACHES_PER_GYM) {
    const message = `A gym has at most ${MAX_COACHES_PER_GYM} coaches.`;
    throw new ApiError(422, "coach_limit_reached", message, {
      params: { max: MAX_COACHES_PER_GYM },
    });
  }
}

/** Keeps a timetable's coaches distinguishable, and makes a retried request add no duplicate. */
async function assertNameAvailable(
  transaction: Transaction,
  { gymId, coachId, name }: { gymId: string; coachId?: string; name: string },
): Promise<void> {
  const [duplicate] = await transaction
    .select({ id: coaches.id })
    .from(gymCoaches)
    .innerJoin(coaches, eq(coaches.id, gymCoaches.coachId))
    .where(
      and(
        eq(gymCoaches.gymId, gymId),
        isLinkActive,
        eq(coaches.searchName, normalizeSearchText(name)),
        coachId ? ne(coaches.id, coachId) : undefined,
      ),
    );
  if (duplicate) throw createValidationError({ field: "name", code: "coach_name_taken" });
}

async function getActiveCoach(transaction: Transaction, link: CoachLinkKey): Promise<CoachRow> {
  const [row] = await transaction
    .select({ coach: coaches })
    .from(gymCoaches)
    .innerJoin(coaches, eq(coaches.id, gymCoaches.coachId))
    .where(and(matchCoachLink(link), isLinkActive));
  if (!row) throw createNotFoundError("coach");
  return row.coach;
}

const getGymCoachesStatement = definePreparedStatement(
  (database, variant: { hasCoachId: boolean }) =>
    database
      .select({
        gymCoach: buildJsonObject<GymCoach>({
          ...buildCoachSummaryFields(sql.placeholder("publicBaseUrl")),
          ...COACH_LINK_FIELDS,
          experienceYears: coaches.experienceYears,
          sports: coaches.sports,
          hasAccount: sql`${coaches.userId} is not null`,
        }),
      })
      .from(gymCoaches)
      .innerJoin(coaches, eq(coaches.id, gymCoaches.coachId))
      .where(
        and(
          eq(gymCoaches.gymId, sql.placeholder("gymId")),
          variant.hasCoachId ? eq(gymCoaches.coachId, sql.placeholder("coachId")) : undefined,
        ),
      )
      .orderBy(gymCoaches.createdAt, coaches.id),
);

async function selectGymCoaches(
  database: Queryable,
  publicBaseUrl: string,
  { gymId, coachId }: { gymId: string; coachId?: string },
): Promise<GymCoach[]> {
  const statement = getGymCoachesStatement(database, { hasCoachId: coachId !== undefined });
  const rows = await statement.execute({ gymId, coachId, publicBaseUrl });
  return rows.map(({ gymCoach }) => gymCoach);
}

/** Lists the gym's active and invited coaches for its owner, the oldest link first. */
export async function listGymCoaches(
  { database, config }: ServerDependencies,
  { gymId, userId }: { gymId: string; userId: string },
): Promise<Page<GymCoach>> {
  await getOwnedGym(database, gymId, userId);
  const items = await selectGymCoaches(database, config.publicBaseUrl, { gymId });
  return { items, nextCursor: null };
}

export function addCoachByName(
  { database, config, clock }: ServerDependencies,
  { gymId, userId, name }: { gymId: string; userId: string; name: string },
): Promise<GymCoach> {
  return runTransaction(database, async (transaction) => {
    await lockOwnedGym(transaction, gymId, userId);
    await assertBelowCoachLimit(transaction, gymId);
    await assertNameAvailable(transaction, { gymId, name });

    const createdAt = clock.getCurrentTime();
    const { coachId } = getOnlyRow(
      await transaction
        .insert(coaches)
        .values({ managingGymId: gymId, name, searchName: normalizeSearchText(name), createdAt })
        .returning({ coachId: coaches.id }),
    );
    await transaction.insert(gymCoaches).values({ gymId, coachId, status: "active", createdAt });
    return getOnlyRow(
      await selectGymCoaches(transaction, config.publicBaseUrl, { gymId, coachId }),
    );
  });
}

export function renameCoach(
  { database, config }: ServerDependencies,
  { userId, name, ...link }: GymCoachRequest & { name: string },
): Promise<GymCoach> {
  return runTransaction(database, async (transaction) => {
    await lockOwnedGym(transaction, link.gymId, userId);
    const coach = await getActiveCoach(transaction, link);
    if (coach.userId !== null) {
      throw new ApiError(403, "forbidden", "A coach with an account edits their own name.");
    }
    await assertNameAvailable(transaction, { ...link, name });

    await transaction
      .update(coaches)
      .set({ name, searchName: normalizeSearchText(name) })
      .where(eq(coaches.id, coach.id));
    return getOnlyRow(await selectGymCoaches(transaction, config.publicBaseUrl, link));
  });
}

/** Ends the link, which clears the coach of the gym's classes through a foreign key. */
export function removeGymCoach(
  { database }: ServerDependencies,
  { userId, ...link }: GymCoachRequest,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockOwnedGym(transaction, link.gymId, userId);
    const coach = await getActiveCoach(transaction, link);

    await transaction.delete(gymCoaches).where(matchCoachLink(link));
    if (coach.userId === null) await transaction.delete(coaches).where(eq(coaches.id, coach.id));
  });
}
