import { expect, type Page } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { waitUntilCached } from "../support/stored-cache";

function getOfflineBanner(page: Page) {
  return page.getByRole("status").filter({ hasText: "Offline." });
}

function getGymCard(page: Page) {
  return page.getByRole("button").filter({ hasText: "Nile Boxing" });
}

test("a restart offline 28 days later opens the timetable of a gym that was only listed", async ({
  api,
  app,
  page,
}) => {
  const gym = await api.createGym({ name: "Nile Boxing" });
  await api.createClassSession({ gymId: gym.id, title: "Pad work" });
  await app.openApp();
  await waitUntilCached(page, "Nile Boxing");

  await app.goOffline();
  await app.setTime("2027-02-08T18:45:00+02:00");
  await app.restartApp();
  await getGymCard(page).click();

  await expect(page.getByRole("heading", { name: "Timetable" })).toBeVisible();
  await expect(page.getByText("Pad work").filter({ visible: true })).toHaveCount(1);
});

test("Saved is readable after a restart offline", async ({ api, app, page }) => {
  const user = await api.createUser();
  const gym = await api.createGym({ name: "Nile Boxing" });
  await api.client.put(`/me/saved-gyms/${gym.id}`, { token: user.token });
  await app.openApp({ user });
  await waitUntilCached(page, '"savedGyms","list"');

  await app.goOffline();
  await app.restartApp();
  await page.getByRole("tab", { name: "Saved" }).click();

  await expect(page.getByRole("heading", { name: "Saved" })).toBeVisible();
  await expect(getGymCard(page)).toBeVisible();
});

test.describe("with a network but an unreachable server", () => {
  test.beforeEach(async ({ api, app, page }) => {
    await api.createGym({ name: "Nile Boxing" });
    await app.openApp({ user: await api.createUser() });
    await waitUntilCached(page, "Nile Boxing");
    await waitUntilCached(page, '"savedGyms","ids"');
    await page.route(`${api.url}/**`, (route) => route.abort("connectionrefused"));
  });

  test("a failed refresh keeps the cached gyms and shows the banner", async ({ app, page }) => {
    await app.setTime("2027-01-12T18:45:00+02:00");
    await app.restartApp();

    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getGymCard(page)).toBeVisible();
  });

  test("a failed Save is not replayed when the server is back", async ({ page }) => {
    const saveButton = page.getByRole("button", { name: "Save Nile Boxing" });
    await saveButton.click();
    await expect(page.getByText("You're offline.")).toBeVisible();

    await page.unrouteAll();

    await expect(getOfflineBanner(page)).toBeHidden({ timeout: 15_000 });
    await expect(saveButton).toBeVisible();
  });
});

test("a first start offline explains it, and loads the gyms on reconnecting", async ({
  api,
  app,
  page,
}) => {
  await api.createGym({ name: "Nile Boxing" });
  await app.openApp({ device: { isOffline: true } });
  await expect(page.getByRole("heading", { name: "No connection" })).toBeVisible();

  await app.goOnline();

  await expect(getGymCard(page)).toBeVisible();
});
