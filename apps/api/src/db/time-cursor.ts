import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { z } from "zod";
import { decodeCursor } from "../lib/pagination.js";
import { idSchema } from "../schemas/common.schema.js";

// PostgreSQL rejects the ISO format of years after 9999.
const MAX_EPOCH_MS = Date.UTC(9999, 0);
const cursorSchema = z.tuple([z.int().min(0).max(MAX_EPOCH_MS), idSchema]);

interface TimeOrder {
  time: SQLWrapper;
  id: SQLWrapper;
  direction: "asc" | "desc";
}

/** The clauses of a list whose sort key is `[epoch milliseconds, id]`. */
export function buildTimePaging(
  { time, id, direction }: TimeOrder,
  cursor: string | undefined,
): { isAfterCursor: SQL | undefined; order: SQL } {
  const sortKey = decodeCursor(cursor, cursorSchema);
  const operator = direction === "asc" ? sql`>` : sql`<`;
  return {
    isAfterCursor:
      sortKey &&
      sql`(${time}, ${id}) ${operator} (${new Date(sortKey[0]).toISOString()}, ${sortKey[1]})`,
    order: sql`${time} ${sql.raw(direction)}, ${id} ${sql.raw(direction)}`,
  };
}
