import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { selectPhotos } from "../support/photo-selection";
import { test } from "../support/screenshot-test";

const LONG_NAME =
  "The Egyptian International Academy for Boxing, Kickboxing and Mixed Martial Arts";
const TYPED_TEXTS = {
  en: { name: "Corner Boxing", address: "5 Iran St", reason: "The photos show another gym." },
  ar: { name: "صالة الركن للملاكمة", address: "5 شارع إيران", reason: "الصور تخص صالة أخرى." },
};

/** Matches a part of the name, because a row's name includes its subtitle. */
function getButton(page: Page, name: string) {
  return page.getByRole("button", { name }).last();
}

async function waitForText(page: Page, text: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function openMyListings(page: Page, t: TFunction) {
  await page.getByRole("tab", { name: t("common.tabs.Account") }).click();
  await getButton(page, t("account.listings.title")).click();
  await expect(page.getByRole("heading", { name: t("listing.list.title") })).toBeVisible();
}

test("A new gym", async ({ api, app, page, t, language, signInAs, capture }) => {
  api.geocoder.result = { status: "not_found" };
  await signInAs("moderator", { device: { position: { lat: 30.04, lng: 31.2, accuracyM: 10 } } });
  await openMyListings(page, t);
  await waitForText(page, t("listing.list.emptyTitle"));
  await capture("listing-list-empty");

  await getButton(page, t("listing.list.create")).click();
  await waitForText(page, t("listing.editor.createTitle"));
  await capture("listing-editor-new");

  await page.getByLabel(t("listing.editor.whatsapp")).fill("02 2345 6789");
  await getButton(page, t("listing.editor.continue")).click();
  await waitForText(page, t("listing.editor.nameRequired"));
  await capture("listing-editor-errors");

  await page.getByLabel(t("listing.editor.name")).fill(TYPED_TEXTS[language].name);
  await page.getByRole("checkbox", { name: t("common.sports.boxing"), exact: true }).click();
  await getButton(page, t("explore.area.district")).click();
  await page.getByPlaceholder(t("explore.area.search")).fill("dokki");
  await page.getByRole("radio", { name: /Dokki|الدقي/ }).click();
  await page.getByLabel(t("listing.editor.address")).fill(TYPED_TEXTS[language].address);
  await page.getByLabel(t("listing.editor.whatsapp")).fill("010 1234 5678");
  await getButton(page, t("listing.editor.continue")).click();
  await waitForText(page, t("listing.pin.guidance.area.title"));
  await capture("listing-pin-area");

  await app.patchDevice({ locationPermission: "blocked" });
  await getButton(page, t("listing.pin.usePosition")).click();
  await waitForText(page, t("visit.location.permissionDenied.title"));
  await capture("listing-pin-location-denied");

  await app.patchDevice({ locationPermission: "granted" });
  await getButton(page, t("listing.pin.usePosition")).click();
  await waitForText(page, t("listing.pin.guidance.device.title"));
  await capture("listing-pin-position");

  await getButton(page, t("listing.pin.confirm")).click();
  await waitForText(page, t("listing.hub.publishNow"));
  await expect(page.getByText(t("listing.pin.saved"))).toBeHidden();
  await capture("listing-checklist");

  await getButton(page, t("listing.setup.actions.photos")).click();
  await waitForText(page, t("listing.photos.emptyTitle"));
  await capture("listing-photos-empty");

  await selectPhotos(getButton(page, t("listing.photos.add")), ["boxing-2"]);
  await expect(getButton(page, t("listing.photos.options", { position: 1 }))).toBeVisible();
  await getButton(page, t("common.back")).click();
  await getButton(page, t("listing.hub.publishNow")).click();
  await waitForText(page, t("listing.hub.publishedTitle"));
  await capture("listing-published-sheet");
});

test("A published gym", async ({ page, t, signInAs, capture }) => {
  await signInAs("owner");
  await openMyListings(page, t);
  await waitForText(page, "Nile Boxing Club October");
  await capture("listing-list");

  await getButton(page, t("listing.states.published")).click();
  await waitForText(page, t("listing.links.dashboard"));
  await capture("listing-published");

  await getButton(page, t("listing.links.details")).click();
  await waitForText(page, t("listing.editor.name"));
  await capture("listing-editor");

  await getButton(page, t("listing.links.coaches")).scrollIntoViewIfNeeded();
  await capture("listing-editor-links");

  await getButton(page, t("common.back")).click();
  await getButton(page, t("listing.links.pin")).click();
  await waitForText(page, t("listing.pin.guidance.saved.title"));
  await capture("listing-pin-saved");

  await getButton(page, t("common.back")).click();
  await getButton(page, t("listing.deletion.action")).scrollIntoViewIfNeeded();
  await capture("listing-published-actions");

  await getButton(page, t("listing.deletion.action")).click();
  await waitForText(page, t("listing.deletion.title"));
  await capture("listing-deletion");
});

test("A gym's photos", async ({ app, page, t, signInAs, capture }) => {
  await signInAs("owner");
  await openMyListings(page, t);
  await getButton(page, t("listing.states.draft")).click();
  await waitForText(page, t("listing.setup.title"));
  await capture("listing-checklist-incomplete");

  await getButton(page, t("listing.links.photos")).click();
  await selectPhotos(getButton(page, t("listing.photos.add")), ["boxing-2", "kickboxing-1"]);
  await expect(getButton(page, t("listing.photos.options", { position: 3 }))).toBeVisible();
  await capture("listing-photos");

  const restoreUploads = await app.failRequests(/^\/gyms\/.+\/photos$/);
  await selectPhotos(getButton(page, t("listing.photos.add")), ["mma-1", "muay-thai-1"]);
  await expect(getButton(page, t("listing.photos.retryUpload", { position: 5 }))).toBeVisible();
  await capture("listing-photos-failed");

  await restoreUploads();
  await app.stallRequests(/^\/gyms\/.+\/photos$/);
  await getButton(page, t("listing.photos.retryAll")).click();
  await waitForText(page, t("listing.photos.uploadStates.waiting"));
  await capture("listing-photos-uploading");
});

test("Gyms that need attention", async ({ api, app, page, t, language, capture }) => {
  const user = await api.createUser();
  await api.createGym({
    ownerId: user.id,
    name: "أكاديمية الفراعنة",
    sports: ["wrestling"],
    suspendedAt: api.clock.getCurrentTime(),
    suspensionReason: TYPED_TEXTS[language].reason,
  });
  const { id: gymId } = await api.createGym({
    ownerId: user.id,
    name: LONG_NAME,
    status: "hidden",
    timetableConfirmedAt: new Date("2026-10-01"),
    createdAt: new Date("2026-10-01"),
  });
  await api.createClassSession({ gymId });
  await app.openApp({ user });
  await openMyListings(page, t);
  await waitForText(page, t("listing.notices.confirmationTitle"));
  await capture("listing-list-attention");

  await getButton(page, t("listing.states.suspended")).click();
  await waitForText(page, t("listing.links.dashboard"));
  await capture("listing-suspended");

  await getButton(page, t("common.back")).click();
  await getButton(page, LONG_NAME).click();
  await waitForText(page, t("listing.notices.hiddenTitle"));
  await capture("listing-hidden");
});

for (const [state, hasMapKey] of Object.entries({ searching: true, "no-map": false })) {
  test(`The pin screen: ${state}`, async ({ app, page, t, signInAs, capture }) => {
    await app.stallRequests(/pin-suggestion$/);
    await signInAs("owner", { device: { hasMapKey } });
    await openMyListings(page, t);
    await getButton(page, t("listing.states.draft")).click();
    await getButton(page, t("listing.summaries.noPin")).click();
    await waitForText(page, t("listing.pin.usePosition"));
    await capture(`listing-pin-${state}`);
  });
}

test("My listings while it loads", async ({ app, page, t, signInAs, capture }) => {
  await app.stallRequests(/^\/me\/gyms$/);
  await signInAs("owner");
  await openMyListings(page, t);
  await capture("listing-list-loading");
});

test("My listings after it fails", async ({ app, page, t, signInAs, capture }) => {
  await app.failRequests(/^\/me\/gyms$/);
  await signInAs("owner");
  await openMyListings(page, t);
  await waitForText(page, t("common.loadFailedTitle"));
  await capture("listing-list-error");

  await app.goOffline();
  await getButton(page, t("common.retry")).click();
  await waitForText(page, t("common.offlineMessage"));
  await capture("listing-list-offline");
});
