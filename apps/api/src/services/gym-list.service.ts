import { and, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import {
  classSessionDate,
  type FilterVariant,
  fromMatchingClassSessions,
  getFilterValues,
  getFilterVariant,
  matchGym,
} from "../db/gym-filter.js";
import { buildGymFields } from "../db/json/gym-json.js";
import { buildJsonObject, castToJsonText } from "../db/json/json-builders.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { gyms } from "../db/schema/gyms.js";
import { classSessions } from "../db/schema/timetables.js";
import type { ServerDependencies } from "../dependencies.js";
import { getCairoDate } from "../domain/cairo-time.js";
import type { JsonText } from "../lib/json-text.js";
import { buildPage, decodeCursor, type Page } from "../lib/pagination.js";
import { idSchema } from "../schemas/common.schema.js";
import type { GymListItem, GymMarker, GymPage } from "../schemas/gym.schema.js";
import type { GymFilters, GymListQuery } from "../schemas/gym-filter.schema.js";
import { GYM_JSON_PLACEHOLDERS, getGymJsonValues } from "./gym.service.js";

const { placeholder } = sql;

interface ListVariant extends FilterVariant {
  order: "rating" | "distance";
}

/** The haversine distance from the visitor, on a sphere with a diameter of 12,742 km. */
const distanceM = sql`round(12742000 * asin(least(1, sqrt(
  sind((${gyms.lat} - ${placeholder("lat")}) / 2) ^ 2
  + cosd(${gyms.lat}) * cosd(${placeholder("lat")})
    * sind((${gyms.lng} - ${placeholder("lng")}) / 2) ^ 2))))`;

function buildListItemJson(variant: ListVariant): SQL<GymListItem> {
  const matchingIds = sql`array(select ${classSessions.id} ${fromMatchingClassSessions(variant)}
    order by ${classSessionDate}, ${classSessions.startMin}, ${classSessions.id})`;
  return buildJsonObject<GymListItem>({
    ...buildGymFields(GYM_JSON_PLACEHOLDERS),
    matchingClassSessionIds: variant.hasClassFilter ? matchingIds : sql`'[]'::json`,
    distanceM: variant.order === "distance" ? distanceM : sql`null`,
  });
}

const getListStatement = definePreparedStatement((database, variant: ListVariant) => {
  const sortValue = variant.order === "distance" ? distanceM : sql`-${gyms.ratingScore}`;
  const matches = database.$with("matches").as(
    database
      .select({ id: gyms.id, sortValue: sql<number>`${sortValue}`.as("sort_value") })
      .from(gyms)
      .where(matchGym(variant)),
  );
  const total = database
    .select({ count: sql<number>`count(*)::int`.as("total_count") })
    .from(matches)
    .as("total");
  const page = database
    .select()
    .from(matches)
    .where(
      sql`(${matches.sortValue}, ${matches.id}) > (${placeholder("afterSortValue")}, ${placeholder("afterId")})`,
    )
    .orderBy(sql`${matches.sortValue}`, matches.id)
    .limit(placeholder("rowLimit"))
    .as("page");
  return database
    .with(matches)
    .select({
      totalCount: total.count,
      id: gyms.id,
      sortValue: page.sortValue,
      json: castToJsonText(buildListItemJson(variant)),
    })
    .from(total)
    .leftJoin(page, sql`true`)
    .leftJoin(gyms, and(sql`${gyms.id} = ${page.id}`))
    .orderBy(sql`${page.sortValue}`, page.id);
});

export async function listGyms(
  dependencies: ServerDependencies,
  query: GymListQuery,
): Promise<JsonText<GymPage>> {
  const { lat, lng, limit } = query;
  const order = lat === undefined ? "rating" : "distance";
  const cursorSchema = z.tuple([z.literal(order), z.number(), idSchema]);
  const [, afterSortValue = -Infinity, afterId = null] =
    decodeCursor(query.cursor, cursorSchema) ?? [];
  const jsonValues = getGymJsonValues(dependencies);
  const statement = getListStatement(dependencies.database, { ...getFilterVariant(query), order });
  const rows = await statement.execute({
    ...jsonValues,
    ...getFilterValues(query, jsonValues.today),
    lat,
    lng,
    afterSortValue,
    afterId,
    rowLimit: limit + 1,
  });
  const { items, nextCursor } = buildPage(
    rows.filter((row) => row.id !== null),
    limit,
    {
      getItem: (row) => row.json,
      getSortKey: (row) => [order, row.sortValue, String(row.id)],
    },
  );
  return `{"items":[${items.join(",")}],"nextCursor":${JSON.stringify(nextCursor)},"totalCount":${rows[0]?.totalCount}}`;
}

const getMarkersStatement = definePreparedStatement((database, variant: FilterVariant) =>
  database
    .select({ id: gyms.id, lat: sql<number>`${gyms.lat}`, lng: sql<number>`${gyms.lng}` })
    .from(gyms)
    .where(matchGym(variant)),
);

export async function listGymMarkers(
  { database, clock }: ServerDependencies,
  filters: GymFilters,
): Promise<Page<GymMarker>> {
  const values = getFilterValues(filters, getCairoDate(clock.getCurrentTime()));
  const items = await getMarkersStatement(database, getFilterVariant(filters)).execute(values);
  return { items, nextCursor: null };
}
