import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { getSeedId } from "../../apps/api/dev/seed/generated-values";
import { pressButtons } from "../support/press-buttons";
import { test } from "../support/screenshot-test";

const NILE_GYM_ID = getSeedId("gym", "nile");
const LONG_NAME =
  "Captain Abdelrahman Mohamed Abdelaziz Ibrahim El Sayed Mahmoud Hassan El Desouky";

async function openCoachProfile(page: Page, t: TFunction) {
  await page.getByRole("tab", { name: t("common.tabs.Account") }).click();
  await pressButtons(page, t("account.coachProfile.title"));
}

async function openGymCoaches(page: Page, t: TFunction, gymName = /^Nile Boxing Club(?! October)/) {
  await page.getByRole("tab", { name: t("common.tabs.Account") }).click();
  await pressButtons(page, t("account.listings.title"));
  await page.getByRole("button", { name: gymName }).click();
  await pressButtons(page, t("listing.links.coaches"));
}

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeInViewport();
}

test("Creating a coach profile", async ({ app, page, t, signInAs, capture }) => {
  await signInAs("member");
  await openCoachProfile(page, t);
  await waitForText(page, t("coachProfile.introduction.title"));
  await capture("coach-profile-introduction");

  await pressButtons(page, t("coachProfile.introduction.create"));
  await waitForText(page, t("coachProfile.editor.addPhoto"));
  await capture("coach-profile-editor-new");

  const yearsField = page.getByLabel(t("coachProfile.editor.experienceYears"));
  await yearsField.fill("75");
  await pressButtons(page, t("coachProfile.editor.save"));
  await waitForText(page, t("coachProfile.editor.sportsRequired"));
  await capture("coach-profile-editor-invalid");

  await yearsField.fill("٨");
  await page.getByRole("checkbox", { name: t("common.sports.muay_thai") }).click();
  await app.goOffline();
  await pressButtons(page, t("coachProfile.editor.save"));
  await waitForText(page, t("common.errors.offline"));
  await page.getByText(t("coachProfile.editor.whatsappHint")).scrollIntoViewIfNeeded();
  await capture("coach-profile-editor-offline");

  await app.goOnline();
  await pressButtons(page, t("coachProfile.editor.save"));
  await waitForText(page, t("coachProfile.gyms.emptyTitle"));
  await capture("coach-profile-without-gyms");
});

test("A coach with gyms", async ({ page, t, signInAs, capture }) => {
  await signInAs("coach");
  await openCoachProfile(page, t);
  await waitForText(page, t("coachProfile.editor.editTitle"));
  await capture("coach-profile");

  await page.getByText(t("coachProfile.reviewsHint")).scrollIntoViewIfNeeded();
  await capture("coach-profile-gyms");

  await pressButtons(page, t("coachProfile.options", { name: "Nile Boxing Club" }));
  await waitForText(page, t("coachProfile.gyms.leave"));
  await capture("coach-profile-gym-menu");

  await pressButtons(page, t("coachProfile.gyms.leave"));
  await waitForText(page, t("coachProfile.gyms.leaveMessage"));
  await capture("coach-profile-leave");

  await pressButtons(page, t("common.cancel"), t("coachProfile.editor.editTitle"));
  await page.getByText(t("coachProfile.editor.whatsappHint")).scrollIntoViewIfNeeded();
  await capture("coach-profile-editor");
});

test("Joining a gym", async ({ page, t, signInAs, capture }) => {
  await signInAs("coach");
  await openCoachProfile(page, t);
  await pressButtons(page, t("coachProfile.gyms.join"));
  const searchField = page.getByRole("searchbox");
  await expect(searchField).toBeVisible();
  await capture("coach-profile-search");

  await searchField.fill("Olympia");
  await waitForText(page, t("coachProfile.search.emptyTitle"));
  await capture("coach-profile-search-empty");

  await searchField.fill("island");
  await pressButtons(page, "Island Boxing Zamalek");
  await page.getByRole("checkbox", { name: "Hany Aziz" }).click();
  await capture("coach-profile-invitation");

  await pressButtons(page, t("coachProfile.invitation.join.otherGym.submit"));
  await page.getByText(t("coachProfile.reviewsHint")).scrollIntoViewIfNeeded();
  await capture("coach-profile-invitation-sent");
});

