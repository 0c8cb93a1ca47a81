import { expect } from "@playwright/test";
import { test } from "../support/screenshot-test";

test("Explore while the list loads", async ({ app, page, t, capture }) => {
  await app.stallRequests(/^\/gyms$/);
  await app.openApp();
  await expect(page.getByText(t("explore.title"))).toBeVisible();
  await capture("explore-loading");
});

test("Explore after the list fails", async ({ app, page, t, capture }) => {
  await app.failRequests(/^\/gyms$/);
  await app.openApp();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("explore-error");
});

test("Explore for a member", async ({ page, signInAs, capture }) => {
  await signInAs("member");
  await expect(page.getByText("Nile Boxing Club")).toBeVisible();
  await capture("explore-signed-in");
});
