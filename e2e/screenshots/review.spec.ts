import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { getSeedId } from "../../apps/api/dev/seed/generated-values";
import { pressButtons } from "../support/press-buttons";
import { getStar } from "../support/review-steps";
import { test as screenshotTest } from "../support/screenshot-test";

const REVIEW_TEXTS = {
  en: "Good pad work and a patient coach. The changing room gets crowded after 7.",
  ar: "تمرين قوي والكابتن صبور جدًا. غرفة تغيير الملابس بتزحم بعد الساعة 7.",
};

const LOCATION_FAILURES = [
  ["too-far", { position: "500_m_away" }, "visit.errors.location_too_far"],
  ["imprecise", { position: "poor_accuracy" }, "visit.errors.location_imprecise"],
  ["mocked", { position: "mocked" }, "visit.location.mocked.title"],
  ["no-position", { position: "no_fix" }, "visit.location.unavailable.title"],
  ["approximate", { locationPermission: "approximate" }, "visit.location.approximateOnly.title"],
  ["location-denied", { locationPermission: "blocked" }, "visit.location.permissionDenied.title"],
  ["location-off", { hasLocationServices: false }, "visit.location.servicesOff.title"],
] as const;

/** Longer than the app's 15 s wait for a position. */
const STATE_TIMEOUT_MS = 25_000;

const test = screenshotTest.extend<{
  /** Captures the screen once it shows `expectedText`. */
  captureState: (name: string, expectedText: string) => Promise<void>;
}>({
  captureState: ({ page, capture }, provide) =>
    provide(async (name, expectedText) => {
      const text = page.getByText(expectedText).filter({ visible: true }).first();
      await expect(text).toBeVisible({ timeout: STATE_TIMEOUT_MS });
      await capture(`review-${name}`);
    }),
});

function getGymPath(gymKey: string) {
  return `gyms/${getSeedId("gym", gymKey)}`;
}

async function openMyReviews(page: Page, t: TFunction) {
  await page.getByRole("tab", { name: t("common.tabs.Account") }).click();
  await pressButtons(page, t("review.mine.title"));
}

test("Scan and write a review", async ({ app, page, t, language, signInAs, captureState }) => {
  await signInAs("member", { path: getGymPath("nile"), device: { position: "no_fix" } });
  await pressButtons(page, t("gym.reviews.write"));
  await captureState("scan", t("visit.privacy"));

  await pressButtons(page, t("visit.torchOn"));
  await app.scanVisitCode("current");
  await captureState("scan-checking", t("visit.checkingTitle"));

  await app.patchDevice({ position: "at_gym" });
  await captureState("write-empty", t("review.coachesTitle"));

  await pressButtons(page, t("review.submit"));
  await captureState("write-invalid", t("review.ratingRequired"));

  await getStar(page, "Karim Adel", 5).click();
  await getStar(page, "Nile Boxing Club", 4).click();
  await page.getByRole("textbox", { name: t("review.textLabel") }).fill(REVIEW_TEXTS[language]);
  await captureState("write", t("review.draftSaved"));

  await app.goOffline();
  await pressButtons(page, t("review.submit"));
  await captureState("write-offline", t("common.errors.offline"));

  await app.goOnline();
  await pressButtons(page, t("review.submit"));
  await captureState("published", t("review.published"));

  await pressButtons(page, t("gym.reviews.write"));
  await app.scanVisitCode("current");
  await captureState("scan-limit", t("visit.backToGym"));
});

test("Location failures", async ({ app, page, t, signInAs, captureState }) => {
  test.slow();
  await signInAs("member", { path: getGymPath("nile"), device: { position: "mocked" } });
  await pressButtons(page, t("gym.reviews.write"));
  await app.scanVisitCode("current");

  for (const [name, device, titleKey] of LOCATION_FAILURES) {
    await app.patchDevice(device);
    await pressButtons(page, t("common.retry"));
    await captureState(`scan-${name}`, t(titleKey));
  }
});

test("Camera, code and network failures", async ({ app, page, t, signInAs, captureState }) => {
  const device = { cameraPermission: "denied", isCameraAvailable: false } as const;
  await signInAs("member", { path: getGymPath("nile"), device });
  await pressButtons(page, t("gym.reviews.write"));
  await captureState("scan-camera-denied", t("visit.camera.deniedTitle"));

  await app.patchDevice({ cameraPermission: "granted" });
  await captureState("scan-camera-failed", t("visit.camera.failedTitle"));

  await app.patchDevice({ isCameraAvailable: true });
  await pressButtons(page, t("common.retry"));
  await app.scanVisitCode("foreign");
  await captureState("scan-foreign-code", t("visit.errors.visit_code_invalid"));

  await pressButtons(page, t("common.retry"));
  await app.scanVisitCode("outdated");
  await captureState("scan-old-code", t("visit.errors.visit_code_outdated"));

  await app.failRequests(/^\/gyms\/.+\/visits$/);
  await pressButtons(page, t("common.retry"));
  await app.scanVisitCode("current");
  await captureState("scan-server-error", t("visit.failure.title"));

  await app.goOffline();
  await pressButtons(page, t("common.retry"));
  await captureState("scan-offline", t("common.errors.offline"));
});

test("An owner's scan", async ({ app, page, t, signInAs, captureState }) => {
  await signInAs("owner", { path: getGymPath("nile") });
  await pressButtons(page, t("gym.reviews.write"));
  await app.scanVisitCode("current");
  await captureState("scan-owner", t("review.errors.owner_cannot_review"));
});

test("An unused visit at a gym with an 80-character name", async ({
  app,
  page,
  t,
  signInAs,
  captureState,
}) => {
  await signInAs("member", { path: getGymPath("long-name") });
  await pressButtons(page, t("gym.reviews.write"));
  await app.scanVisitCode("current");
  await captureState("write-long-name", t("visit.confirmed"));

  await pressButtons(page, t("common.close"));
  await pressButtons(page, t("gym.reviews.write"));
  await captureState("scan-continue", t("visit.continueReview"));

  await app.patchDevice({ cameraPermission: "blocked" });
  await captureState("scan-camera-blocked", t("visit.camera.deniedTitle"));
});

test("My reviews", async ({ page, t, signInAs, captureState }) => {
  await signInAs("member");
  await openMyReviews(page, t);
  await captureState("mine", t("review.mine.publishedTitle"));

  await pressButtons(page, t("review.mine.editLabel", { name: "Enso Jiu-Jitsu" }));
  await captureState("edit", t("review.saveChanges"));

  await pressButtons(page, t("common.close"));
  await pressButtons(page, t("review.mine.deleteLabel", { name: "Enso Jiu-Jitsu" }));
  await captureState("delete", t("review.mine.deleteTitle"));
});

test("My reviews without data", async ({ app, page, t, signInAs, capture, captureState }) => {
  const endFailure = await app.failRequests(/^\/me\/reviews$/);
  await signInAs("moderator");
  await openMyReviews(page, t);
  await captureState("mine-error", t("common.loadFailedTitle"));

  await endFailure();
  await pressButtons(page, t("common.retry"));
  await captureState("mine-empty", t("review.mine.emptyMessage"));

  await app.stallRequests(/^\/me\/reviews$/);
  await signInAs("moderator");
  await openMyReviews(page, t);
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
  await capture("review-mine-loading");
});
