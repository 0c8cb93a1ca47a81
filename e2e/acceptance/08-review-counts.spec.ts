import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { openDashboard } from "../support/dashboard-steps";
import { getStar, openScanner } from "../support/review-steps";

const TEXT_OF_30_CHARACTERS = "Good pad work and a clean mat.";

test("a 4-star review updates the count, the average and the visits", async ({
  api,
  app,
  page,
}) => {
  const owner = await api.createUser();
  const gym = await api.createGym({ name: "Nile Boxing Club", ownerId: owner.id });
  await api.createReview({ gymId: gym.id, rating: 5 });
  await openScanner({ api, app, page }, gym.id);
  await app.scanVisitCode("current");

  await getStar(page, "How was Nile Boxing Club?", 4).click();
  await page.getByRole("textbox", { name: "Your review" }).fill(TEXT_OF_30_CHARACTERS);
  await page.getByRole("button", { name: "Submit review" }).click();

  await expect(page.getByText("2 reviews", { exact: true })).toBeVisible();
  await expect(page.getByRole("img", { name: "Rated 4.5 out of 5", exact: true })).toBeVisible();
  await expect(page.getByText(TEXT_OF_30_CHARACTERS)).toBeVisible();

  await app.openApp({ user: owner });
  await openDashboard(page, gym.name);
  await expect(page.getByRole("radio", { name: "Verified visits: 1," })).toBeVisible();
});
