import type { Context, TypedResponse } from "hono";
import type { JsonBytes } from "./json-bytes.js";
import { encodeTextBody } from "./text-body.js";

// These replace `context.json` and `context.html` in frequent or large reads. They encode the body
// themselves, which spares `encodeTextResponse` reading it back from the response's stream.

type JsonResponse<Value> = Response & TypedResponse<Value, 200, "json">;

async function sendText(
  context: Context,
  contentType: string,
  bytes: Buffer<ArrayBuffer>,
): Promise<Response> {
  const { body, headers } = await encodeTextBody(context, bytes);
  return context.newResponse(body, 200, { ...headers, "Content-Type": contentType });
}

/** For JSON that PostgreSQL has already serialized. */
export function sendJsonBytes<Value>(
  context: Context,
  json: JsonBytes<Value>,
): Promise<JsonResponse<Value>> {
  return sendText(context, "application/json", json) as Promise<JsonResponse<Value>>;
}

export function sendJson<Value>(context: Context, value: Value): Promise<JsonResponse<Value>> {
  return sendJsonBytes<Value>(context, Buffer.from(JSON.stringify(value)));
}

export function sendHtml(context: Context, html: string): Promise<Response> {
  return sendText(context, "text/html; charset=UTF-8", Buffer.from(html));
}
