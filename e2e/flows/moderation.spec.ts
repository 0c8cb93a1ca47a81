import { expect, type Page } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { pressButtons } from "../support/press-buttons";
import { submitEmailAndCode } from "../support/sign-in";

const SPAM_TEXT = "Buy cheap protein from my shop today.";

function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

async function openFromAccount(page: Page, ...buttonNames: string[]) {
  await page.getByRole("tab", { name: "Account" }).click();
  await pressButtons(page, ...buttonNames);
}

async function sendReport(page: Page, action: string) {
  await getButton(page, action).click();
  await page.getByRole("radio", { name: /^Spam/ }).click();
  await pressButtons(page, "Send report");
  await expect(page.getByRole("dialog", { name: "Thanks for telling us" })).toBeVisible();
}

test("removing a reported 1-star review raises the rating from 3.3 to 4.5", async ({
  api,
  app,
  page,
}) => {
  const { id: gymId } = await api.createGym();
  const spammer = await api.createUser({ displayName: "Protein Deals" });
  await api.createReview({ gymId, rating: 5 });
  await api.createReview({ gymId, rating: 4 });
  await api.createReview({ gymId, userId: spammer.id, rating: 1, text: SPAM_TEXT });
  await app.openApp({ user: await api.createUser(), path: `gyms/${gymId}` });
  await expect(page.getByRole("img", { name: "Rated 3.3 out of 5", exact: true })).toBeVisible();

  await pressButtons(page, "Options for the review by Protein Deals");
  await sendReport(page, "Report review");
  await app.openApp({ user: await api.createUser({ role: "moderator" }) });
  await openFromAccount(page, "Moderation");
  await expect(page.getByText(SPAM_TEXT)).toBeVisible();
  await pressButtons(page, "Remove", "Remove review");
  await expect(page.getByText("All clear")).toBeVisible();

  await app.openApp({ path: `gyms/${gymId}` });
  await expect(page.getByRole("img", { name: "Rated 4.5 out of 5", exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Options for the review" })).toHaveCount(2);
});

test("a visitor signs in to report a coach's reply", async ({ api, app, page }) => {
  const { id: gymId } = await api.createGym();
  const { id: coachId } = await api.createCoach({ name: "Karim Adel" });
  await api.linkCoach({ gymId, coachId });
  const { id: reviewId } = await api.createReview({ gymId, reply: "Thank you." });
  await api.createCoachRating({ reviewId, coachId, reply: SPAM_TEXT });
  const { email } = await api.createUser();
  await app.openApp({ path: `gyms/${gymId}` });

  await pressButtons(page, "Karim Adel", "Options for the review", "Report reply");
  await submitEmailAndCode(page, api, email);
  await page.getByRole("radio", { name: /^Spam/ }).click();
  await pressButtons(page, "Send report", "Done");

  const { token } = await api.createUser({ role: "moderator" });
  const { body } = await api.client.get("/moderation/reports", { token });
  expect(body.items).toMatchObject([{ content: { paragraphs: [SPAM_TEXT] } }]);
});

test("a blocked reviewer's review is hidden until they are unblocked", async ({
  api,
  app,
  page,
}) => {
  const { id: gymId, name } = await api.createGym();
  const spammer = await api.createUser({ displayName: "Protein Deals" });
  await api.createReview({ gymId, userId: spammer.id, text: SPAM_TEXT });
  await app.openApp({ user: await api.createUser(), path: `gyms/${gymId}` });

  await pressButtons(page, "Options for the review by Protein Deals", "Block reviewer");
  await getButton(page, "Block").click();
  await expect(page.getByText(SPAM_TEXT)).toHaveCount(0);

  await getButton(page, "Back").click();
  await openFromAccount(page, "Blocked users", "Unblock Protein Deals");
  await expect(page.getByText("You haven’t blocked anyone")).toBeVisible();
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Explore" }).click();
  await page.getByText(name).click();
  await expect(page.getByText(SPAM_TEXT)).toBeVisible();
});

test("the owner of a suspended gym sees the reason and cannot publish", async ({
  api,
  app,
  page,
}) => {
  const reason = "There is no gym at this address.";
  const owner = await api.createUser();
  const gym = await api.createGym({ ownerId: owner.id });
  await app.openApp({ user: await api.createUser(), path: `gyms/${gym.id}` });
  await sendReport(page, "Report this gym");

  await app.openApp({ user: await api.createUser({ role: "moderator" }) });
  await openFromAccount(page, "Moderation", "Suspend");
  await page.getByRole("textbox", { name: "Reason" }).fill(reason);
  await pressButtons(page, "Suspend gym");
  await expect(page.getByText("All clear")).toBeVisible();

  await app.openApp({ user: owner });
  await openFromAccount(page, "My listings", gym.name);
  await expect(
    page.getByRole("alert").filter({ hasText: "Suspended by our moderators" }),
  ).toContainText(reason);
  await expect(page.getByRole("button", { name: /^Publish/, disabled: false })).toHaveCount(0);
});
