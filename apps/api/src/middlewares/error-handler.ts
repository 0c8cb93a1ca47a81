import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import { getPostgresError, isDatabaseUnavailable } from "../db/database-errors.js";
import { ApiError } from "../lib/api-error.js";
import type { AppEnv } from "../lib/app-types.js";
import type { ErrorBody } from "../schemas/error.schema.js";

// Foreign key, unique and exclusion violations, and deadlock: a concurrent request won the race.
const CONFLICT_SQLSTATES = ["23503", "23505", "23P01", "40P01"];

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError(415, "unsupported_media_type", "The Content-Type is not supported here.");
  }
  // Every outgoing connection wraps its errors, so a bare reset is the client's, within its body.
  const isBodyIncomplete = "code" in error && error.code === "ECONNRESET";
  if (isBodyIncomplete || (error instanceof HTTPException && error.status < 500)) {
    return new ApiError(400, "malformed_request", "The request could not be parsed.");
  }
  if (CONFLICT_SQLSTATES.includes(getPostgresError(error)?.code ?? "")) {
    return new ApiError(409, "conflict", "Another request changed the same data. Try again.");
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, "service_unavailable", "The service is unavailable. Try again soon.");
  }
  return new ApiError(500, "internal_error", "The server failed to handle the request.");
}

export const handleError: ErrorHandler<AppEnv> = (error, context) => {
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) context.var.dependencies.logger.error({ error }, "Request failed");
  if (status === 401) context.header("WWW-Authenticate", "Bearer");
  context.header("Retry-After", details.params?.retryAfterSeconds?.toString());
  context.header("Cache-Control", "no-store");
  return context.json({ code, message, ...details } satisfies ErrorBody, status);
};
