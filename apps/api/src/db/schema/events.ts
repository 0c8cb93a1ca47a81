import { sql } from "drizzle-orm";
import { check, date, integer, pgEnum, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { EVENT_KINDS } from "../../domain/enums.js";
import { gyms } from "./gyms.js";

export const eventKindEnum = pgEnum("event_kind", EVENT_KINDS);

/** One counter per gym, Cairo date and kind. It holds no user identity. */
export const events = pgTable(
  "events",
  {
    gymId: uuid()
      .notNull()
      .references(() => gyms.id, { onDelete: "cascade" }),
    day: date().notNull(),
    kind: eventKindEnum().notNull(),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({ name: "events_pkey", columns: [table.gymId, table.day, table.kind] }),
    check("events_count_not_negative", sql`${table.count} >= 0`),
  ],
);
