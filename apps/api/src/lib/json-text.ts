import { hash } from "node:crypto";
import type { Context, TypedResponse } from "hono";

/** The serialized JSON of a `Value`. The property exists only for the type checker. */
export type JsonText<Value> = string & { readonly parsedValue?: Value };

/** Like `context.json`, for JSON that PostgreSQL has already serialized. */
export function sendJsonText<Value>(
  context: Context,
  json: JsonText<Value>,
): Response & TypedResponse<Value, 200, "json"> {
  const bytes = Buffer.from(json);
  const response = context.newResponse(bytes, 200, {
    "Content-Type": "application/json",
    // The `etag` middleware would compute the same value, but from a slow copy of the body stream.
    ETag: `"${hash("sha1", bytes)}"`,
  });
  return response as Response & TypedResponse<Value, 200, "json">;
}
