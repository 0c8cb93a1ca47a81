import { expect, type Page } from "@playwright/test";
import { test } from "../support/screenshot-test";

const EMAIL = "mona.adel@example.com";

function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

test("sign in", async ({ api, app, capture, page, t }) => {
  await app.openApp();
  await openTab(page, t("common.tabs.Saved"));
  await capture("saved-signed-out");
  await openTab(page, t("common.tabs.Account"));
  await capture("account-signed-out");

  await pressButton(page, t("auth.signIn"));
  await capture("sign-in-email");
  await page.getByLabel(t("auth.email")).fill("mona.adel@");
  await pressButton(page, t("auth.sendCode"));
  await capture("sign-in-email-invalid");

  api.mailer.failure = new Error("The mail server is unavailable.");
  await page.getByLabel(t("auth.email")).fill(EMAIL);
  await pressButton(page, t("auth.sendCode"));
  await expect(page.getByText(t("auth.errors.code_not_sent"))).toBeVisible();
  await capture("sign-in-email-failed");

  api.mailer.failure = undefined;
  await pressButton(page, t("common.retry"));
  const codeField = page.getByLabel(t("auth.code"));
  await codeField.fill("204");
  await capture("sign-in-code");

  const code = await api.getSignInCode(EMAIL);
  await app.setTime("2027-01-11T18:50:00+02:00");
  await codeField.fill(code === "000000" ? "000001" : "000000");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("sign-in-code-incorrect");

  await app.goOffline();
  await codeField.fill(code);
  await capture("sign-in-code-offline");

  await app.goOnline();
  await pressButton(page, t("common.retry"));
  await expect(page.getByLabel(t("account.displayName"))).toBeVisible();
  await capture("sign-in-display-name");

  await pressButton(page, t("common.close"));
  await capture("account-without-name");
  await openTab(page, t("common.tabs.Saved"));
  await capture("saved-empty");
});

test("banned account", async ({ api, app, capture, page, t }) => {
  await api.createUser({ email: EMAIL, bannedAt: api.clock.getCurrentTime() });
  await app.openApp();
  await openTab(page, t("common.tabs.Account"));
  await pressButton(page, t("auth.signIn"));
  await page.getByLabel(t("auth.email")).fill(EMAIL);
  await pressButton(page, t("auth.sendCode"));
  await page.getByLabel(t("auth.code")).fill(await api.getSignInCode(EMAIL));
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("sign-in-banned");
});

test("account of an owner", async ({ api, capture, page, signInAs, t }) => {
  await signInAs("owner");
  await openTab(page, t("common.tabs.Account"));
  await expect(page.getByText(t("account.roles.owner"), { exact: true })).toBeVisible();
  await capture("account");

  await pressButton(page, t("account.signOut.action"));
  await capture("account-sign-out");
  await pressButton(page, t("common.cancel"));
  await capture("account-end");

  await pressButton(page, t("account.deletion.action"));
  await capture("account-deletion");
  await pressButton(page, t("common.close"));

  await pressButton(page, t("account.editName"));
  await capture("account-edit-name");

  api.clock.advanceTime({ days: 90 });
  await pressButton(page, t("common.save"));
  await expect(page.getByRole("heading", { name: t("auth.signInAgain") })).toBeVisible();
  await capture("sign-in-again");
});

test("account with every role and a 40-character name", async ({ api, app, capture, page, t }) => {
  const user = await api.createUser({
    displayName: "Abdelrahman Mohamed Abdelaziz Elsharkawy",
    email: "abdelrahman.mohamed.elsharkawy@example.com",
    role: "moderator",
  });
  const gym = await api.createGym({ ownerId: user.id });
  await api.createCoach({ userId: user.id, gymId: gym.id });
  await app.openApp({ user });
  await openTab(page, t("common.tabs.Account"));
  await expect(page.getByText(t("account.roles.coach"), { exact: true })).toBeVisible();
  await capture("account-long-name");
});

test("saved gyms", async ({ app, capture, page, signInAs, t }) => {
  await signInAs("member");
  await openTab(page, t("common.tabs.Account"));
  await expect(page.getByText(t("account.reviews.waitingVisits", { count: 1 }))).toBeVisible();
  await openTab(page, t("common.tabs.Saved"));
  await capture("saved");
  await app.goOffline();
  await capture("saved-offline");
  await openTab(page, t("common.tabs.Account"));
  await capture("account-offline");
});

for (const state of ["loading", "error"]) {
  test(`${state} state`, async ({ app, capture, page, signInAs, t }) => {
    await (state === "loading" ? app.stallRequests : app.failRequests)(/^\/me/);
    await signInAs("member");
    await openTab(page, t("common.tabs.Saved"));
    const stateView =
      state === "loading"
        ? page.getByRole("progressbar")
        : page.getByRole("button", { name: t("common.retry") });
    await expect(stateView).toBeVisible();
    await capture(`saved-${state}`);
    await openTab(page, t("common.tabs.Account"));
    await expect(stateView).toBeVisible();
    await capture(`account-${state}`);
  });
}
