import { and, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import { gyms } from "../db/schema/gyms.js";
import { savedGyms } from "../db/schema/saved-gyms.js";
import { isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { createNotFoundError } from "../lib/api-error.js";
import { buildPage, decodeCursor, type Page } from "../lib/pagination.js";
import { idSchema, type PageQuery } from "../schemas/common.schema.js";
import type { Gym } from "../schemas/gym.schema.js";
import { getPublicGyms } from "./gym.service.js";

// ISO 8601 allows a year 0, which PostgreSQL rejects.
const sortKeySchema = z.tuple([z.iso.datetime({ precision: 3 }).startsWith("2"), idSchema]);

/** Returns the public gyms that the user saved, most recently saved first. */
export async function listSavedGyms(
  dependencies: ServerDependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Gym>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const isAfterCursor =
    sortKey && sql`(${savedGyms.createdAt}, ${savedGyms.gymId}) < (${sortKey[0]}, ${sortKey[1]})`;
  const rows = await dependencies.database
    .select({ gymId: savedGyms.gymId, createdAt: savedGyms.createdAt })
    .from(savedGyms)
    .innerJoin(gyms, eq(gyms.id, savedGyms.gymId))
    .where(and(eq(savedGyms.userId, userId), isGymPublic, isAfterCursor))
    .orderBy(desc(savedGyms.createdAt), desc(savedGyms.gymId))
    .limit(limit + 1);
  const { items: gymIds, nextCursor } = buildPage(rows, limit, {
    getItem: (row) => row.gymId,
    getSortKey: (row) => [row.createdAt.toISOString(), row.gymId],
  });
  return { items: await getPublicGyms(dependencies, gymIds), nextCursor };
}

export async function listSavedGymIds(
  { database }: ServerDependencies,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: gyms.id })
    .from(savedGyms)
    .innerJoin(gyms, eq(gyms.id, savedGyms.gymId))
    .where(and(eq(savedGyms.userId, userId), isGymPublic));
  return rows.map(({ id }) => id);
}

export async function saveGym(
  { database, clock }: ServerDependencies,
  userId: string,
  gymId: string,
): Promise<void> {
  const publicGymCount = await database.$count(gyms, and(eq(gyms.id, gymId), isGymPublic));
  if (publicGymCount === 0) throw createNotFoundError("gym");
  await database
    .insert(savedGyms)
    .values({ userId, gymId, createdAt: clock.getCurrentTime() })
    .onConflictDoNothing();
}

export async function unsaveGym(
  { database }: ServerDependencies,
  userId: string,
  gymId: string,
): Promise<void> {
  await database
    .delete(savedGyms)
    .where(and(eq(savedGyms.userId, userId), eq(savedGyms.gymId, gymId)));
}
