import type { Page } from "@playwright/test";

/** Goes from any tab to the dashboard of the signed-in owner's gym. */
export async function openDashboard(page: Page, gymName: string) {
  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("button", { name: "My listings" }).click();
  await page.getByRole("button", { name: gymName }).click();
  await page.getByRole("button", { name: "Dashboard" }).click();
}
