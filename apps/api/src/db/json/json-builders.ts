import { type Placeholder, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { PHOTO_KEY_SUFFIXES, PHOTO_PATH } from "../../domain/photo-keys.js";
import type { JsonBytes } from "../../lib/json-bytes.js";
import type { Photo } from "../../schemas/common.schema.js";

/** One SQL expression for each property of `Value`, so that a missing field fails to compile. */
export type JsonFields<Value> = Record<keyof Value, SQLWrapper>;

export type TextParameter = string | Placeholder;

/** Selecting named columns is faster than `json_build_object`, and its output has no spaces. */
function selectFields(fields: Record<string, SQLWrapper>, clauses: SQL | undefined): SQL {
  const columns = Object.entries(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql`(select ${sql.join(columns, sql`, `)} ${clauses})`;
}

/** A JSON object, or null when `clauses` (FROM, WHERE, ...) select no row. */
export function buildJsonObject<Value>(fields: JsonFields<Value>, clauses?: SQL): SQL<Value> {
  return sql`(select row_to_json(item) from ${selectFields(fields, clauses)} item)`;
}

/** A JSON array with one object for each row that `clauses` select, in their order. */
export function buildJsonArray<Item>(fields: JsonFields<Item>, clauses: SQL): SQL<Item[]> {
  return sql`array_to_json(array(select item from ${selectFields(fields, clauses)} item))`;
}

/**
 * A JSON object for a generated column, in which PostgreSQL's own JSON functions are not allowed.
 * drizzle/0005_serialize_json_value.sql defines the function that replaces them. `fields` must be
 * text, uuid, integer, boolean or enum columns: a time or a float depends on connection settings.
 * A migration that changes the type of one must drop the generated column and add it again.
 */
export function buildStoredJsonObject(fields: Record<string, SQLWrapper>): SQL {
  const members = Object.entries(fields).map(
    ([name, value]) => sql`${`"${name}":`} || serialize_json_value(${value})`,
  );
  return sql`('{' || ${sql.join(members, sql` || ',' || `)} || '}')::json`.inlineParams();
}

/**
 * Selects `json` unparsed, for a response that sends it as it is. The driver decodes every column
 * to a string. Decoding and encoding again is several times faster for base64 than for text that
 * contains Arabic.
 */
export function selectJsonBytes<Value>(json: SQL<Value>): SQL<JsonBytes<Value>> {
  return sql`encode(convert_to(${json}::text, 'UTF8'), 'base64')`.mapWith(
    (base64: string): JsonBytes<Value> => Buffer.from(base64, "base64"),
  );
}

/** The SQL counterpart of `buildPhoto`. */
export function buildPhotoFields(
  publicBaseUrl: TextParameter,
  photoId: SQLWrapper,
): JsonFields<Photo> {
  const urlStem = sql`${publicBaseUrl}::text || ${`${PHOTO_PATH}/`} || ${photoId}`;
  return {
    id: photoId,
    url: sql`${urlStem} || ${PHOTO_KEY_SUFFIXES.full}`,
    thumbnailUrl: sql`${urlStem} || ${PHOTO_KEY_SUFFIXES.thumbnail}`,
  };
}
