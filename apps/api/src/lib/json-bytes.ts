import type { Context, TypedResponse } from "hono";
import type { Page } from "./pagination.js";
import { encodeTextBody } from "./text-body.js";

/** The JSON of a `Value` in UTF-8. The property exists only for the type checker. */
export type JsonBytes<Value> = Buffer<ArrayBuffer> & { readonly parsedValue?: Value };

type JsonResponse<Value> = Response & TypedResponse<Value, 200, "json">;

export function joinJsonArray<Item>(items: readonly JsonBytes<Item>[]): JsonBytes<Item[]> {
  const comma = Buffer.from(",");
  const separatedItems = items.flatMap((item) => [comma, item]).slice(1);
  return Buffer.concat([Buffer.from("["), ...separatedItems, Buffer.from("]")]);
}

/** Serializes a page around `items` without parsing them. */
export function buildPageJson<Item, Fields extends Omit<Page<Item>, "items">>(
  items: JsonBytes<Item[]>,
  fields: Fields,
): JsonBytes<{ items: Item[] } & Fields> {
  const fieldsWithoutOpeningBrace = JSON.stringify(fields).slice(1);
  return Buffer.concat([
    Buffer.from('{"items":'),
    items,
    Buffer.from(`,${fieldsWithoutOpeningBrace}`),
  ]);
}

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
