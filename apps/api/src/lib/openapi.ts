import type { z } from "@hono/zod-openapi";
import { errorBodySchema } from "../schemas/error.schema.js";

interface JsonContent<Schema extends z.ZodType> {
  content: { "application/json": { schema: Schema } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  // Without `required`, a request that has no body skips validation.
  return { content: { "application/json": { schema } }, required: true };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { content: { "application/json": { schema } }, description };
}

export function describeErrorResponse(
  description: string,
): JsonContent<typeof errorBodySchema> & { description: string } {
  return describeJsonResponse(errorBodySchema, description);
}

/** The failures that any route can have. A route declares its own refusals beside these. */
export const COMMON_ERROR_RESPONSES = {
  "4XX": describeErrorResponse("The request is malformed, invalid, unauthorized or over a limit."),
  "5XX": describeErrorResponse("The server failed, or a service that it needs is unavailable."),
};
