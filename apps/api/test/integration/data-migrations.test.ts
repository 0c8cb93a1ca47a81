import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { describe, expect, it, onTestFinished } from "vitest";
import journal from "../../drizzle/meta/_journal.json" with { type: "json" };
import { connectDatabase } from "../../src/db/database.js";
import { migrateDatabase } from "../../src/db/migrate.js";
import { coaches } from "../../src/db/schema/coaches.js";
import { gymPhotos } from "../../src/db/schema/gyms.js";
import { photoFiles } from "../../src/db/schema/photo-files.js";
import { CLASS_SESSION_FIELDS, classSessions } from "../../src/db/schema/timetables.js";
import { createLogger } from "../../src/lib/logger.js";
import { FakeLogDestination } from "../fakes/fake-log-destination.js";
import { createDatabase } from "../support/test-database.js";

/** Returns a temporary directory whose journal ends with the migration `lastIndex`. */
async function copyMigrations(lastIndex: number) {
  const directory = await mkdtemp(join(tmpdir(), "gawla-migrations-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(new URL("../../drizzle", import.meta.url), directory, { recursive: true });
  const entries = journal.entries.slice(0, lastIndex + 1);
  await writeFile(join(directory, "meta/_journal.json"), JSON.stringify({ ...journal, entries }));
  return directory;
}

async function createDatabaseAtMigration4() {
  const { url, dropDatabase } = await createDatabase();
  onTestFinished(dropDatabase);
  const database = await connectDatabase(url, createLogger(new FakeLogDestination()));
  onTestFinished(() => database.$client.end());
  await migrate(drizzle(database.$client), { migrationsFolder: await copyMigrations(4) });
  const rowsUrl = new URL("../fixtures/rows-at-migration-0004.sql", import.meta.url);
  await database.$client.query(await readFile(rowsUrl, "utf8"));
  return { url, database };
}

describe("migrating a database with rows from migration 0004", () => {
  it("stores the JSON of an existing class", async () => {
    const { url, database } = await createDatabaseAtMigration4();
    const [classSession] = await database.select(CLASS_SESSION_FIELDS).from(classSessions);

    await migrateDatabase(url);

    const rows = await database.select({ json: classSessions.json }).from(classSessions);
    expect(rows).toEqual([{ json: classSession }]);
  });

  it("records the files of an existing gym photo and coach photo", async () => {
    const { url, database } = await createDatabaseAtMigration4();

    await migrateDatabase(url);

    const [gymPhoto] = await database.select({ photoId: gymPhotos.id }).from(gymPhotos);
    const [coachPhoto] = await database.select({ photoId: coaches.photoId }).from(coaches);
    const rows = await database.select({ photoId: photoFiles.photoId }).from(photoFiles);
    expect(new Set(rows)).toEqual(new Set([gymPhoto, coachPhoto]));
  });
});
