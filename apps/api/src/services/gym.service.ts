import { and, eq, sql } from "drizzle-orm";
import { buildGymJson, type GymJsonOptions } from "../db/json/gym-json.js";
import { selectJsonBytes } from "../db/json/json-builders.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { gyms } from "../db/schema/gyms.js";
import { isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { getCairoDate } from "../domain/cairo-time.js";
import { createNotFoundError } from "../lib/api-error.js";
import type { JsonBytes } from "../lib/json-bytes.js";
import type { Gym } from "../schemas/gym.schema.js";

/** For prepared statements; `getGymJsonValues` fills them. */
export const GYM_JSON_PLACEHOLDERS: GymJsonOptions = {
  publicBaseUrl: sql.placeholder("publicBaseUrl"),
  today: sql.placeholder("today"),
};

export function getGymJsonValues({
  config,
  clock,
}: ServerDependencies): Record<keyof GymJsonOptions, string> {
  return { publicBaseUrl: config.publicBaseUrl, today: getCairoDate(clock.getCurrentTime()) };
}

const getGymStatement = definePreparedStatement((database) =>
  database
    .select({ json: selectJsonBytes(buildGymJson(GYM_JSON_PLACEHOLDERS)) })
    .from(gyms)
    .where(and(eq(gyms.id, sql.placeholder("gymId")), isGymPublic)),
);

async function findPublicGymJson(
  dependencies: ServerDependencies,
  gymId: string,
): Promise<JsonBytes<Gym> | undefined> {
  const values = { gymId, ...getGymJsonValues(dependencies) };
  const [row] = await getGymStatement(dependencies.database).execute(values);
  return row?.json;
}

/** Throws a 404 unless the gym is public. */
export async function getPublicGymJson(
  dependencies: ServerDependencies,
  gymId: string,
): Promise<JsonBytes<Gym>> {
  const json = await findPublicGymJson(dependencies, gymId);
  if (!json) throw createNotFoundError("gym");
  return json;
}

export async function findPublicGym(
  dependencies: ServerDependencies,
  gymId: string,
): Promise<Gym | undefined> {
  const json = await findPublicGymJson(dependencies, gymId);
  return json && JSON.parse(json.toString());
}
