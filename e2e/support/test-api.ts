import { expect } from "@playwright/test";
import { createDevelopmentApp } from "../../apps/api/dev/development-app";
import { createTestApp } from "../../apps/api/test/support/test-app";
import { startHttpServer } from "./http-server";

/** Monday 11 January 2027 (dayOfWeek 2), 18:45 in Cairo. */
export const START_TIME = "2027-01-11T18:45:00+02:00";

/** The data with which each test's API starts. */
export interface ApiTemplate {
  databaseName: string;
  photoFiles: ReadonlyMap<string, Uint8Array>;
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

/** Serves the real API on a copy of `template`, with the API tests' builders and fakes. */
export async function startTestApi(template: ApiTemplate) {
  const { url, serveApp, stopServer } = await startHttpServer();
  const testApp = await createTestApp({
    config: { publicBaseUrl: url },
    templateDatabaseName: template.databaseName,
  });
  testApp.clock.setTime(START_TIME);
  for (const [key, bytes] of template.photoFiles) await testApp.photoStorage.putFile(key, bytes);
  serveApp(createDevelopmentApp(testApp.dependencies));

  function findSignInCode(email: string) {
    const message = testApp.mailer.sentMessages.findLast(({ to }) => to === email);
    return message?.text.match(/\b\d{6}\b/)?.[0] ?? "";
  }

  /** Waits for a code to reach `email`, and returns the newest. */
  async function getSignInCode(email: string) {
    await expect.poll(() => findSignInCode(email), `a sign-in code for ${email}`).not.toBe("");
    return findSignInCode(email);
  }

  return { ...testApp, url, stopServer, getSignInCode };
}
