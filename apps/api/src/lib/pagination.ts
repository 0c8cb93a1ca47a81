import type { z } from "zod";
import { createValidationError } from "./api-error.js";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The values of the ORDER BY columns in the last row of a page. */
type SortKey = readonly (string | number)[];

/** Completes a sort key that precedes every row, for the first page of a prepared statement. */
export const NIL_ID = "00000000-0000-0000-0000-000000000000";

export function encodeCursor(sortKey: SortKey): string {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

/** Returns undefined without a `cursor`, and throws a 422 unless it matches `sortKeySchema`. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createValidationError({ field: "cursor", code: "invalid" });
  }
}

/** `rows` come from a query limited to `limit + 1`: the extra row shows that a next page exists. */
export function buildPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  { getItem, getSortKey }: { getItem: (row: Row) => Item; getSortKey: (row: Row) => SortKey },
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(getItem),
    nextCursor: lastRow === undefined ? null : encodeCursor(getSortKey(lastRow)),
  };
}
