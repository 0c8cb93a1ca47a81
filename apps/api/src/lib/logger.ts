import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";
import { getPostgresError } from "../db/database-errors.js";

const EMAIL_ADDRESS = /\S+@\S+/g;

/**
 * Keeps what locates a failure and drops what can hold personal data: Drizzle's message lists the
 * query parameters, PostgreSQL's quotes values, and a mail server's names the recipient.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const postgresError = getPostgresError(error);
  const isQueryError = error instanceof DrizzleQueryError || postgresError !== undefined;
  return {
    type: error.constructor.name,
    message: isQueryError ? undefined : error.message.replace(EMAIL_ADDRESS, "[redacted]"),
    code: "code" in error ? error.code : undefined,
    constraint: postgresError?.constraint,
    stack: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines to `destination`, by default stdout. Log an error as `{ error }`. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ errorKey: "error", serializers: { error: serializeError } }, destination);
}
