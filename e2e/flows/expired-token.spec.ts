import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { submitEmailAndCode } from "../support/sign-in";

const EMAIL = "mona@example.com";

test.describe("a token that expires while a sheet is open", () => {
  test.beforeEach(async ({ api, app, page }) => {
    await app.openApp({ user: await api.createUser({ email: EMAIL }) });
    await page.getByRole("tab", { name: "Account" }).click();
    await page.getByRole("button", { name: "Edit name" }).click();
    await page.getByLabel("Display name").fill("Mona Adel");
    api.clock.advanceTime({ days: 90 });
    await page.getByRole("button", { name: "Save", exact: true }).click();
  });

  test("opens Sign in, after which the form has its values and saves", async ({ api, page }) => {
    await submitEmailAndCode(page, api, EMAIL);
    await page.getByRole("button", { name: "Save", exact: true }).click();

    await expect(page.getByText("Mona Adel")).toBeVisible();
  });

  test("discards the form when another account signs in", async ({ api, page }) => {
    const { email } = await api.createUser({ displayName: "Omar Samy" });

    await submitEmailAndCode(page, api, email);

    await expect(page.getByText("Omar Samy")).toBeVisible();
    await expect(page.getByLabel("Display name")).toHaveCount(0);
  });
});

test.describe("a token that expires while the gym editor is in the background", () => {
  test.beforeEach(async ({ api, app, page }) => {
    await app.openApp({ user: await api.createUser({ email: EMAIL }) });
    await page.getByRole("tab", { name: "Account" }).click();
    await page.getByRole("button", { name: /^My listings/ }).click();
    await page.getByRole("button", { name: "Create gym" }).click();
    await page.getByLabel("Gym name").fill("Corner Boxing");
    await app.setTime("2027-04-12T12:00:00Z");
  });

  test("opens Sign in on return, after which the form has its values", async ({ api, page }) => {
    await submitEmailAndCode(page, api, EMAIL);

    await expect(page.getByRole("textbox", { name: "Gym name" })).toHaveValue("Corner Boxing");
  });

  test("closes the editor without asking when a new account signs in", async ({ api, page }) => {
    await submitEmailAndCode(page, api, "omar@example.com");
    await page.getByLabel("Display name").fill("Omar Samy");
    await page.getByRole("button", { name: "Continue" }).click();

    await expect(page.getByText("Omar Samy")).toBeVisible();
    await expect(page.getByLabel("Gym name")).toHaveCount(0);
  });
});

test("a start with an expired token browses signed out", async ({ api, app, page }) => {
  const user = await api.createUser();
  api.clock.advanceTime({ days: 90 });

  await app.openApp({ user });
  await page.getByRole("tab", { name: "Account" }).click();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toBeHidden();
});
