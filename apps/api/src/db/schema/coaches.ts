import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { GYM_COACH_STATUSES } from "../../domain/enums.js";
import { NUMBER_RANGES, TEXT_LENGTHS } from "../../domain/limits.js";
import {
  checkLength,
  checkRange,
  checkWhatsappNumber,
  createdAtColumn,
  idColumn,
  ratingColumns,
} from "../columns.js";
import { gyms, sportEnum } from "./gyms.js";
import { users } from "./users.js";

export const gymCoachStatusEnum = pgEnum("gym_coach_status", GYM_COACH_STATUSES);

/** A coach belongs either to an account (`userId`) or to the gym that added the name. */
export const coaches = pgTable(
  "coaches",
  {
    ...idColumn,
    userId: uuid()
      .unique("coaches_user_unique")
      .references(() => users.id, { onDelete: "cascade" }),
    managingGymId: uuid().references(() => gyms.id, { onDelete: "cascade" }),
    name: text().notNull(),
    /** `normalizeSearchText(name)`. Write it whenever `name` is written. */
    searchName: text().notNull(),
    photoId: uuid().unique("coaches_photo_unique"),
    bio: text().notNull().default(""),
    experienceYears: integer().notNull().default(0),
    sports: sportEnum().array().notNull().default([]),
    whatsapp: text(),
    ...ratingColumns,
    ...createdAtColumn,
  },
  (table) => [
    index("coaches_managing_gym_index").on(table.managingGymId),
    index("coaches_search_name_index").using("gin", table.searchName.op("gin_trgm_ops")),
    checkLength("coaches_name_length", table.name, TEXT_LENGTHS.coachName),
    checkLength("coaches_bio_length", table.bio, TEXT_LENGTHS.coachBio),
    checkRange("coaches_experience_range", table.experienceYears, NUMBER_RANGES.experienceYears),
    checkWhatsappNumber("coaches_whatsapp_format", table.whatsapp),
    check("coaches_one_manager", sql`num_nonnulls(${table.userId}, ${table.managingGymId}) = 1`),
    check(
      "coaches_whatsapp_needs_account",
      sql`${table.whatsapp} is null or ${table.userId} is not null`,
    ),
  ],
);

export type CoachRow = typeof coaches.$inferSelect;

export const gymCoaches = pgTable(
  "gym_coaches",
  {
    gymId: uuid()
      .notNull()
      .references(() => gyms.id, { onDelete: "cascade" }),
    coachId: uuid()
      .notNull()
      .references(() => coaches.id, { onDelete: "cascade" }),
    status: gymCoachStatusEnum().notNull(),
    /** "This is me": the coach added by name that acceptance merges into `coachId`. */
    claimedCoachId: uuid().references(() => coaches.id, { onDelete: "set null" }),
    ...createdAtColumn,
  },
  (table) => [
    primaryKey({ name: "gym_coaches_pkey", columns: [table.gymId, table.coachId] }),
    index("gym_coaches_coach_index").on(table.coachId, table.status, table.gymId),
    index("gym_coaches_claimed_coach_index").on(table.claimedCoachId),
  ],
);
