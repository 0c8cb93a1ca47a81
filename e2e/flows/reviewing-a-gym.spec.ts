import { expect, type Page } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { getStar, openScanner } from "../support/review-steps";

const TEXT = "Good pad work and a patient coach.";

async function openMyReviews(page: Page) {
  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("button", { name: /^My reviews/ }).click();
}

test("scans, leaves, and reviews the next day", async ({ api, app, page }) => {
  const gym = await api.createGym({ name: "Nile Boxing Club" });
  const coach = await api.createCoach({ gymId: gym.id, name: "Karim Adel" });
  await openScanner({ api, app, page }, gym.id);
  await app.scanVisitCode("current");
  await page.getByRole("textbox", { name: "Your review" }).fill(TEXT);
  await page.getByRole("button", { name: "Close" }).click();

  await app.patchDevice({ position: "500_m_away" });
  await app.setTime("2027-01-12T18:00:00Z");
  await app.restartApp();
  await openMyReviews(page);
  await page.getByRole("button", { name: "Nile Boxing Club Until tomorrow, 6:45 PM" }).click();
  await expect(page.getByRole("textbox", { name: "Your review" })).toHaveValue(TEXT);
  await getStar(page, "How was Nile Boxing Club?", 5).click();
  await getStar(page, "Karim Adel", 4).click();
  await page.getByRole("button", { name: "Submit review" }).click();

  await expect(page.getByText("Verified visit · Jan 2027")).toBeVisible();
  await expect(page.getByText(TEXT).filter({ visible: true })).toBeVisible();
  expect((await api.client.get(`/coaches/${coach.id}`)).body.ratingAvg).toBe(4);
});

test("continues a review from the scanner without a second scan", async ({ api, app, page }) => {
  const gym = await api.createGym();
  await openScanner({ api, app, page }, gym.id);
  await app.scanVisitCode("current");
  await expect(page.getByText("Visit confirmed")).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: "Write a review" }).click();
  await page.getByRole("button", { name: /^Continue your review/ }).click();

  await expect(page.getByRole("button", { name: "Submit review" })).toBeVisible();
});

test("edits a review, then deletes it", async ({ api, app, page }) => {
  const user = await api.createUser();
  const gym = await api.createGym({ name: "Nile Boxing Club" });
  await api.createReview({ gymId: gym.id, userId: user.id, rating: 4 });
  await app.openApp({ user });
  await openMyReviews(page);

  await page.getByRole("button", { name: /^Edit your review/ }).click();
  await getStar(page, "How was Nile Boxing Club?", 2).click();
  await page.getByRole("button", { name: "Save changes" }).click();
  await expect(page.getByText("Jan 2027 · Edited")).toBeVisible();
  await expect(page.getByRole("img", { name: "Rated 2 out of 5" })).toBeVisible();

  await page.getByRole("button", { name: /^Delete your review/ }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByRole("heading", { name: "No reviews yet" })).toBeVisible();
});
