import { and, eq } from "drizzle-orm";
import { gyms } from "../db/schema/gyms.js";
import { savedGyms } from "../db/schema/saved-gyms.js";
import { buildTimePaging } from "../db/time-cursor.js";
import { isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { createNotFoundError } from "../lib/api-error.js";
import { buildPageJson, type JsonBytes } from "../lib/json-bytes.js";
import { buildPage, type Page } from "../lib/pagination.js";
import type { PageQuery } from "../schemas/common.schema.js";
import type { Gym } from "../schemas/gym.schema.js";
import { getPublicGymsJson } from "./gym.service.js";

/** Returns the public gyms that the user saved, most recently saved first. */
export async function listSavedGyms(
  dependencies: ServerDependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonBytes<Page<Gym>>> {
  const { isAfterCursor, order } = buildTimePaging(
    { time: savedGyms.createdAt, id: savedGyms.gymId, direction: "desc" },
    cursor,
  );
  const rows = await dependencies.database
    .select({ gymId: savedGyms.gymId, createdAt: savedGyms.createdAt })
    .from(savedGyms)
    .innerJoin(gyms, eq(gyms.id, savedGyms.gymId))
    .where(and(eq(savedGyms.userId, userId), isGymPublic, isAfterCursor))
    .orderBy(order)
    .limit(limit + 1);
  const { items: gymIds, nextCursor } = buildPage(rows, limit, {
    getItem: (row) => row.gymId,
    getSortKey: (row) => [row.createdAt.getTime(), row.gymId],
  });
  return buildPageJson(await getPublicGymsJson(dependencies, gymIds), { nextCursor });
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
