import { and, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import {
  buildCoachSummaryFields,
  buildGymSummaryFields,
  buildTimetableFields,
} from "../db/json/gym-json.js";
import { buildJsonArray, buildJsonObject } from "../db/json/json-builders.js";
import { getNameSearchValues, matchName } from "../db/name-search.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { coaches, gymCoaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import { classSessions } from "../db/schema/timetables.js";
import { isCoachPublic, isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { createNotFoundError } from "../lib/api-error.js";
import { buildPage, decodeCursor, type Page } from "../lib/pagination.js";
import { idSchema } from "../schemas/common.schema.js";
import type {
  Coach,
  CoachGym,
  CoachListItem,
  CoachSearchQuery,
} from "../schemas/public-coach.schema.js";
import { GYM_JSON_PLACEHOLDERS, getGymJsonValues } from "./gym.service.js";

const { placeholder } = sql;
const { publicBaseUrl, today } = GYM_JSON_PLACEHOLDERS;

const cursorSchema = z.tuple([z.int32(), idSchema]);

const FROM_COACH_GYMS = sql`from ${gymCoaches} join ${gyms} on ${gyms.id} = ${gymCoaches.gymId}
  where ${gymCoaches.coachId} = ${coaches.id} and ${gymCoaches.status} = 'active' and ${isGymPublic}
  order by ${gymCoaches.createdAt}, ${gyms.id}`;

const isAfterCursor = sql`(${coaches.ratingCount}, ${coaches.id})
  < (${placeholder("afterRatingCount")}, ${placeholder("afterId")})`;

const MOST_RATED_FIRST = [desc(coaches.ratingCount), desc(coaches.id)];

const getSearchStatement = definePreparedStatement((database, hasCursor: boolean) => {
  // Sorting in a subquery limits the gym lookup of `isCoachPublic` to the rows of one page.
  const sortedMatches = database
    .select()
    .from(coaches)
    .where(and(matchName(coaches.searchName), hasCursor ? isAfterCursor : undefined))
    .orderBy(...MOST_RATED_FIRST)
    .as("coaches");
  const coach = buildJsonObject<CoachListItem>({
    ...buildCoachSummaryFields(publicBaseUrl),
    sports: coaches.sports,
    gymNames: sql`array(select ${gyms.name} ${FROM_COACH_GYMS})`,
  });
  return database
    .select({ coach })
    .from(sortedMatches)
    .where(isCoachPublic)
    .orderBy(...MOST_RATED_FIRST)
    .limit(placeholder("rowLimit"));
});

/** Lists the public coaches whose name matches, the most rated first. */
export async function searchCoaches(
  { database, config }: ServerDependencies,
  { query, cursor, limit }: CoachSearchQuery,
): Promise<Page<CoachListItem>> {
  const [afterRatingCount, afterId] = decodeCursor(cursor, cursorSchema) ?? [];
  const rows = await getSearchStatement(database, cursor !== undefined).execute({
    ...getNameSearchValues(query),
    publicBaseUrl: config.publicBaseUrl,
    afterRatingCount,
    afterId,
    rowLimit: limit + 1,
  });
  return buildPage(rows, limit, {
    getItem: ({ coach }) => coach,
    getSortKey: ({ coach }) => [coach.ratingCount, coach.id],
  });
}

const getCoachStatement = definePreparedStatement((database) =>
  database
    .select({
      coach: buildJsonObject<Coach>({
        ...buildCoachSummaryFields(publicBaseUrl),
        bio: coaches.bio,
        experienceYears: coaches.experienceYears,
        sports: coaches.sports,
        whatsapp: coaches.whatsapp,
        gyms: buildJsonArray<CoachGym>(
          {
            ...buildGymSummaryFields(publicBaseUrl),
            whatsapp: gyms.whatsapp,
            ...buildTimetableFields(today, eq(classSessions.coachId, coaches.id)),
          },
          FROM_COACH_GYMS,
        ),
      }),
    })
    .from(coaches)
    .where(and(eq(coaches.id, placeholder("coachId")), isCoachPublic)),
);

export async function getPublicCoach(
  dependencies: ServerDependencies,
  coachId: string,
): Promise<Coach> {
  const values = { coachId, ...getGymJsonValues(dependencies) };
  const [row] = await getCoachStatement(dependencies.database).execute(values);
  if (!row) throw createNotFoundError("coach");
  return row.coach;
}
