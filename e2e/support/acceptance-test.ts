import { test as baseTest, expect } from "@playwright/test";
import { createMigratedDatabase } from "../../apps/api/test/support/test-database";
import { type AppDriver, createAppDriver } from "./app-driver";
import { type ApiTemplate, startTestApi, type TestApi } from "./test-api";

/** Each test gets the real API on an empty database, and fails on an uncaught error in the app. */
export const test = baseTest.extend<{ api: TestApi; app: AppDriver }, { apiTemplate: ApiTemplate }>(
  {
    baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),

    apiTemplate: [
      async ({}, provide) => {
        const database = await createMigratedDatabase();
        await provide({ databaseName: database.name, photoFiles: new Map() });
        await database.dropDatabase();
      },
      { scope: "worker" },
    ],

    api: async ({ apiTemplate }, provide) => {
      const api = await startTestApi(apiTemplate);
      await provide(api);
      api.stopServer();
      await api.closeApp();
    },

    page: async ({ page }, provide) => {
      const uncaughtErrors: Error[] = [];
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await provide(page);
      expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
    },

    app: ({ page, api }, provide) => provide(createAppDriver(page, api)),
  },
);
