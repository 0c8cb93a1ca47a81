import { describe, expect, it, onTestFinished } from "vitest";
import journal from "../../drizzle/meta/_journal.json" with { type: "json" };
import { connectDatabase } from "../../src/db/database.js";
import { migrateDatabase } from "../../src/db/migrate.js";
import { createLogger } from "../../src/lib/logger.js";
import { FakeLogDestination } from "../fakes/fake-log-destination.js";
import { createDatabase } from "../support/test-database.js";

const logger = createLogger(new FakeLogDestination());

async function createEmptyDatabase(encoding: string) {
  const { url, dropDatabase } = await createDatabase(
    `template template0 locale 'C' encoding '${encoding}'`,
  );
  onTestFinished(dropDatabase);
  return url;
}

describe("migrations", () => {
  it("applies each migration once when three runs start together", async () => {
    const url = await createEmptyDatabase("UTF8");

    await Promise.all([migrateDatabase(url), migrateDatabase(url), migrateDatabase(url)]);

    const { $client: pool } = await connectDatabase(url, logger);
    const { rowCount } = await pool.query("select from drizzle.__drizzle_migrations");
    await pool.end();
    expect(rowCount).toBe(journal.entries.length);
  });

  it("has increasing timestamps, because Drizzle skips a migration older than the last", () => {
    const timestamps = journal.entries.map(({ when }) => when);

    expect(timestamps).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
  });
});

describe("an SQL_ASCII database", () => {
  it("is not migrated", async () => {
    const url = await createEmptyDatabase("SQL_ASCII");

    await expect(migrateDatabase(url)).rejects.toThrow("create it with ENCODING 'UTF8'");
  });

  it("is not served", async () => {
    const url = await createEmptyDatabase("SQL_ASCII");

    await expect(connectDatabase(url, logger)).rejects.toThrow("create it with ENCODING 'UTF8'");
  });
});
