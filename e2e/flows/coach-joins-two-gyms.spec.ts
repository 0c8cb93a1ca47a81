import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { pressButtons } from "../support/press-buttons";

test("a coach joins two gyms and both appear on their public page", async ({ api, app, page }) => {
  const ownedGyms = [
    await api.createOwnedGym({ name: "Nile Boxing Club" }),
    await api.createOwnedGym({ name: "أكاديمية أبطال شبرا" }),
  ];
  const user = await api.createUser();
  const coach = await api.createCoach({ userId: user.id });
  await app.openApp({ user });
  await page.getByRole("tab", { name: "Account" }).click();
  await pressButtons(page, "My coach profile");

  for (const { gym } of ownedGyms) {
    await pressButtons(page, "Join a gym");
    await page.getByRole("searchbox", { name: "Gym name" }).fill(gym.name);
    await pressButtons(page, gym.name, "Send invitation");
  }
  await expect(page.getByRole("button", { name: "Options for" })).toHaveCount(2);
  for (const { gym, token } of ownedGyms) {
    await api.client.post(`/gyms/${gym.id}/coaches/${coach.id}/accept`, { token, body: {} });
  }
  await pressButtons(page, "Back", "My coach profile");

  await expect(page.getByText("Coaching here")).toHaveCount(2);
  await pressButtons(page, "View public page");
  for (const { gym } of ownedGyms) {
    await expect(page.getByRole("button", { name: new RegExp(`^${gym.name}`) })).toBeVisible();
  }
});

test("a coach leaves one of two gyms and stays at the other", async ({ api, app, page }) => {
  const user = await api.createUser();
  const coach = await api.createCoach({ userId: user.id });
  for (const name of ["Nile Boxing Club", "Rooftop Muay Thai"]) {
    await api.linkCoach({ gymId: (await api.createGym({ name })).id, coachId: coach.id });
  }
  await app.openApp({ user });
  await page.getByRole("tab", { name: "Account" }).click();

  await pressButtons(page, "My coach profile", "Options for Nile Boxing Club", "Leave gym");
  await page.getByRole("alertdialog").getByRole("button", { name: "Leave gym" }).click();

  await expect(page.getByText("You left the gym")).toBeVisible();
  await expect(page.getByRole("button", { name: "Options for" })).toHaveAccessibleName(
    "Options for Rooftop Muay Thai",
  );
});
