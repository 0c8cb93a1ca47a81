import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  type CheckBuilder,
  check,
  integer,
  numeric,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { Bounds } from "../domain/limits.js";

export const WITH_TIME_ZONE = { withTimezone: true } as const;

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

/** It has no default, so that every stored time comes from the injected `Clock`. */
export const createdAtColumn = { createdAt: timestamp(WITH_TIME_ZONE).notNull() };

/** Only `recomputeRatings` writes these. */
export const ratingColumns = {
  ratingAvg: numeric({ precision: 2, scale: 1, mode: "number" }).notNull().default(0),
  ratingCount: integer().notNull().default(0),
};

export function checkRange(name: string, column: AnyPgColumn, { min, max }: Bounds): CheckBuilder {
  return check(name, sql`${column} between ${min} and ${max}`.inlineParams());
}

export function checkLength(name: string, column: AnyPgColumn, { min, max }: Bounds): CheckBuilder {
  return check(name, sql`char_length(${column}) between ${min} and ${max}`.inlineParams());
}

export function checkWhatsappNumber(name: string, column: AnyPgColumn): CheckBuilder {
  return check(name, sql`${column} ~ '^[+]20[0-9]{10}$'`);
}
