import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "../columns.js";
import { gyms } from "./gyms.js";
import { users } from "./users.js";

export const savedGyms = pgTable(
  "saved_gyms",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    gymId: uuid()
      .notNull()
      .references(() => gyms.id, { onDelete: "cascade" }),
    ...createdAtColumn,
  },
  (table) => [
    primaryKey({ name: "saved_gyms_pkey", columns: [table.userId, table.gymId] }),
    index("saved_gyms_gym_index").on(table.gymId),
  ],
);
