import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { NUMBER_RANGES, TEXT_LENGTHS } from "../../domain/limits.js";
import { checkLength, checkRange, createdAtColumn, idColumn, WITH_TIME_ZONE } from "../columns.js";
import { coaches } from "./coaches.js";
import { gyms } from "./gyms.js";
import { users } from "./users.js";
import { visits } from "./visits.js";

export const reviews = pgTable(
  "reviews",
  {
    ...idColumn,
    visitId: uuid()
      .notNull()
      .unique("reviews_visit_unique")
      .references(() => visits.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    gymId: uuid()
      .notNull()
      .references(() => gyms.id, { onDelete: "cascade" }),
    rating: integer().notNull(),
    text: text().notNull(),
    /** The visit's Cairo month as YYYY-MM, which is the only time that the public sees. */
    visitMonth: text().notNull(),
    /** The order of creation. It approximates the time, so public cursors hold it encrypted. */
    sequenceNumber: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    editedAt: timestamp(WITH_TIME_ZONE),
    reply: text(),
    replyAt: timestamp(WITH_TIME_ZONE),
    ...createdAtColumn,
  },
  (table) => [
    index("reviews_gym_index").on(table.gymId, table.visitMonth, table.sequenceNumber),
    index("reviews_user_index").on(table.userId),
    checkRange("reviews_rating_range", table.rating, NUMBER_RANGES.rating),
    checkLength("reviews_text_length", table.text, TEXT_LENGTHS.reviewText),
    checkLength("reviews_reply_length", table.reply, TEXT_LENGTHS.reply),
    check("reviews_visit_month_format", sql`${table.visitMonth} ~ '^[0-9]{4}-[0-9]{2}$'`),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;

export const coachRatings = pgTable(
  "coach_ratings",
  {
    ...idColumn,
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, { onDelete: "cascade" }),
    coachId: uuid()
      .notNull()
      .references(() => coaches.id, { onDelete: "cascade" }),
    rating: integer().notNull(),
    reply: text(),
  },
  (table) => [
    unique("coach_ratings_review_coach_unique").on(table.reviewId, table.coachId),
    index("coach_ratings_coach_index").on(table.coachId),
    checkRange("coach_ratings_rating_range", table.rating, NUMBER_RANGES.rating),
    checkLength("coach_ratings_reply_length", table.reply, TEXT_LENGTHS.reply),
  ],
);
