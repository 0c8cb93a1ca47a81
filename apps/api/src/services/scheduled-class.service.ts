import { minutesInDay } from "date-fns/constants";
import { and, eq, gt, gte, lt, sql } from "drizzle-orm";
import { z } from "zod";
import {
  classSessionDate,
  type FilterVariant,
  getFilterValues,
  getFilterVariant,
  matchClassSession,
  matchGymAreaAndName,
} from "../db/gym-filter.js";
import { buildGymSummaryJson } from "../db/json/gym-json.js";
import { buildJsonObject, selectJsonBytes } from "../db/json/json-builders.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { coaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import { CLASS_SESSION_FIELDS, classSessions } from "../db/schema/timetables.js";
import type { ServerDependencies } from "../dependencies.js";
import { addDaysToDate } from "../domain/cairo-time.js";
import { buildPageJson, type JsonBytes } from "../lib/json-bytes.js";
import { buildPage, decodeCursor, NIL_ID, type Page } from "../lib/pagination.js";
import { dateSchema, idSchema } from "../schemas/common.schema.js";
import type { ScheduledClass, ScheduledClassQuery } from "../schemas/scheduled-class.schema.js";

const { placeholder } = sql;

const cursorSchema = z.tuple([dateSchema, z.int().min(0).max(minutesInDay), idSchema]);

const getDayStatement = definePreparedStatement(
  (database, variant: FilterVariant & Pick<ScheduledClassQuery, "orderBy" | "startsInWindow">) => {
    const sortColumn = classSessions[variant.orderBy];
    const item = buildJsonObject<ScheduledClass>({
      ...CLASS_SESSION_FIELDS,
      date: classSessionDate,
      coachName: sql`(select ${coaches.name} from ${coaches}
        where ${coaches.id} = ${classSessions.coachId})`,
      gym: buildGymSummaryJson(placeholder("publicBaseUrl")),
    });
    return database
      .select({ id: classSessions.id, sortMin: sortColumn, json: selectJsonBytes(item) })
      .from(classSessions)
      .innerJoin(gyms, eq(gyms.id, classSessions.gymId))
      .where(
        and(
          matchGymAreaAndName(variant),
          matchClassSession(variant),
          eq(classSessions.dayOfWeek, placeholder("firstDayOfWeek")),
          variant.startsInWindow
            ? gte(classSessions.startMin, placeholder("windowStartMin"))
            : undefined,
          lt(classSessions.startMin, placeholder("windowEndMin")),
          gt(classSessions.endMin, placeholder("windowStartMin")),
          sql`(${sortColumn}, ${classSessions.id}) > (${placeholder("afterMin")}, ${placeholder("afterId")})`,
        ),
      )
      .orderBy(sortColumn, classSessions.id)
      .limit(placeholder("rowLimit"));
  },
);

/** Lists the classes that overlap the window, with one query for each date that it touches. */
export async function listScheduledClasses(
  { database, config }: ServerDependencies,
  query: ScheduledClassQuery,
): Promise<JsonBytes<Page<ScheduledClass>>> {
  const { orderBy, startsInWindow, limit, windowStartMin, windowEndMin } = query;
  const [afterDate, afterMin, afterId] = decodeCursor(query.cursor, cursorSchema) ?? [
    query.date,
    -1,
    NIL_ID,
  ];
  const statement = getDayStatement(database, {
    ...getFilterVariant(query),
    orderBy,
    startsInWindow,
  });
  const rows: { date: string; sortMin: number; id: string; json: JsonBytes<ScheduledClass> }[] = [];

  for (const dayOffset of windowEndMin > minutesInDay ? [0, 1] : [0]) {
    const date = addDaysToDate(query.date, dayOffset);
    if (date < afterDate || rows.length > limit) continue;
    const dayRows = await statement.execute({
      ...getFilterValues(query, date),
      publicBaseUrl: config.publicBaseUrl,
      windowStartMin: windowStartMin - dayOffset * minutesInDay,
      windowEndMin: windowEndMin - dayOffset * minutesInDay,
      afterMin: date === afterDate ? afterMin : -1,
      afterId,
      rowLimit: limit + 1 - rows.length,
    });
    rows.push(...dayRows.map((row) => ({ ...row, date })));
  }

  const { items, nextCursor } = buildPage(rows, limit, {
    getItem: (row) => row.json,
    getSortKey: (row) => [row.date, row.sortMin, row.id],
  });
  return buildPageJson(items, { nextCursor });
}
