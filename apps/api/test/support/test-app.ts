import { createApp } from "../../src/app.js";
import type { AppConfig } from "../../src/config/config.js";
import { connectDatabase } from "../../src/db/database.js";
import { createLogger } from "../../src/lib/logger.js";
import { FakeClock } from "../fakes/fake-clock.js";
import { FakeGeocoder } from "../fakes/fake-geocoder.js";
import { FakeLogDestination } from "../fakes/fake-log-destination.js";
import { FakeMailer } from "../fakes/fake-mailer.js";
import { FakePhotoStorage } from "../fakes/fake-photo-storage.js";
import { createBuilders } from "./builders.js";
import { createHttpClient } from "./http-client.js";
import { createMigratedDatabase, deleteAllRows } from "./test-database.js";

const TEST_CONFIG: AppConfig = {
  publicBaseUrl: "https://api.gawla.test",
  supportEmail: "support@gawla.test",
  authCodeSecret: "test-secret-with-at-least-32-characters",
  trustedProxyCount: 0,
};

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** The real app on a new database, with fake adapters. It works under any test runner. */
export async function createTestApp(
  options: { config?: Partial<AppConfig>; templateDatabaseName?: string } = {},
) {
  const testDatabase = await createMigratedDatabase(options.templateDatabaseName);
  const logDestination = new FakeLogDestination();
  const logger = createLogger(logDestination);
  const database = await connectDatabase(testDatabase.url, logger);
  const fakes = {
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    geocoder: new FakeGeocoder(),
    photoStorage: new FakePhotoStorage(),
  };
  const config = { ...TEST_CONFIG, ...options.config };
  const dependencies = { ...fakes, config, database, logger };
  const app = createApp(dependencies);

  return {
    ...dependencies,
    ...createBuilders(dependencies),
    app,
    dependencies,
    logDestination,
    testDatabase,
    client: createHttpClient(app),
    async resetState(): Promise<void> {
      await deleteAllRows(database);
      for (const fake of [...Object.values(fakes), logDestination]) fake.resetState();
    },
    async closeApp(): Promise<void> {
      await database.$client.end();
      await testDatabase.dropDatabase();
    },
  };
}