test("The coach profile without data", async ({ app, page, t, signInAs, capture }) => {
  await app.failRequests(/^\/me\/coach-profile$/);
  await signInAs("coach");
  await openCoachProfile(page, t);
  await waitForText(page, t("common.loadFailedTitle"));
  await capture("coach-profile-error");

  await app.stallRequests(/^\/me\/coach-profile$/);
  await pressButtons(page, t("common.retry"));
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("coach-profile-loading");
});

test("A gym's coaches", async ({ api, page, t, signInAs, capture }) => {
  const { id: coachId } = await api.createCoach({ gymId: NILE_GYM_ID, name: LONG_NAME });
  await api.createClassSession({ gymId: NILE_GYM_ID, coachId });
  await signInAs("owner");
  await openGymCoaches(page, t);
  await waitForText(page, t("coachProfile.team.invitations"));
  await capture("gym-coaches");

  await pressButtons(
    page,
    t("coachProfile.options", { name: LONG_NAME }),
    t("coachProfile.team.remove"),
  );
  await waitForText(page, t("coachProfile.team.addedByName.removeMessage"));
  await capture("gym-coaches-remove");

  await pressButtons(page, t("common.cancel"), t("coachProfile.nameForm.addTitle"));
  await waitForText(page, t("coachProfile.nameForm.hint"));
  await capture("gym-coaches-add");

  await pressButtons(
    page,
    t("common.close"),
    t("coachProfile.options", { name: LONG_NAME }),
    t("coachProfile.team.rename"),
  );
  await waitForText(page, t("coachProfile.nameForm.hint"));
  await page.getByRole("textbox").fill("Karim Adel");
  await pressButtons(page, t("common.save"));
  await waitForText(page, t("coachProfile.errors.coach_name_taken"));
  await capture("gym-coaches-rename-refused");
});

test("Answering a claim", async ({ api, page, t, signInAs, capture }) => {
  const gymId = NILE_GYM_ID;
  const claimedCoach = await api.createCoach({ gymId, name: "كابتن عمر" });
  const coachId = getSeedId("coach", "Omar El Shazly");
  await api.linkCoach({ gymId, coachId, claimedCoachId: claimedCoach.id });
  await api.linkCoach({
    gymId,
    coachId: getSeedId("coach", "Ziad Hamdy"),
    claimedCoachId: claimedCoach.id,
    status: "invited",
  });
  await api.createClassSession({ gymId, coachId, title: "Clinch work" });
  await api.createClassSession({ gymId, coachId: claimedCoach.id, title: "Pads", startMin: 1110 });
  await signInAs("owner");
  await openGymCoaches(page, t);

  await pressButtons(page, t("coachProfile.answer.acceptLabel", { name: "Ziad Hamdy" }));
  await waitForText(page, t("coachProfile.answer.merge"));
  await capture("gym-coaches-merge");

  await pressButtons(page, t("common.close"));
  await expect(page.getByRole("dialog")).toBeHidden();
  await pressButtons(
    page,
    t("coachProfile.answer.acceptLabel", { name: "Omar El Shazly" }),
    t("coachProfile.answer.merge"),
  );
  await page.getByText("Clinch work").filter({ visible: true }).scrollIntoViewIfNeeded();
  await capture("gym-coaches-merge-refused");
});

test("A gym without coaches", async ({ api, page, t, signInAs, capture }) => {
  await api.createCoach({ userId: getSeedId("user", "Hisham Farouk"), name: "Hisham Farouk" });
  await signInAs("owner");
  await openGymCoaches(page, t, /^Nile Boxing Club October/);
  await waitForText(page, t("coachProfile.team.emptyTitle"));
  await capture("gym-coaches-empty");

  await pressButtons(page, t("coachProfile.team.coachHere"));
  await waitForText(page, t("coachProfile.invitation.join.ownGym.submit"));
  await capture("gym-coaches-owner-joins");
});
