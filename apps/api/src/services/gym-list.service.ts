import { sql } from "drizzle-orm";
import { z } from "zod";
import { getOnlyRow } from "../db/database.js";
import {
  classSessionDate,
  type FilterVariant,
  fromMatchingClassSessions,
  getFilterValues,
  getFilterVariant,
  matchGym,
} from "../db/gym-filter.js";
import { buildGymFields, CLASS_ORDER_WITHIN_DAY } from "../db/json/gym-json.js";
import {
  buildJsonArray,
  buildJsonObject,
  type JsonFields,
  selectJsonBytes,
} from "../db/json/json-builders.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { gyms } from "../db/schema/gyms.js";
import { classSessions } from "../db/schema/timetables.js";
import type { ServerDependencies } from "../dependencies.js";
import { getCairoDate } from "../domain/cairo-time.js";
import { buildPageJson, type JsonBytes } from "../lib/json-bytes.js";
import { decodeCursor, getNextCursor, NIL_ID, type Page } from "../lib/pagination.js";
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
  sin(radians(${gyms.lat} - ${placeholder("lat")}) / 2) ^ 2
  + cos(radians(${gyms.lat})) * cos(radians(${placeholder("lat")}))
    * sin(radians(${gyms.lng} - ${placeholder("lng")}) / 2) ^ 2))))`;

/** The highest value comes first in either order. */
const SORT_VALUES = { rating: gyms.ratingScore, distance: sql`-${distanceM}` };

function buildListItemFields(variant: ListVariant): JsonFields<GymListItem> {
  const matchingIds = sql`array(select ${classSessions.id} ${fromMatchingClassSessions(variant)}
    order by ${classSessionDate}, ${CLASS_ORDER_WITHIN_DAY})`;
  return {
    ...buildGymFields(GYM_JSON_PLACEHOLDERS),
    matchingClassSessionIds:
      variant.hasClassFilter || variant.hasSport ? matchingIds : sql`'[]'::json`,
    distanceM: variant.order === "distance" ? distanceM : sql`null`,
  };
}

const getListStatement = definePreparedStatement((database, variant: ListVariant) => {
  // Distances, and a filter that reads other tables, are computed once. A cheaper match runs again
  // for the page, where it can follow the rating index and stop after `limit` rows.
  const isMatchCostly = variant.hasClassFilter || variant.hasQuery || variant.order === "distance";
  const items = buildJsonArray(
    buildListItemFields(variant),
    sql`from page join ${gyms} on ${gyms.id} = page.id
      order by sort_value desc, page.id desc limit ${placeholder("limit")}`,
  );
  return database
    .select({
      totalCount: sql<number>`total_count`,
      sortKeys: sql<[sortValue: number, id: string][]>`sort_keys`,
      itemsJson: selectJsonBytes(sql<GymListItem[]>`items`),
    })
    .from(sql`(
      with matches as ${isMatchCostly ? sql`materialized` : sql`not materialized`} (
        select ${gyms.id}, ${SORT_VALUES[variant.order]} as sort_value
        from ${gyms} where ${matchGym(variant)}
      ), page as (
        select * from matches
        where (sort_value, id) < (${placeholder("afterSortValue")}, ${placeholder("afterId")})
        order by sort_value desc, id desc limit ${placeholder("limit")} + 1
      )
      select
        (select count(*)::int from matches) as total_count,
        array_to_json(array(select json_build_array(sort_value, id) from page
          order by sort_value desc, id desc)) as sort_keys,
        ${items} as items
    ) result`);
});

export async function listGyms(
  dependencies: ServerDependencies,
  query: GymListQuery,
): Promise<JsonBytes<GymPage>> {
  const { lat, lng, limit } = query;
  const order = lat === undefined ? "rating" : "distance";
  const cursor = decodeCursor(query.cursor, z.tuple([z.literal(order), z.number(), idSchema]));
  const [, afterSortValue, afterId] = cursor ?? [order, Infinity, NIL_ID];
  const jsonValues = getGymJsonValues(dependencies);

  const statement = getListStatement(dependencies.database, { ...getFilterVariant(query), order });
  const rows = await statement.execute({
    ...jsonValues,
    ...getFilterValues(query, jsonValues.today),
    lat,
    lng,
    afterSortValue,
    afterId,
    limit,
  });

  const { itemsJson, sortKeys, totalCount } = getOnlyRow(rows);
  const nextCursor = getNextCursor(sortKeys, limit, (sortKey) => [order, ...sortKey]);
  return buildPageJson(itemsJson, { nextCursor, totalCount });
}

const getMarkersStatement = definePreparedStatement((database, variant: FilterVariant) => {
  const items = buildJsonArray<GymMarker>(
    { id: gyms.id, lat: gyms.lat, lng: gyms.lng },
    sql`from ${gyms} where ${matchGym(variant)}`,
  );
  const page = buildJsonObject<Page<GymMarker>>({ items, nextCursor: sql`null` });
  return database
    .select({ json: selectJsonBytes(sql<Page<GymMarker>>`page`) })
    .from(sql`${page} result (page)`);
});

export async function listGymMarkers(
  { database, clock }: ServerDependencies,
  filters: GymFilters,
): Promise<JsonBytes<Page<GymMarker>>> {
  const values = getFilterValues(filters, getCairoDate(clock.getCurrentTime()));
  return getOnlyRow(await getMarkersStatement(database, getFilterVariant(filters)).execute(values))
    .json;
}
