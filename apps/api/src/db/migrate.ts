import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { assertUtf8Encoding } from "./database.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../drizzle", import.meta.url));

/** Applies pending migrations. Concurrent calls, also from other processes, run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await assertUtf8Encoding(client);
    // Drizzle's migrator takes no lock. Closing the connection releases this one.
    await client.query("select pg_advisory_lock(hashtext('gawla_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    // A migration that rewrites a table discards its visibility map, which index-only scans need,
    // and a rewrite does not trigger autovacuum.
    await client.query("vacuum analyze");
  } finally {
    await client.end();
  }
}
