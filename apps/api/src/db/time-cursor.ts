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

/** Returns the sort key `[epoch milliseconds, id]` of `cursor` as query parameters. */
export function decodeTimeCursor(
  cursor: string | undefined,
): { afterTime: string; afterId: string } | undefined {
  const sortKey = decodeCursor(cursor, cursorSchema);
  return sortKey && { afterTime: new Date(sortKey[0]).toISOString(), afterId: sortKey[1] };
}

/** The clauses of a list whose sort key is `[epoch milliseconds, id]`. */
export function buildTimePaging(
  { time, id, direction }: TimeOrder,
  cursor: string | undefined,
): { isAfterCursor: SQL | undefined; order: SQL } {
  const sortKey = decodeTimeCursor(cursor);
  const operator = direction === "asc" ? sql`>` : sql`<`;
  return {
    isAfterCursor:
      sortKey && sql`(${time}, ${id}) ${operator} (${sortKey.afterTime}, ${sortKey.afterId})`,
    order: sql`${time} ${sql.raw(direction)}, ${id} ${sql.raw(direction)}`,
  };
}
