import type { FieldError } from "@/types/api.generated";

interface ErrorDetails {
  code: string;
  message: string;
  params?: Record<string, unknown>;
  fieldErrors?: FieldError[];
}

/** A failed request. `status` is null when the server did not answer. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly params: Record<string, unknown>;
  readonly fieldErrors: FieldError[];

  constructor(status: number | null, details: ErrorDetails) {
    super(details.message);
    this.name = "ApiError";
    this.status = status;
    this.code = details.code;
    this.params = details.params ?? {};
    this.fieldErrors = details.fieldErrors ?? [];
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}

export function hasErrorCode<Code extends string>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}
