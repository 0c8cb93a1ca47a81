import type { z } from "zod";
import type { FieldError } from "../schemas/error.schema.js";

/** A 64 KB list of empty objects would otherwise get a response of megabytes. */
const MAX_FIELD_ERROR_COUNT = 100;

function getValueAtPath(input: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce<unknown>(
    (value, key) => (value instanceof Object ? Reflect.get(value, key) : undefined),
    input,
  );
}

function isBlank(value: unknown): boolean {
  return value === undefined || value === null || (typeof value === "string" && !value.trim());
}

function describeIssue(issue: z.core.$ZodIssue, value: unknown): Omit<FieldError, "field"> {
  if (issue.code === "custom" && issue.params?.code) {
    const { code, ...params } = issue.params;
    return Object.keys(params).length > 0 ? { code, params } : { code };
  }
  if (isBlank(value)) return { code: "required" };
  const hasLength = "origin" in issue && (issue.origin === "string" || issue.origin === "array");
  if (issue.code === "too_small") {
    return { code: hasLength ? "too_short" : "too_small", params: { min: Number(issue.minimum) } };
  }
  if (issue.code === "too_big") {
    return { code: hasLength ? "too_long" : "too_large", params: { max: Number(issue.maximum) } };
  }
  return { code: "invalid" };
}

/**
 * Converts the issues of parsing `input` to the first error of each field. A refinement chooses
 * its code with `{ params: { code } }`, and its other `params` reach the client.
 */
export function getFieldErrors(error: z.ZodError, input: unknown): FieldError[] {
  const errorsByField = new Map<string, FieldError>();
  for (const issue of error.issues) {
    // An invalid element of a list of values is reported on the list, which is one form field.
    const path = typeof issue.path.at(-1) === "number" ? issue.path.slice(0, -1) : issue.path;
    const field = path.join(".") || "body";
    if (errorsByField.has(field)) continue;
    errorsByField.set(field, { field, ...describeIssue(issue, getValueAtPath(input, path)) });
  }
  return [...errorsByField.values()].slice(0, MAX_FIELD_ERROR_COUNT);
}
