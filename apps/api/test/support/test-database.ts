import { randomBytes } from "node:crypto";
import pg from "pg";
import type { Database } from "../../src/db/database.js";
import { migrateDatabase } from "../../src/db/migrate.js";

export const SERVER_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/gawla_dev";

export interface TestDatabase {
  name: string;
  url: string;
  dropDatabase(): Promise<void>;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the maintenance database of the server that DATABASE_URL names. */
export async function runAdminStatement(statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl("postgres"));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(SERVER_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** `options` are those of CREATE DATABASE. */
export async function createDatabase(
  options = "template template0 encoding 'UTF8'",
): Promise<TestDatabase> {
  const name = `gawla_test_${randomBytes(8).toString("hex")}`;
  await runAdminStatement(`create database ${name} ${options}`);
  return {
    name,
    url: getDatabaseUrl(name),
    dropDatabase: async () => {
      await runAdminStatement(`drop database ${name} with (force)`);
    },
  };
}

/** Clones the migrated database `templateName`, or runs the migrations when there is none. */
export async function createMigratedDatabase(templateName?: string): Promise<TestDatabase> {
  if (templateName) return createDatabase(`template ${templateName}`);
  const testDatabase = await createDatabase();
  await migrateDatabase(testDatabase.url);
  return testDatabase;
}

/** DELETE is much faster than TRUNCATE on tables of a few rows. */
export async function deleteAllRows({ $client: pool }: Database): Promise<void> {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  await pool.query(rows.map(({ tablename }) => `delete from "${tablename}"`).join(";"));
}
