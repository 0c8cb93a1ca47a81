import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { submitEmailAndCode } from "../support/sign-in";

test("Save on Gym detail opens Sign in, and the gym is in Saved afterwards", async ({
  api,
  app,
  page,
}) => {
  const gym = await api.createGym({ name: "Nile Boxing" });
  await api.createGym({ name: "Delta MMA" });
  await app.openApp({ path: `gyms/${gym.id}` });
  await expect(page.getByRole("heading", { name: "Nile Boxing" })).toBeVisible();

  await page.getByRole("button", { name: "Save Nile Boxing" }).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await submitEmailAndCode(page, api, "mona@example.com");
  await page.getByLabel("Display name").fill("Mona");
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByRole("button", { name: "Remove Nile Boxing from Saved" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Saved" }).click();
  const cards = page.getByRole("button").filter({ hasText: "Dokki" });
  await expect(cards).toHaveText([/Nile Boxing/]);
});
