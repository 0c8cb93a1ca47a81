import { fileURLToPath } from "node:url";
import pg from "pg";
import { systemClock } from "../src/adapters/clock.js";
import { createDiskPhotoStorage } from "../src/adapters/disk-photo-storage.js";
import { connectDatabase } from "../src/db/database.js";
import { migrateDatabase } from "../src/db/migrate.js";
import { createLogger } from "../src/lib/logger.js";
import { runMain } from "../src/lib/run-main.js";
import { startServer } from "../src/server.js";
import { FakeMailer } from "../test/fakes/fake-mailer.js";
import { runAdminStatement, SERVER_URL } from "../test/support/test-database.js";
import { createDevelopmentApp } from "./development-app.js";
import { FakeOfflineGeocoder } from "./fake-offline-geocoder.js";
import { seedDatabaseIfEmpty } from "./seed/seed-database.js";
import { storeMissingSeedPhotos } from "./seed/seed-photos.js";
import { PORT, PUBLIC_BASE_URL } from "./settings.js";

const PHOTO_DIRECTORY = fileURLToPath(new URL("../.data/photos", import.meta.url));

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runAdminStatement(
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 1) return;
  await runAdminStatement(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

await runMain(async () => {
  await createDatabaseIfMissing(SERVER_URL);
  await migrateDatabase(SERVER_URL);

  const logger = createLogger();
  // At "info", a line for each request would scroll Metro's QR code out of the terminal.
  logger.level = process.env.LOG_LEVEL ?? "warn";
  const dependencies = {
    config: {
      publicBaseUrl: PUBLIC_BASE_URL,
      supportEmail: "support@gawla.test",
      authCodeSecret: "development-secret-of-at-least-32-characters",
      trustedProxyCount: 0,
    },
    database: await connectDatabase(SERVER_URL, logger),
    mailer: new FakeMailer(),
    geocoder: new FakeOfflineGeocoder(),
    photoStorage: await createDiskPhotoStorage(PHOTO_DIRECTORY),
    clock: systemClock,
    logger,
  };

  await seedDatabaseIfEmpty(dependencies);
  await storeMissingSeedPhotos(dependencies);
  await startServer(createDevelopmentApp(dependencies), dependencies, PORT);
  console.log(`Listening at ${PUBLIC_BASE_URL}`);
});
