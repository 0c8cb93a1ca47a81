import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { submitEmailAndCode } from "../support/sign-in";

test("the next account does not see the gyms saved before a sign-out", async ({
  api,
  app,
  page,
}) => {
  await api.createGym({ name: "Nile Boxing" });
  const nextUser = await api.createUser();
  await app.openApp({ user: await api.createUser() });
  await page.getByRole("button", { name: "Save Nile Boxing" }).click();

  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("button", { name: "Sign in" }).click();
  await submitEmailAndCode(page, api, nextUser.email);

  await page.getByRole("tab", { name: "Saved" }).click();
  await page.getByRole("button", { name: "Explore gyms" }).click();
  await expect(page.getByRole("button", { name: "Save Nile Boxing" })).toBeVisible();
});

test("typing DELETE deletes the account with its gym and signs out", async ({ api, app, page }) => {
  const user = await api.createUser();
  const gym = await api.createGym({ name: "Nile Boxing", ownerId: user.id });
  await app.openApp({ user });
  await expect(page.getByText("Nile Boxing")).toBeVisible();
  await page.getByRole("tab", { name: "Account" }).click();

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(page.getByText("Nile Boxing")).toHaveCount(0);
  expect((await api.client.get(`/gyms/${gym.id}`)).status).toBe(404);
});
