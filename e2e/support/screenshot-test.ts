import path from "node:path";
import { expect } from "@playwright/test";
import type { TFunction } from "i18next";
import { getSeedId } from "../../apps/api/dev/seed/generated-values";
import { seedDatabaseIfEmpty } from "../../apps/api/dev/seed/seed-database";
import { storeMissingSeedPhotos } from "../../apps/api/dev/seed/seed-photos";
import { TEST_ACCOUNT_NAMES } from "../../apps/api/dev/seed/seed-users";
import { issueToken } from "../../apps/api/src/services/auth-session.service";
import { createTestApp } from "../../apps/api/test/support/test-app";
import { test as acceptanceTest } from "./acceptance-test";
import { findSeriousViolations, findSmallTouchTargets } from "./accessibility";
import { type AppDriver, createAppDriver, type Preferences } from "./app-driver";
import { saveStableScreenshot } from "./screen-capture";
import { START_TIME } from "./test-api";
import { createTranslator } from "./translations";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../../screenshots");

interface ScreenshotFixtures extends Preferences {
  /** The app's own translation function, in the project's language. */
  t: TFunction;
  /** Opens the app signed in to a seeded account. */
  signInAs: (
    account: keyof typeof TEST_ACCOUNT_NAMES,
    options?: Parameters<AppDriver["openApp"]>[0],
  ) => Promise<{ id: string; token: string }>;
  /** Writes screenshots/PROJECT/NAME.png and checks the screen's accessibility. */
  capture: (name: string) => Promise<void>;
}

/** Each test gets the real API on a copy of the development seed. */
export const test = acceptanceTest.extend<ScreenshotFixtures>({
  language: ["en", { option: true }],
  appearance: ["dark", { option: true }],

  apiTemplate: [
    async ({}, provide) => {
      const { clock, database, dependencies, photoStorage, testDatabase } = await createTestApp();
      clock.setTime(START_TIME);
      await seedDatabaseIfEmpty(dependencies);
      await storeMissingSeedPhotos(dependencies);
      // PostgreSQL does not copy a database that has open connections.
      await database.$client.end();
      await provide({ databaseName: testDatabase.name, photoFiles: photoStorage.files });
      await testDatabase.dropDatabase();
    },
    { scope: "worker" },
  ],

  app: ({ page, api, language, appearance }, provide) =>
    provide(createAppDriver(page, api, { language, appearance })),

  t: ({ language }, provide) => provide(createTranslator(language)),

  signInAs: ({ api, app }, provide) =>
    provide(async (account, options) => {
      const id = getSeedId("user", TEST_ACCOUNT_NAMES[account]);
      const user = { id, token: await issueToken(api.database, id, api.clock.getCurrentTime()) };
      await app.openApp({ ...options, user });
      return user;
    }),

  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`));
      expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
      expect.soft(await findSmallTouchTargets(page), `small touch targets in ${name}`).toEqual([]);
    }),
});
