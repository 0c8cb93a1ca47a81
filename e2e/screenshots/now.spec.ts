import { expect } from "@playwright/test";
import { test } from "../support/screenshot-test";

test("Now", async ({ app, page, t, capture }) => {
  await app.openApp();
  await page.getByRole("checkbox", { name: t("common.sports.kickboxing") }).click();
  await page.getByRole("tab", { name: t("common.tabs.Now") }).click();
  await expect(page.getByText(t("now.startingSoon"))).toBeVisible();
  await capture("now");

  await app.setTime("2027-01-12T01:00:00+02:00");
  await expect(page.getByText(t("now.emptyMessage"))).toBeVisible();
  await capture("now-empty");

  await page.getByRole("button", { name: t("explore.filters.clearAll") }).click();
  await app.setTime("2027-01-12T05:45:00+02:00");
  await expect(page.getByText(t("now.seeBelow"))).toBeVisible();
  await capture("now-starting-soon");

  await app.goOffline();
  await app.setTime("2027-01-12T18:00:00+02:00");
  await expect(page.getByRole("heading", { name: t("common.offlineTitle") })).toBeVisible();
  await capture("now-offline");
});

test("Now while loading", async ({ app, page, t, capture }) => {
  await app.stallRequests(/^\/class-sessions$/);
  await app.openApp();
  await page.getByRole("tab", { name: t("common.tabs.Now") }).click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("now-loading");
});
