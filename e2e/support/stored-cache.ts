import type { Page } from "@playwright/test";

/** The app writes its cache at most once a second, so a test waits for it before a restart. */
export async function waitUntilCached(page: Page, text: string) {
  await page.waitForFunction(
    (expectedText) => localStorage.getItem("gawla.queryCache")?.includes(expectedText),
    text,
  );
}
