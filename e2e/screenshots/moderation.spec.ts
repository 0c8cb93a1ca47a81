import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { getSeedId } from "../../apps/api/dev/seed/generated-values";
import { pressButtons } from "../support/press-buttons";
import { test } from "../support/screenshot-test";
import { START_TIME } from "../support/test-api";

const NILE_PATH = `gyms/${getSeedId("gym", "nile")}`;

async function pressExactButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole("button", { name, exact: true }).first().click();
}

async function openFromAccount(page: Page, t: TFunction, rowTitle: string) {
  await page.getByRole("tab", { name: t("common.tabs.Account") }).click();
  await pressButtons(page, rowTitle);
}

function selectRadio(page: Page, name: string) {
  return page.getByRole("radio", { name }).click();
}

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text, { exact: true }).first()).toBeVisible();
}

test("Reporting", async ({ app, page, t, signInAs, capture }) => {
  await signInAs("member", { path: NILE_PATH });
  await pressExactButtons(page, t("gym.photos.open", { position: 1, total: 6 }));
  await capture("moderation-photo-entry");

  await pressExactButtons(page, t("common.close"));
  await page.getByText(t("moderation.report.actions.gym")).scrollIntoViewIfNeeded();
  await capture("moderation-gym-entry");

  await pressExactButtons(page, t("moderation.report.actions.gym"), t("moderation.report.send"));
  await waitForText(page, t("moderation.report.reasonRequired"));
  await capture("moderation-report-invalid");

  await selectRadio(page, t("moderation.reasons.wrong_information.label"));
  await page.getByRole("textbox").fill("The gym moved to another street last month.");
  await capture("moderation-report");

  const restoreRequests = await app.failRequests(/^\/reports$/);
  await pressExactButtons(page, t("moderation.report.send"));
  await waitForText(page, t("common.errors.internal_error"));
  await capture("moderation-report-failed");

  await restoreRequests();
  await pressExactButtons(page, t("moderation.report.send"));
  await waitForText(page, t("moderation.report.sentTitle"));
  await capture("moderation-report-sent");

  await pressExactButtons(page, t("common.done"));
  await page.getByRole("button", { name: /^Karim Adel/ }).click();
  await pressExactButtons(page, t("moderation.coachMenu", { name: "Karim Adel" }));
  await capture("moderation-coach-menu");
});

test("Blocking", async ({ page, t, signInAs, capture }) => {
  const name = "Mona Saleh";
  await signInAs("member", { path: NILE_PATH });
  await pressExactButtons(page, t("moderation.reviewMenu.label", { name }));
  await capture("moderation-review-menu");

  await pressExactButtons(page, t("moderation.block.action"));
  await capture("moderation-block-confirmation");

  await pressExactButtons(page, t("moderation.block.confirm"), t("common.back"));
  await openFromAccount(page, t, t("account.blockedUsers.title"));
  await waitForText(page, name);
  await capture("moderation-blocked-users");

  await pressExactButtons(page, t("moderation.unblock.label", { name }));
  await waitForText(page, t("moderation.lists.blocks.emptyTitle"));
  await capture("moderation-blocked-users-empty");
});

test("Support", async ({ app, page, t, capture }) => {
  await app.openApp();
  await openFromAccount(page, t, t("moderation.support.title"));
  await waitForText(page, t("moderation.support.write"));
  await capture("moderation-support");
});

test("Moderator actions", async ({ page, t, signInAs, capture }) => {
  await signInAs("moderator");
  await openFromAccount(page, t, t("account.moderation.title"));
  await selectRadio(page, t("moderation.lists.suspendedGyms.title"));
  await waitForText(page, t("moderation.lists.suspendedGyms.emptyTitle"));
  await capture("moderation-suspended-gyms-empty");

  await selectRadio(page, t("moderation.lists.reports.title"));
  await waitForText(page, t("moderation.reasons.spam.label"));
  await capture("moderation-queue");

  await pressExactButtons(page, t("moderation.queue.moreActions"));
  await capture("moderation-queue-menu");

  await pressExactButtons(page, t("moderation.ban.label", { name: "عروض المكملات" }));
  await page.getByRole("textbox").fill("Posts adverts as reviews.");
  await selectRadio(page, t("moderation.ban.remove.label"));
  await capture("moderation-ban");

  await pressExactButtons(page, t("moderation.ban.confirm"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await pressExactButtons(page, t("moderation.remove.action"));
  await capture("moderation-remove-confirmation");

  await pressExactButtons(page, t("moderation.remove.reply.confirm"));
  await waitForText(page, t("moderation.remove.done"));
  await capture("moderation-queue-gym");

  await pressExactButtons(page, t("moderation.suspend.action"));
  await page.getByRole("textbox").fill("The timetable lists classes that no longer run.");
  await capture("moderation-suspend");

  await pressExactButtons(page, t("moderation.suspend.confirm"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await capture("moderation-queue-empty");

  await selectRadio(page, t("moderation.lists.suspendedGyms.title"));
  await waitForText(page, t("moderation.restore.action"));
  await capture("moderation-suspended-gyms");

  await selectRadio(page, t("moderation.lists.bannedUsers.title"));
  await waitForText(page, t("moderation.unban.action"));
  await capture("moderation-banned-users");
});

test("Reports of a photo, a coach, and edited and deleted content", async ({
  api,
  page,
  t,
  signInAs,
  capture,
}) => {
  const reviewer = await api.createUser({ displayName: "Tarek Helmy" });
  const { token } = reviewer;
  const { body: gym } = await api.client.get(`/${NILE_PATH}`);
  const editedReview = await api.createReview({ gymId: gym.id, userId: reviewer.id });
  const deletedReview = await api.createReview({
    gymId: getSeedId("gym", "rehab"),
    userId: reviewer.id,
  });
  // These reports precede the seed's in the queue.
  api.clock.advanceTime({ hours: -48 });
  for (const [targetType, targetId] of [
    ["review", editedReview.id],
    ["review", deletedReview.id],
    ["photo", gym.photos[0].id],
    ["coach", getSeedId("coach", "Karim Adel")],
  ]) {
    await api.client.post("/reports", { token, body: { targetType, targetId, reason: "fake" } });
    api.clock.advanceTime({ hours: 1 });
  }
  api.clock.setTime(START_TIME);
  await api.client.patch(`/reviews/${editedReview.id}`, { token, body: { rating: 2 } });
  await api.client.delete(`/reviews/${deletedReview.id}`, { token });

  await signInAs("moderator");
  await openFromAccount(page, t, t("account.moderation.title"));
  await waitForText(page, t("moderation.queue.deletedTitle"));
  await capture("moderation-queue-edited-and-deleted");

  const photo = page.getByRole("img", { name: t("moderation.queue.targets.photo"), exact: true });
  await photo.evaluate((element) => element.scrollIntoView());
  await capture("moderation-queue-photo-and-coach");
});

test("Moderation queue loading, failed and offline", async ({
  app,
  page,
  t,
  signInAs,
  capture,
}) => {
  await app.stallRequests(/^\/moderation\/reports/);
  await app.failRequests(/^\/moderation\/suspended-gyms/);
  await signInAs("moderator");
  await openFromAccount(page, t, t("account.moderation.title"));
  await capture("moderation-loading");

  await selectRadio(page, t("moderation.lists.suspendedGyms.title"));
  await waitForText(page, t("common.loadFailedTitle"));
  await capture("moderation-failed");

  await app.goOffline();
  await selectRadio(page, t("moderation.lists.bannedUsers.title"));
  await waitForText(page, t("common.offlineTitle"));
  await capture("moderation-offline");
});
