import type { Page } from "@playwright/test";

/** Presses each button in turn. A name also matches as part of a longer one. */
export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole("button", { name }).click();
}
