import { and, desc, eq, sql } from "drizzle-orm";
import { buildGymJson } from "../db/json/gym-json.js";
import { selectJsonBytes } from "../db/json/json-builders.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { gyms } from "../db/schema/gyms.js";
import { savedGyms } from "../db/schema/saved-gyms.js";
import { decodeTimeCursor } from "../db/time-cursor.js";
import { isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { createNotFoundError } from "../lib/api-error.js";
import { buildPageJson, type JsonBytes } from "../lib/json-bytes.js";
import { buildPage, type Page } from "../lib/pagination.js";
import type { PageQuery } from "../schemas/common.schema.js";
import type { Gym } from "../schemas/gym.schema.js";
import { GYM_JSON_PLACEHOLDERS, getGymJsonValues } from "./gym.service.js";

const { placeholder } = sql;

const isSavedAndPublic = and(eq(savedGyms.userId, placeholder("userId")), isGymPublic);
const isAfterCursor = sql`(${savedGyms.createdAt}, ${savedGyms.gymId})
  < (${placeholder("afterTime")}, ${placeholder("afterId")})`;

const getSavedGymsStatement = definePreparedStatement((database, hasCursor: boolean) =>
  database
    .select({
      gymId: savedGyms.gymId,
      createdAt: savedGyms.createdAt,
      json: selectJsonBytes(buildGymJson(GYM_JSON_PLACEHOLDERS)),
    })
    .from(savedGyms)
    .innerJoin(gyms, eq(gyms.id, savedGyms.gymId))
    .where(and(isSavedAndPublic, hasCursor ? isAfterCursor : undefined))
    .orderBy(desc(savedGyms.createdAt), desc(savedGyms.gymId))
    .limit(placeholder("rowLimit")),
);

/** Returns the public gyms that the user saved, most recently saved first. */
export async function listSavedGyms(
  dependencies: ServerDependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonBytes<Page<Gym>>> {
  const rows = await getSavedGymsStatement(dependencies.database, cursor !== undefined).execute({
    ...getGymJsonValues(dependencies),
    ...decodeTimeCursor(cursor),
    userId,
    rowLimit: limit + 1,
  });
  const { items, nextCursor } = buildPage(rows, limit, {
    getItem: (row) => row.json,
    getSortKey: (row) => [row.createdAt.getTime(), row.gymId],
  });
  return buildPageJson(items, { nextCursor });
}

const getSavedGymIdsStatement = definePreparedStatement((database) =>
  database
    .select({ id: gyms.id })
    .from(savedGyms)
    .innerJoin(gyms, eq(gyms.id, savedGyms.gymId))
    .where(isSavedAndPublic),
);

export async function listSavedGymIds(
  { database }: ServerDependencies,
  userId: string,
): Promise<string[]> {
  const rows = await getSavedGymIdsStatement(database).execute({ userId });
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
