import { expect, type Page } from "@playwright/test";
import { getSeedId } from "../../apps/api/dev/seed/generated-values";
import { test } from "../support/screenshot-test";

function scrollToHeading(page: Page, name: string) {
  return page.getByRole("heading", { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = "120px";
    heading.scrollIntoView();
  });
}

test("Gym detail", async ({ app, page, t, capture }) => {
  await app.openApp({ path: `gyms/${getSeedId("gym", "nile")}` });
  await expect(page.getByRole("heading", { name: "Nile Boxing Club" })).toBeVisible();
  await capture("gym");

  await page.getByRole("button", { name: t("gym.photos.open", { position: 1, total: 6 }) }).click();
  await capture("gym-photos");
  await page.getByRole("button", { name: t("common.close") }).click();

  await scrollToHeading(page, t("gym.timetable.title"));
  await capture("gym-timetable");

  await scrollToHeading(page, t("gym.coaches"));
  await capture("gym-coaches-and-reviews");

  await page.getByRole("button", { name: t("gym.reviews.showAll") }).click();
  await capture("gym-reviews");
});

for (const [name, key] of [
  ["without-photos", "saeed"],
  ["long-name", "long-name"],
  ["arabic", "abtal"],
] as const) {
  test(`Gym detail, ${name}`, async ({ app, page, t, capture }) => {
    await app.openApp({ path: `gyms/${getSeedId("gym", key)}` });
    await expect(page.getByRole("button", { name: t("gym.directions") })).toBeVisible();
    await capture(`gym-${name}`);
  });
}

test("Gym detail without reviews, offline", async ({ app, page, t, capture }) => {
  await app.openApp({ path: `gyms/${getSeedId("gym", "rehab")}` });
  await scrollToHeading(page, t("gym.reviews.title"));
  await app.goOffline();
  await capture("gym-without-reviews-offline");
});

test("Gym detail not found and loading", async ({ app, page, t, capture }) => {
  await app.openApp({ path: `gyms/${getSeedId("gym", "nile-october")}` });
  await expect(page.getByText(t("gym.notFoundTitle"))).toBeVisible();
  await capture("gym-not-found");

  await app.stallRequests(/^\/gyms/);
  await app.openApp({ path: `gyms/${getSeedId("gym", "nile")}` });
  await expect(page.getByRole("button", { name: t("common.back") })).toBeVisible();
  await capture("gym-loading");
});

test("Coach detail", async ({ app, page, t, capture }) => {
  await app.openApp({ path: `gyms/${getSeedId("gym", "nile")}` });
  await page.getByRole("button", { name: "Karim Adel" }).click();
  await expect(page.getByRole("heading", { name: "Karim Adel" })).toBeVisible();
  await capture("coach");

  await scrollToHeading(page, t("coach.classes"));
  await capture("coach-classes-and-reviews");
});
