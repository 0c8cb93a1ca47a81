import type { Context, TypedResponse } from "hono";
import { encodeTextBody } from "./text-body.js";

/** The JSON of a `Value` in UTF-8. The property exists only for the type checker. */
export type JsonBytes<Value> = Buffer<ArrayBuffer> & { readonly parsedValue?: Value };

type JsonResponse<Value> = Response & TypedResponse<Value, 200, "json">;

/**
 * Like `context.json`, for JSON that PostgreSQL has already serialized. Encoding it here spares
 * `encodeTextResponse` reading it back from the response's stream.
 */
export async function sendJsonBytes<Value>(
  context: Context,
  json: JsonBytes<Value>,
): Promise<JsonResponse<Value>> {
  const { body, headers } = await encodeTextBody(context, json);
  context.header("Content-Type", "application/json");
  return context.newResponse(body, 200, headers) as JsonResponse<Value>;
}
