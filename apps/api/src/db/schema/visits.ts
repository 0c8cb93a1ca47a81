import { sql } from "drizzle-orm";
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { NUMBER_RANGES } from "../../domain/limits.js";
import { checkRange, idColumn, WITH_TIME_ZONE } from "../columns.js";
import { gyms } from "./gyms.js";
import { users } from "./users.js";

export const visits = pgTable(
  "visits",
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    gymId: uuid()
      .notNull()
      .references(() => gyms.id, { onDelete: "cascade" }),
    codeVersion: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    verifiedAt: timestamp(WITH_TIME_ZONE).notNull(),
    /** The Cairo date of `verifiedAt`. */
    day: date().notNull(),
    /**
     * When the visit was used for a review. It is stored here, and not read from the review, so
     * that deleting the review neither frees the visit nor resets the 30-day limit.
     */
    reviewedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    unique("visits_user_gym_day_unique").on(table.userId, table.gymId, table.day),
    index("visits_gym_index").on(table.gymId),
    checkRange("visits_lat_range", table.lat, NUMBER_RANGES.lat),
    checkRange("visits_lng_range", table.lng, NUMBER_RANGES.lng),
    check("visits_accuracy_not_negative", sql`${table.accuracyM} >= 0`),
  ],
);

export type VisitRow = typeof visits.$inferSelect;
