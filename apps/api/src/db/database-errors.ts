import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

// SQLSTATE classes: connection exception, insufficient resources, object not in prerequisite
// state (a database that accepts no connections), and operator intervention (shutdown, timeout).
const UNAVAILABLE_SQLSTATE = /^(08|53|55|57)/;

/** Marks a connection failure that did not pass through Drizzle. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super("The database is unavailable.", { cause });
  }
}

/** Returns the error that PostgreSQL reported, which Drizzle wraps, or undefined for any other. */
export function getPostgresError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const postgresError = getPostgresError(error);
  if (postgresError) return UNAVAILABLE_SQLSTATE.test(postgresError.code ?? "");
  // A query that failed without an answer from PostgreSQL failed in the connection.
  return error instanceof DrizzleQueryError || error instanceof DatabaseUnavailableError;
}
