import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { waitUntilCached } from "../support/stored-cache";

for (const state of ["signed out", "signed in"]) {
  test(`offline and ${state}, Explore shows cached gyms and Save says "You're offline."`, async ({
    api,
    app,
    page,
  }) => {
    await api.createGym({ name: "Nile Boxing" });
    await app.openApp({ user: state === "signed in" ? await api.createUser() : undefined });
    await waitUntilCached(page, "Nile Boxing");

    await app.goOffline();
    await app.restartApp();

    await expect(page.getByText("Nile Boxing")).toBeVisible();
    await expect(page.getByRole("status").filter({ hasText: "Offline." })).toBeVisible();
    await page.getByRole("button", { name: "Save Nile Boxing" }).click();
    await expect(page.getByText("You're offline.")).toBeVisible();
  });
}
