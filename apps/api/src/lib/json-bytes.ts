import type { Page } from "./pagination.js";

/** The JSON of a `Value` in UTF-8. The property exists only for the type checker. */
export type JsonBytes<Value> = Buffer<ArrayBuffer> & { readonly parsedValue?: Value };

const PAGE_START = Buffer.from('{"items":[');
const COMMA = Buffer.from(",");

/** Serializes a page around `items` without parsing them. */
export function buildPageJson<Item, Fields extends Omit<Page<Item>, "items">>(
  items: readonly JsonBytes<Item>[],
  fields: Fields,
): JsonBytes<{ items: Item[] } & Fields> {
  const separatedItems = items.flatMap((item) => [COMMA, item]).slice(1);
  const fieldsWithoutOpeningBrace = JSON.stringify(fields).slice(1);
  const pageEnd = Buffer.from(`],${fieldsWithoutOpeningBrace}`);
  return Buffer.concat([PAGE_START, ...separatedItems, pageEnd]);
}
