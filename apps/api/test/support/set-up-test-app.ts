import { afterAll, afterEach, inject } from "vitest";
import type { AppConfig } from "../../src/config/config.js";
import { createTestApp, type TestApp } from "./test-app.js";

/** Await it at the top of a test file. Every test starts with empty tables and reset fakes. */
export async function setUpTestApp(config?: Partial<AppConfig>): Promise<TestApp> {
  const templateDatabaseName = inject("templateDatabaseName");
  const testApp = await createTestApp({ config, templateDatabaseName });
  afterEach(testApp.resetState);
  afterAll(testApp.closeApp);
  return testApp;
}
