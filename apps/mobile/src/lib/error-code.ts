import { ApiError } from "./api-error";

export function hasErrorCode<Code extends string>(
  error: unknown,
  code: Code,
): error is ApiError & { code: Code } {
  return error instanceof ApiError && error.code === code;
}
