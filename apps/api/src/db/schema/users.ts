import { sql } from "drizzle-orm";
import { check, pgEnum, pgTable, text, timestamp } from "drizzle-orm/pg-core";
import { LOCALES } from "../../domain/enums.js";
import { TEXT_LENGTHS } from "../../domain/limits.js";
import { checkLength, createdAtColumn, idColumn, WITH_TIME_ZONE } from "../columns.js";

export const localeEnum = pgEnum("locale", LOCALES);
export const userRoleEnum = pgEnum("user_role", ["member", "moderator"]);

export const users = pgTable(
  "users",
  {
    ...idColumn,
    email: text().notNull().unique("users_email_unique"),
    /** Null until the user chooses one after the first sign-in. */
    displayName: text(),
    locale: localeEnum().notNull(),
    role: userRoleEnum().notNull().default("member"),
    bannedAt: timestamp(WITH_TIME_ZONE),
    termsAcceptedAt: timestamp(WITH_TIME_ZONE).notNull(),
    ...createdAtColumn,
  },
  (table) => [
    check("users_email_lower_case", sql`${table.email} = lower(${table.email})`),
    checkLength("users_display_name_length", table.displayName, TEXT_LENGTHS.displayName),
  ],
);

export type UserRow = typeof users.$inferSelect;
