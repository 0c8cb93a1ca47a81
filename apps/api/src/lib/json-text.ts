import type { Context, TypedResponse } from "hono";

/** The serialized JSON of a `Value`. The property exists only for the type checker. */
export type JsonText<Value> = string & { readonly parsedValue?: Value };

/** Like `context.json`, for JSON that PostgreSQL has already serialized. */
export function sendJsonText<Value>(
  context: Context,
  json: JsonText<Value>,
): Response & TypedResponse<Value, 200, "json"> {
  // `Response` encodes a long string several times slower than `Buffer` does.
  const body = Buffer.from(json);
  const response = context.newResponse(body, 200, { "Content-Type": "application/json" });
  return response as Response & TypedResponse<Value, 200, "json">;
}
