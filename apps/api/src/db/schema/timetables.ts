import { type SQL, sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { LEVELS, PRICE_UNITS, TIMETABLE_KINDS } from "../../domain/enums.js";
import { NUMBER_RANGES, TEXT_LENGTHS } from "../../domain/limits.js";
import type { ClassSession } from "../../schemas/gym.schema.js";
import { checkLength, checkRange, idColumn } from "../columns.js";
import { buildStoredJsonObject, type JsonFields } from "../json/json-builders.js";
import { gyms, sportEnum } from "./gyms.js";

export const levelEnum = pgEnum("level", LEVELS);
export const priceUnitEnum = pgEnum("price_unit", PRICE_UNITS);
export const timetableKindEnum = pgEnum("timetable_kind", TIMETABLE_KINDS);

/**
 * Drizzle cannot declare two more constraints, so drizzle/0002_class_session_coach.sql does:
 * `class_sessions_coach_overlap` and the foreign key `class_sessions_coach_link`.
 */
export const classSessions = pgTable(
  "class_sessions",
  {
    ...idColumn,
    gymId: uuid()
      .notNull()
      .references(() => gyms.id, { onDelete: "cascade" }),
    coachId: uuid(),
    timetableKind: timetableKindEnum().notNull().default("regular"),
    /** 0 is Saturday. */
    dayOfWeek: integer().notNull(),
    /** Minutes after midnight in Cairo. The range includes `startMin` and excludes `endMin`. */
    startMin: integer().notNull(),
    endMin: integer().notNull(),
    sport: sportEnum().notNull(),
    level: levelEnum().notNull(),
    isWomenOnly: boolean().notNull().default(false),
    isForKids: boolean().notNull().default(false),
    priceEgp: integer(),
    priceUnit: priceUnitEnum().notNull().default("class"),
    title: text().notNull(),
    /** The row as a `ClassSession`. Serializing classes at each read doubles a gym list's cost. */
    json: json()
      .notNull()
      .generatedAlwaysAs((): SQL => buildStoredJsonObject(CLASS_SESSION_FIELDS)),
  },
  (table) => {
    // The first three indexes hold every column that the class filters read.
    const { gymId, dayOfWeek, sport } = table;
    const times = [table.startMin, table.endMin];
    const categories = [table.level, table.timetableKind, table.isWomenOnly, table.isForKids];
    return [
      index("class_sessions_gym_index").on(gymId, dayOfWeek, ...times, sport, ...categories),
      index("class_sessions_day_index").on(dayOfWeek, gymId, ...times, sport, ...categories),
      index("class_sessions_sport_index").on(sport, dayOfWeek, gymId, ...times, ...categories),
      index("class_sessions_coach_index").on(table.coachId),
      index("class_sessions_start_index").on(
        table.dayOfWeek,
        table.startMin,
        table.id,
        table.endMin,
      ),
      index("class_sessions_end_index").on(table.dayOfWeek, table.endMin, table.id, table.startMin),
      checkLength("class_sessions_title_length", table.title, TEXT_LENGTHS.classTitle),
      checkRange("class_sessions_day_range", table.dayOfWeek, NUMBER_RANGES.dayOfWeek),
      checkRange("class_sessions_start_range", table.startMin, NUMBER_RANGES.startMin),
      checkRange("class_sessions_end_range", table.endMin, NUMBER_RANGES.endMin),
      checkRange("class_sessions_price_range", table.priceEgp, NUMBER_RANGES.priceEgp),
      check("class_sessions_times_ordered", sql`${table.startMin} < ${table.endMin}`),
    ];
  },
);

export type ClassSessionRow = typeof classSessions.$inferSelect;

export const CLASS_SESSION_FIELDS = {
  id: classSessions.id,
  coachId: classSessions.coachId,
  title: classSessions.title,
  sport: classSessions.sport,
  dayOfWeek: classSessions.dayOfWeek,
  startMin: classSessions.startMin,
  endMin: classSessions.endMin,
  level: classSessions.level,
  priceEgp: classSessions.priceEgp,
  priceUnit: classSessions.priceUnit,
  isWomenOnly: classSessions.isWomenOnly,
  isForKids: classSessions.isForKids,
  timetableKind: classSessions.timetableKind,
} satisfies JsonFields<ClassSession>;

/** A range of Cairo dates, both included, on which the gym holds no classes. */
export const gymClosures = pgTable(
  "gym_closures",
  {
    ...idColumn,
    gymId: uuid()
      .notNull()
      .references(() => gyms.id, { onDelete: "cascade" }),
    startDate: date().notNull(),
    endDate: date().notNull(),
    note: text(),
  },
  (table) => [
    index("gym_closures_gym_index").on(table.gymId, table.endDate),
    checkLength("gym_closures_note_length", table.note, TEXT_LENGTHS.closureNote),
    check("gym_closures_dates_ordered", sql`${table.startDate} <= ${table.endDate}`),
  ],
);
