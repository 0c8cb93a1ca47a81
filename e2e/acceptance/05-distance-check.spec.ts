import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { openScanner } from "../support/review-steps";

test("opens Write review 80 m from the gym with accuracy 20 m", async ({ api, app, page }) => {
  const gym = await api.createGym();
  await openScanner({ api, app, page }, gym.id, { position: "80_m_away" });

  await app.scanVisitCode("current");

  await expect(page.getByRole("heading", { name: "Write a review" })).toBeVisible();
});

test("refuses a scan 500 m from the gym", async ({ api, app, page }) => {
  const gym = await api.createGym();
  await openScanner({ api, app, page }, gym.id, { position: "500_m_away" });

  await app.scanVisitCode("current");

  await expect(page.getByText("You seem to be away from this gym.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});
