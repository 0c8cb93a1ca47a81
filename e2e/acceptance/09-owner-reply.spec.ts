import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { openDashboard } from "../support/dashboard-steps";

for (const [buttonName, previousReply] of [
  ["Reply", null],
  ["Edit reply", "Thanks."],
] as const) {
  test(`${buttonName} on the dashboard shows the text to a signed-out visitor`, async ({
    api,
    app,
    page,
  }) => {
    const { gym, token } = await api.createOwnedGym();
    const replyAt = previousReply === null ? null : api.clock.getCurrentTime();
    await api.createReview({ gymId: gym.id, reply: previousReply, replyAt });
    await app.openApp({ user: { token } });
    await openDashboard(page, gym.name);

    await page.getByRole("button", { name: buttonName, exact: true }).click();
    await page.getByRole("textbox", { name: "Your reply" }).fill("See you on Wednesday.");
    await page.getByRole("button", { name: "Post reply" }).click();
    await expect(page.getByText("Reply posted")).toBeVisible();

    await app.openApp({ path: `gyms/${gym.id}` });
    await expect(page.getByText("See you on Wednesday.")).toBeVisible();
  });
}

test("Delete reply leaves the review without a reply", async ({ api, app, page }) => {
  const { gym, token } = await api.createOwnedGym();
  await api.createReview({ gymId: gym.id, reply: "Thanks.", replyAt: api.clock.getCurrentTime() });
  await app.openApp({ user: { token } });
  await openDashboard(page, gym.name);

  await page.getByRole("button", { name: "Delete reply" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(page.getByText("1 without a reply")).toBeVisible();
  await expect(page.getByText("Thanks.")).toBeHidden();
});

test("a coach's reply shows on the coach's public page", async ({ api, app, page }) => {
  const user = await api.createUser();
  const gym = await api.createGym();
  const coach = await api.createCoach({ gymId: gym.id, userId: user.id, name: "Karim Adel" });
  const review = await api.createReview({ gymId: gym.id });
  await api.createCoachRating({ reviewId: review.id, coachId: coach.id });
  await app.openApp({ user });
  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("button", { name: "My coach profile" }).click();
  await page.getByRole("button", { name: "Reviews of me" }).click();

  await page.getByRole("button", { name: "Reply", exact: true }).click();
  await page.getByRole("textbox", { name: "Your reply" }).fill("Keep that guard up!");
  await page.getByRole("button", { name: "Post reply" }).click();
  await expect(page.getByText("Reply posted")).toBeVisible();

  await app.openApp({ path: `gyms/${gym.id}` });
  await page.getByRole("button", { name: "Karim Adel" }).click();
  await expect(page.getByText("Keep that guard up!")).toBeVisible();
});
