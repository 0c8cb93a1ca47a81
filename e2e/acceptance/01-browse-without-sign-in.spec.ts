import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";

test("a fresh install shows only published gyms, without a sign-in prompt", async ({
  api,
  app,
  page,
}) => {
  await api.createGym({ name: "Nile Boxing Club" });
  await api.createGym({ name: "Draft Gym", status: "draft" });
  await api.createGym({ name: "Hidden Gym", status: "hidden" });

  await app.openApp();

  await expect(page.getByText("Nile Boxing Club")).toBeVisible();
  await expect(page.getByText(/Draft Gym|Hidden Gym/)).toHaveCount(0);
  await expect(page.getByText("Sign in")).toHaveCount(0);
});

test.describe("on a phone set to Arabic", () => {
  test.use({ locale: "ar-EG" });

  test("a fresh install shows a gym's area in Arabic, right to left", async ({
    api,
    app,
    page,
  }) => {
    await api.createGym({ governorate: "giza", district: "dokki" });

    await app.openApp();

    await expect(page.getByText("الدقي")).toHaveCSS("direction", "rtl");
  });
});
