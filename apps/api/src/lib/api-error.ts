import type { ErrorBody, FieldError } from "../schemas/error.schema.js";

type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 503;

/** A failure that the client is told about. The app translates `code`; `message` is its fallback. */
export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    message: string,
    readonly details: Pick<ErrorBody, "params" | "fieldErrors"> = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, "not_found", `The ${resourceName} was not found.`);
}

export function createValidationError(...fieldErrors: FieldError[]): ApiError {
  const fields = fieldErrors.map(({ field, code }) => `${field} (${code})`).join(", ");
  return new ApiError(422, "validation_failed", `Invalid fields: ${fields}.`, { fieldErrors });
}

export function createRateLimitError(retryAfterSeconds: number): ApiError {
  const message = `Too many requests. Retry in ${retryAfterSeconds} s.`;
  return new ApiError(429, "rate_limited", message, { params: { retryAfterSeconds } });
}
