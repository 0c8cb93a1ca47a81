import { index, integer, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn, idColumn, WITH_TIME_ZONE } from "../columns.js";
import { localeEnum, users } from "./users.js";

export const codePurposeEnum = pgEnum("code_purpose", ["sign_in", "account_deletion"]);
export type CodePurpose = (typeof codePurposeEnum.enumValues)[number];

/** A row outlives its code by a day, because the limits per email address count rows. */
export const signInCodes = pgTable(
  "sign_in_codes",
  {
    ...idColumn,
    /** Not a foreign key: the first code is sent before the account exists. */
    email: text().notNull(),
    purpose: codePurposeEnum().notNull().default("sign_in"),
    locale: localeEnum().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    consumedAt: timestamp(WITH_TIME_ZONE),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
    ...createdAtColumn,
  },
  (table) => [index("sign_in_codes_email_index").on(table.email, table.createdAt)],
);

export const authSessions = pgTable(
  "auth_sessions",
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    tokenHash: text().notNull().unique("auth_sessions_token_hash_unique"),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
    ...createdAtColumn,
  },
  (table) => [index("auth_sessions_user_index").on(table.userId)],
);
