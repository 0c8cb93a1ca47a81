import type { Database } from "../../src/db/database.js";

/** Returns every row of every table as text, so that a test also covers tables added later. */
export async function dumpDatabase(database: Database): Promise<string> {
  const { rows } = await database.$client.query(
    "select schema_to_xml('public', false, false, '')::text as dump",
  );
  return rows[0].dump;
}
