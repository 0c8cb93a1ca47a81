import type { RequestOptions } from "./http-client.js";
import type { TestApp } from "./test-app.js";

/** Follows `nextCursor` to the last page and returns the items of all pages. */
export async function getAllItems(
  client: TestApp["client"],
  path: string,
  options: RequestOptions = {},
) {
  const items = [];
  let cursor: string | undefined;
  do {
    const { body } = await client.get(path, { ...options, query: { ...options.query, cursor } });
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export function getIds(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}
