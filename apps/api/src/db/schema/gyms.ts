import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { GYM_STATUSES, SPORTS } from "../../domain/enums.js";
import { NUMBER_RANGES, TEXT_LENGTHS } from "../../domain/limits.js";
import {
  checkLength,
  checkRange,
  checkWhatsappNumber,
  createdAtColumn,
  idColumn,
  ratingColumns,
  WITH_TIME_ZONE,
} from "../columns.js";
import { users } from "./users.js";

export const sportEnum = pgEnum("sport", SPORTS);
export const gymStatusEnum = pgEnum("gym_status", GYM_STATUSES);

/** The condition of the partial indexes. Queries use it as `isGymPublic`. */
export function matchPublicGym(columns: Record<"status" | "suspendedAt", SQLWrapper>): SQL {
  return sql`(${columns.status} = 'published' and ${columns.suspendedAt} is null)`;
}

export const gyms = pgTable(
  "gyms",
  {
    ...idColumn,
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    name: text().notNull(),
    /** `normalizeSearchText(name)`. Write it whenever `name` is written. */
    searchName: text().notNull(),
    description: text().notNull().default(""),
    sports: sportEnum().array().notNull(),
    governorate: text().notNull(),
    district: text().notNull(),
    address: text().notNull().default(""),
    lat: doublePrecision(),
    lng: doublePrecision(),
    whatsapp: text(),
    status: gymStatusEnum().notNull().default("draft"),
    /** A moderator's suspension is separate from `status`, so that the owner cannot lift it. */
    suspendedAt: timestamp(WITH_TIME_ZONE),
    suspensionReason: text(),
    ...ratingColumns,
    /** Review counts by rating, 1 star first. */
    ratingDistribution: integer().array().notNull().default([0, 0, 0, 0, 0]),
    /** The default sort key: the mean after adding five 3.5-star reviews as a prior. */
    ratingScore: doublePrecision()
      .notNull()
      .generatedAlwaysAs(sql`(rating_avg * rating_count + 3.5 * 5) / (rating_count + 5)`),
    ramadanStartDate: date(),
    ramadanEndDate: date(),
    timetableConfirmedAt: timestamp(WITH_TIME_ZONE).notNull(),
    visitCodeSecret: text().notNull(),
    visitCodeVersion: integer().notNull().default(1),
    ...createdAtColumn,
  },
  (table) => [
    index("gyms_owner_index").on(table.ownerId),
    index("gyms_public_rating_index").on(table.ratingScore, table.id).where(matchPublicGym(table)),
    // The order by distance reads the sine and cosine from here instead of computing them.
    index("gyms_public_position_index")
      .on(
        table.lat,
        table.lng,
        table.id,
        sql`sin(radians(${table.lat}))`,
        sql`cos(radians(${table.lat}))`,
      )
      .where(matchPublicGym(table)),
    // It holds every column that the filters and the map read, so they skip the wide table rows.
    index("gyms_public_filter_index")
      .on(
        table.governorate,
        table.district,
        table.id,
        table.ratingScore,
        table.lat,
        table.lng,
        table.sports,
        table.searchName,
        table.ramadanStartDate,
        table.ramadanEndDate,
      )
      .where(matchPublicGym(table)),
    checkLength("gyms_name_length", table.name, TEXT_LENGTHS.gymName),
    checkLength("gyms_description_length", table.description, TEXT_LENGTHS.gymDescription),
    checkLength("gyms_address_length", table.address, TEXT_LENGTHS.gymAddress),
    checkRange("gyms_lat_range", table.lat, NUMBER_RANGES.lat),
    checkRange("gyms_lng_range", table.lng, NUMBER_RANGES.lng),
    checkWhatsappNumber("gyms_whatsapp_format", table.whatsapp),
    check("gyms_coordinates_paired", sql`(${table.lat} is null) = (${table.lng} is null)`),
    check(
      "gyms_suspension_has_reason",
      sql`(${table.suspendedAt} is null) = (${table.suspensionReason} is null)`,
    ),
    check(
      "gyms_ramadan_dates_paired",
      sql`(${table.ramadanStartDate} is null) = (${table.ramadanEndDate} is null)`,
    ),
    check("gyms_ramadan_dates_ordered", sql`${table.ramadanStartDate} <= ${table.ramadanEndDate}`),
    check(
      "gyms_published_is_complete",
      sql`${table.status} <> 'published' or (cardinality(${table.sports}) > 0
        and ${table.lat} is not null and ${table.whatsapp} is not null)`,
    ),
  ],
);

export type GymRow = typeof gyms.$inferSelect;

/** The storage keys derive from `id`; see `getPhotoKeys`. */
export const gymPhotos = pgTable(
  "gym_photos",
  {
    ...idColumn,
    gymId: uuid()
      .notNull()
      .references(() => gyms.id, { onDelete: "cascade" }),
    /** The photo with the lowest value is the cover. */
    sortIndex: integer().notNull(),
    /** The SHA-256 of the uploaded bytes, which identifies a repeated upload. */
    uploadHash: text(),
  },
  (table) => [index("gym_photos_gym_index").on(table.gymId, table.sortIndex)],
);
