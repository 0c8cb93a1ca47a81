import { expect } from "@playwright/test";
import { test } from "../support/screenshot-test";

test("Explore while loading, failed and offline", async ({ app, page, t, capture }) => {
  const resumeRequests = await app.stallRequests(/^\/gyms$/);
  await app.openApp();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("explore-loading");

  await resumeRequests();
  await app.failRequests(/^\/gyms$/);
  await app.openApp();
  await expect(page.getByText(t("common.loadFailedTitle"))).toBeVisible();
  await capture("explore-error");

  await app.openApp({ device: { isOffline: true } });
  await expect(page.getByRole("heading", { name: t("common.offlineTitle") })).toBeVisible();
  await capture("explore-first-start-offline");
});

test("Explore with search and Near me", async ({ app, page, t, signInAs, capture }) => {
  await signInAs("member");
  await expect(page.getByText("Nile Boxing Club")).toBeVisible();
  await capture("explore");

  await page.getByRole("searchbox").fill("karim");
  await expect(page.getByText("Karim Adel")).toBeVisible();
  await capture("explore-search");

  await page.getByRole("searchbox").fill("zzz");
  await expect(page.getByText(t("explore.noMatchTitle"))).toBeVisible();
  await capture("explore-empty");

  await page.getByRole("button", { name: t("explore.filters.clearAll") }).click();
  await app.patchDevice({ locationPermission: "blocked" });
  await page.getByRole("checkbox", { name: t("explore.nearMe") }).click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture("explore-location-denied");

  await page.getByRole("button", { name: t("common.cancel") }).click();
  await app.patchDevice({ locationPermission: "granted" });
  await page.getByRole("checkbox", { name: t("explore.nearMe") }).click();
  await expect(page.getByText(/\d (km|كم)$/).first()).toBeVisible();
  await app.goOffline();
  await capture("explore-near-me-offline");
});

test("Filters", async ({ app, page, t, capture }) => {
  await app.openApp();
  await page.getByRole("button", { name: t("explore.filters.title") }).click();
  const sheet = page.getByRole("dialog", { name: t("explore.filters.title") });
  await sheet.getByRole("checkbox", { name: t("common.sports.kickboxing") }).click();
  await sheet.getByRole("checkbox", { name: t("common.levels.beginner") }).click();

  await sheet.getByRole("button", { name: `${t("explore.area.district")}:` }).click();
  await expect(page.getByRole("radio", { name: t("explore.area.allOfEgypt") })).toBeVisible();
  await capture("filters-area");
  await page.getByRole("searchbox", { name: t("explore.area.search") }).fill("city");
  await capture("filters-area-search");
  await page.getByRole("radio", { name: /Nasr City|مدينة نصر/ }).click();

  await sheet.getByRole("button", { name: `${t("explore.filters.from")}:` }).click();
  await expect(page.getByText(t("explore.filters.dayPeriods.night"))).toBeVisible();
  await capture("filters-time");
  await page.getByRole("radio", { name: `7:00 ${t("formats.pm")}` }).click();
  await capture("filters");

  await sheet.getByRole("button", { name: t("explore.filters.apply") }).click();
  await expect(sheet).toBeHidden();
  await capture("explore-filtered");
});

test("Map", async ({ app, page, t, capture }) => {
  await app.openApp();
  await page.getByRole("button", { name: t("explore.map.show"), exact: true }).click();
  await expect(page.getByTestId("map")).toBeVisible();
  await capture("map");

  await page.getByRole("searchbox").fill("Nile Boxing Club");
  const pins = page.getByRole("button", { name: t("explore.gymCount", { count: 1 }), exact: true });
  await expect(pins).toHaveCount(1);
  await pins.click();
  await expect(page.getByText(t("gym.liveNow"))).toBeVisible();
  await capture("map-selected");

  await app.openApp({ device: { hasMapKey: false } });
  await page.getByRole("button", { name: t("explore.map.show"), exact: true }).click();
  await expect(page.getByText(t("explore.map.unavailableTitle"))).toBeVisible();
  await capture("map-unavailable");
});
