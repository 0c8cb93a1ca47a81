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
import { EARTH_RADIUS_M } from "../domain/visit-location.js";
import { buildPageJson, type JsonBytes } from "../lib/json-bytes.js";
import { buildPage, decodeCursor, NIL_ID, type Page } from "../lib/pagination.js";
import { idSchema } from "../schemas/common.schema.js";
import type { GymListItem, GymMarker, GymPage } from "../schemas/gym.schema.js";
import type { GymFilters, GymListQuery } from "../schemas/gym-filter.schema.js";
import { GYM_JSON_PLACEHOLDERS, getGymJsonValues } from "./gym.service.js";

const { placeholder } = sql;

interface ListVariant extends FilterVariant {
  order: "rating" | "distance";
}

// As subqueries, these are evaluated once and not for each gym.
const visitorLatSine = sql`(select sin(radians(${placeholder("lat")})))`;
const visitorLatCosine = sql`(select cos(radians(${placeholder("lat")})))`;

/** The spherical law of cosines, for the angle between the visitor and the gym. */
const angleCosine = sql`(sin(radians(${gyms.lat})) * ${visitorLatSine}
  + cos(radians(${gyms.lat})) * ${visitorLatCosine}
    * cos(radians(${gyms.lng} - ${placeholder("lng")})))`;
const distanceM = sql`round(${EARTH_RADIUS_M} * acos(greatest(-1, least(1, ${angleCosine}))))`;

/** The highest value comes first in either order. */
const SORT_VALUES = { rating: gyms.ratingScore, distance: angleCosine };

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

/**
 * Returns one row for each gym. Row `limit + 1` only shows that a next page exists, so its `json` is
 * null. An empty page has one row, for `totalCount`, in which `isGym` is false.
 */
const getListStatement = definePreparedStatement((database, variant: ListVariant) => {
  // A filter that reads other tables runs once. A cheaper one runs again for the page, which then
  // reads the index of its order.
  const isMatchCostly = variant.hasClassFilter || variant.hasQuery;
  const item = buildJsonObject<GymListItem>(
    buildListItemFields(variant),
    sql`from ${gyms} where ${gyms.id} = result.id and item_number <= ${placeholder("limit")}`,
  );
  return database
    .select({
      totalCount: sql<number>`total_count`,
      isGym: sql<boolean>`id is not null`,
      sortValue: sql<number>`sort_value`,
      id: sql<string>`id`,
      json: selectJsonBytes(item),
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
      select *, row_number() over (order by sort_value desc, id desc) as item_number
      from (select count(*)::int as total_count from matches) total left join page on true
    ) result`)
    .orderBy(sql`sort_value desc, id desc`);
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

  const gymRows = rows.filter((row) => row.isGym);
  const { items, nextCursor } = buildPage(gymRows, limit, {
    getItem: (row) => row.json,
    getSortKey: (row) => [order, row.sortValue, row.id],
  });
  return buildPageJson(items, { nextCursor, totalCount: rows[0]?.totalCount ?? 0 });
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
