import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { pressButtons } from "../support/press-buttons";

const PHOTO_PATH = path.resolve(import.meta.dirname, "../../apps/api/dev/seed/photos/boxing-1.jpg");

async function openGymCoaches(page: Page) {
  await page.getByRole("tab", { name: "Account" }).click();
  await pressButtons(page, "My listings", "Nile Boxing Club", "Coaches");
}

async function fillRequiredFields(page: Page) {
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Nour Hassan");
  await page.getByRole("checkbox", { name: "Kickboxing" }).click();
  await page.getByRole("textbox", { name: "Years of experience" }).fill("٨");
}

test("a new coach is accepted and receives the class and rating of their name", async ({
  api,
  app,
  page,
}) => {
  const { gym, token } = await api.createOwnedGym({ name: "Nile Boxing Club" });
  const namedCoach = await api.createCoach({ gymId: gym.id, name: "Captain Nour" });
  await api.createClassSession({ gymId: gym.id, coachId: namedCoach.id, title: "Pad work" });
  const review = await api.createReview({ gymId: gym.id });
  await api.createCoachRating({ reviewId: review.id, coachId: namedCoach.id, rating: 5 });
  const coachUser = await api.createUser();

  await test.step("the coach creates a profile", async () => {
    await app.openApp({ user: coachUser });
    await page.getByRole("tab", { name: "Account" }).click();
    await pressButtons(page, "My coach profile", "Create coach profile");
    await fillRequiredFields(page);
    await page.getByRole("textbox", { name: "WhatsApp" }).fill("010 1234 5678");
    const fileChooser = page.waitForEvent("filechooser");
    await pressButtons(page, "Add photo");
    await (await fileChooser).setFiles(PHOTO_PATH);
    await expect(page.getByRole("button", { name: "Remove photo" })).toBeVisible();
    await pressButtons(page, "Save profile");
    await expect(page.getByText("8 years of experience")).toBeVisible();
  });

  await test.step("the coach sends an invitation with This is me", async () => {
    await pressButtons(page, "Join a gym");
    await page.getByRole("searchbox", { name: "Gym name" }).fill("nile");
    await pressButtons(page, "Nile Boxing Club");
    await page.getByRole("checkbox", { name: "This is me: Captain Nour" }).click();
    await pressButtons(page, "Send invitation");
    await expect(page.getByRole("button", { name: "Options for Nile Boxing Club" })).toBeVisible();
    await expect(page.getByText("Awaiting approval")).toBeVisible();
  });

  await test.step("the owner accepts and merges", async () => {
    await app.openApp({ user: { token } });
    await openGymCoaches(page);
    await pressButtons(page, "Accept Nour Hassan", "Accept and merge");
    await expect(page.getByText("Gawla profile · 1 class")).toBeVisible();
    await expect(page.getByText("Captain Nour").filter({ visible: true })).toHaveCount(0);
  });

  await test.step("a visitor sees the coach with the class and the rating", async () => {
    await app.openApp({ path: `gyms/${gym.id}` });
    await page.getByRole("button", { name: /^Nour Hassan/ }).click();
    await expect(page.getByText("8 years of experience")).toBeVisible();
    await expect(page.getByText("Pad work").filter({ visible: true })).toBeVisible();
    await expect(page.getByRole("img", { name: /5\.0.*1 verified review/ })).toBeVisible();
  });

  const { body: profile } = await api.client.get("/me/coach-profile", { token: coachUser.token });
  expect(profile).toMatchObject({ whatsapp: "+201012345678", photo: { id: expect.any(String) } });
});

test("an owner without a profile becomes a coach of their draft gym in one flow", async ({
  api,
  app,
  page,
}) => {
  const { token } = await api.createOwnedGym({ name: "Nile Boxing Club", status: "draft" });
  await app.openApp({ user: { token } });
  await openGymCoaches(page);

  await pressButtons(page, "I coach here too");
  await fillRequiredFields(page);
  await pressButtons(page, "Save profile", "Add me as a coach");

  await expect(page.getByRole("button", { name: "Options for Nour Hassan" })).toBeVisible();
});
