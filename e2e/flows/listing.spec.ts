import { expect, type Page } from "@playwright/test";
import { test as acceptanceTest } from "../support/acceptance-test";
import { pressButtons } from "../support/press-buttons";
import { submitEmailAndCode } from "../support/sign-in";

const EMAIL = "hisham@example.com";
const DESCRIPTION = "Two rings and twelve bags.";

/** `listing` is a published gym with two photos and a review, open on its owner's screen. */
const test = acceptanceTest.extend<{ listing: { path: string; photoIds: string[] } }>({
  listing: [
    async ({ api, app, page }, provide) => {
      const user = await api.createUser({ email: EMAIL });
      const { id: gymId } = await api.createGym({ ownerId: user.id, name: "Corner Boxing" });
      const cover = await api.createGymPhoto({ gymId, sortIndex: 0 });
      const secondPhoto = await api.createGymPhoto({ gymId, sortIndex: 1 });
      await api.createReview({ gymId });
      await app.openApp({ user });
      await page.getByRole("tab", { name: "Account" }).click();
      await pressButtons(page, "My listings", "Corner Boxing");
      await provide({ path: `/gyms/${gymId}`, photoIds: [cover.id, secondPhoto.id] });
    },
    { auto: true },
  ],
});

test.describe("the gym editor keeps what was typed", () => {
  test.beforeEach(async ({ page }) => {
    await pressButtons(page, "Details");
    await page.getByLabel("Description").fill(DESCRIPTION);
  });

  async function saveDetails(page: Page) {
    await pressButtons(page, "Save");
    await expect(page.getByText("Details saved")).toBeVisible();
  }

  test("through a save while offline", async ({ api, app, page, listing }) => {
    await app.goOffline();
    await pressButtons(page, "Save");
    await expect(page.getByText("You're offline.")).toBeVisible();

    await app.goOnline();
    await saveDetails(page);

    expect((await api.client.get(listing.path)).body.description).toBe(DESCRIPTION);
  });

  test("through an expired token", async ({ api, page, listing }) => {
    api.clock.advanceTime({ days: 90 });
    await pressButtons(page, "Save");

    await submitEmailAndCode(page, api, EMAIL);
    await saveDetails(page);

    expect((await api.client.get(listing.path)).body.description).toBe(DESCRIPTION);
  });

  test("when a published gym's number is removed and the server refuses", async ({ page }) => {
    await page.getByLabel("WhatsApp number").clear();

    await pressButtons(page, "Save");

    await expect(page.getByText("A published gym needs a sport")).toBeVisible();
    await expect(page.getByLabel("Description")).toHaveValue(DESCRIPTION);
  });

  test("when Back is answered with Keep editing", async ({ page }) => {
    await pressButtons(page, "Back", "Keep editing");

    await expect(page.getByLabel("Description")).toHaveValue(DESCRIPTION);
  });
});

test("the second photo becomes the cover", async ({ api, page, listing }) => {
  await pressButtons(page, "Photos", "Options for photo 2", "Make it the cover");

  await expect
    .poll(async () => (await api.client.get(listing.path)).body.photos[0].id)
    .toBe(listing.photoIds[1]);
});

test("a removed photo leaves the public page", async ({ api, page, listing }) => {
  await pressButtons(page, "Photos", "Options for photo 1", "Remove");

  await page.getByRole("alertdialog").getByRole("button", { name: "Remove" }).click();

  await expect(page.getByText("1 of 10")).toBeVisible();
  expect((await api.client.get(listing.path)).body.photos).toMatchObject([
    { id: listing.photoIds[1] },
  ]);
});

test("a hidden gym is no longer public", async ({ api, page, listing }) => {
  await pressButtons(page, "Hide gym");

  await page.getByRole("alertdialog").getByRole("button", { name: "Hide" }).click();

  await expect(page.getByRole("button", { name: "Publish again" })).toBeVisible();
  expect((await api.client.get(listing.path)).status).toBe(404);
});

test("deleting a gym states its review count and returns to My listings", async ({ page }) => {
  await pressButtons(page, "Delete gym");
  await expect(page.getByText("1 review goes with it")).toBeVisible();

  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await pressButtons(page, "Delete for good");

  await expect(page.getByText("Put your gym on Gawla")).toBeVisible();
});
