import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { test } from "../support/screenshot-test";

async function openDashboard(page: Page, t: TFunction, state: "published" | "draft") {
  await page.getByRole("tab", { name: t("common.tabs.Account") }).click();
  await page.getByRole("button", { name: t("listing.list.title") }).click();
  await page.getByRole("button", { name: t(`listing.states.${state}`) }).click();
  await page.getByRole("button", { name: t("listing.summaries.dashboard") }).click();
}

test("Dashboard and replies", async ({ page, t, signInAs, capture }) => {
  await signInAs("owner");
  await openDashboard(page, t, "published");
  await expect(page.getByText(t("dashboard.changeExplanation"))).toBeVisible();
  await capture("dashboard");

  await page
    .getByRole("radio", { name: t("dashboard.dayCount", { count: 7 }), exact: true })
    .click();
  await page.getByRole("radio", { name: t("dashboard.events.visit") }).click();
  await page.getByRole("img", { name: t("dashboard.events.visit") }).tap();
  await capture("dashboard-week");

  await page
    .getByRole("button", { name: t("dashboard.reply.add"), exact: true })
    .first()
    .click();
  await page.getByRole("button", { name: t("dashboard.reply.submit") }).click();
  await expect(page.getByText(t("common.errors.required"))).toBeVisible();
  await capture("dashboard-reply-invalid");

  await page.getByRole("textbox").fill("شكرًا يا بطل، مستنيينك الأربع.");
  await page.getByRole("button", { name: t("dashboard.reply.submit") }).click();
  await expect(page.getByText(t("dashboard.reply.saved"))).toBeVisible();
  await capture("dashboard-reply-posted");
});

test("Visit code", async ({ app, page, t, signInAs, capture }, { project }) => {
  await app.stallRequests(/statistics$/);
  await signInAs("owner");
  await openDashboard(page, t, "published");
  await capture("dashboard-loading");

  await page.getByRole("button", { name: t("dashboard.visitCode.printPoster") }).click();
  await expect(page.getByText(t("dashboard.visitCode.advice"))).toBeVisible();
  await capture("visit-code");

  await page.getByRole("button", { name: t("dashboard.visitCode.print"), exact: true }).click();
  await page.getByRole("button", { name: t("dashboard.visitCode.regenerate") }).click();
  await capture("visit-code-regenerate");

  const poster = await page.context().newPage();
  await poster.setContent((await app.getDeviceLog()).printedHtml.join());
  await poster.pdf({ format: "A4", path: `screenshots/${project.name}/poster.pdf` });
});

test("A coach's own reviews", async ({ page, t, signInAs, capture }) => {
  await signInAs("coach");
  await page.getByRole("tab", { name: t("common.tabs.Account") }).click();
  await page.getByRole("button", { name: t("coachProfile.title") }).click();
  await page.getByRole("button", { name: t("coachProfile.reviews") }).click();
  await expect(
    page.getByRole("button", { name: t("dashboard.reply.add"), exact: true }).first(),
  ).toBeVisible();
  await capture("coach-profile-reviews");
});
