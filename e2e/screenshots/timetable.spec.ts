import { expect, type Page } from "@playwright/test";
import { pickDate, pickTime } from "../support/pickers";
import { test } from "../support/screenshot-test";
import { createFullTimetable, openTimetableEditor } from "../support/timetable-editor";

const GYM_NAME = "Corniche Fight Club";

/** The last match is the one in the topmost sheet. */
function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name }).last().click();
}

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).last()).toBeInViewport();
}

test("First class", async ({ api, app, page, t, capture }) => {
  const owner = await api.createOwnedGym({ name: GYM_NAME, sports: ["kickboxing", "mma"] });
  await app.openApp({ user: owner });
  await openTimetableEditor(page, GYM_NAME, t);
  await waitForText(page, t("timetableEditor.emptyTitle"));
  await capture("timetable-empty");

  await pressButton(page, t("timetableEditor.addClass"));
  await waitForText(page, t("timetableEditor.classForm.noCoach"));
  await capture("timetable-class-form");

  await pressButton(page, t("timetableEditor.classForm.noCoach"));
  await waitForText(page, t("timetableEditor.classForm.addCoach"));
  await capture("timetable-class-coach");
  await page.getByRole("radio", { name: t("timetableEditor.classForm.noCoach") }).click();

  await page.getByLabel(t("timetableEditor.classForm.title")).fill("Ladies kickboxing");
  await page.getByRole("textbox", { name: t("timetableEditor.classForm.price") }).fill("1,400");
  await page.getByRole("checkbox", { name: t("common.womenOnly") }).click();
  await page.getByRole("checkbox").first().click();
  await pickTime(page, t("timetableEditor.classForm.end"), "5:00 PM");
  await waitForText(page, t("timetableEditor.errors.end_not_after_start"));
  await capture("timetable-class-invalid-time");

  await pickTime(page, t("timetableEditor.classForm.end"), "7:30 PM");
  await app.goOffline();
  await pressButton(page, t("timetableEditor.classForm.add", { count: 2 }));
  await waitForText(page, t("common.errors.offline"));
  await capture("timetable-class-offline");
});

test("Gym without sports", async ({ api, app, page, t, capture }) => {
  const owner = await api.createOwnedGym({ name: GYM_NAME, status: "draft", sports: [] });
  await app.openApp({ user: owner });
  await openTimetableEditor(page, GYM_NAME, t);
  await waitForText(page, t("timetableEditor.noSportsTitle"));
  await capture("timetable-no-sports");
});

test.describe("Full timetable", () => {
  test.beforeEach(async ({ api, app, page, t }) => {
    const owner = await api.createOwnedGym({ name: GYM_NAME });
    await createFullTimetable(api, owner.gym.id);
    await app.openApp({ user: owner });
    await openTimetableEditor(page, GYM_NAME, t);
    await waitForText(page, "Morning boxing");
  });

  test("Editing", async ({ page, t, capture }) => {
    await capture("timetable-week");

    await pressButton(page, "Fundamentals");
    await waitForText(page, t("timetableEditor.deleteClass"));
    await capture("timetable-class-menu");
    await pressButton(page, t("timetableEditor.deleteClass"));
    await waitForText(page, t("timetableEditor.deleteTitle"));
    await capture("timetable-class-delete");
    await pressButton(page, t("common.cancel"));

    await page.getByRole("button", { name: "Fundamentals" }).first().click();
    await pickTime(page, t("timetableEditor.classForm.end"), "6:30 PM");
    await page
      .getByRole("radio", { name: t("timetableEditor.classForm.allDays", { dayCount: 6 }) })
      .click();
    await pressButton(page, t("common.save"));
    await waitForText(page, t("timetableEditor.errors.coach_overlap"));
    await capture("timetable-class-overlap");
  });

  test("Ramadan", async ({ app, page, t, capture }) => {
    const restoreRequests = await app.failRequests(/^\/ramadan-dates$/);
    await page.getByRole("radio", { name: t("gym.timetable.kinds.ramadan") }).click();
    await waitForText(page, t("common.loadFailedTitle"));
    await capture("timetable-ramadan-error");
    await restoreRequests();
    await pressButton(page, t("common.retry"));
    await waitForText(page, t("timetableEditor.ramadan.introTitle"));
    await capture("timetable-ramadan-introduction");

    await pressButton(page, t("timetableEditor.ramadan.setUp"));
    await page.getByRole("dialog").getByRole("radio").last().click();
    await waitForText(page, t("timetableEditor.shift.crossingTitle"));
    await capture("timetable-ramadan-past-midnight");
    await page.getByRole("alert").getByRole("button").click();
    await capture("timetable-ramadan-preview");

    await pressButton(page, t("timetableEditor.ramadan.create"));
    await waitForText(page, t("timetableEditor.ramadan.created"));
    await capture("timetable-ramadan-created");

    await pressButton(page, t("timetableEditor.ramadan.changeDates"));
    await waitForText(page, t("timetableEditor.ramadan.datesMessage"));
    await capture("timetable-ramadan-dates");
    await pressButton(page, t("common.close"));

    await app.setTime("2027-03-22T12:00:00+02:00");
    await waitForText(page, t("timetableEditor.ramadan.status.ended"));
    await capture("timetable-ramadan-ended");

    await pressButton(page, t("timetableEditor.shift.open"));
    await waitForText(page, t("timetableEditor.shift.none"));
    await capture("timetable-ramadan-shift");
  });

  test("Closed days", async ({ page, t, capture }) => {
    await pressButton(page, t("timetableEditor.closures.title"));
    await waitForText(page, t("timetableEditor.closures.eidQuestion"));
    await capture("timetable-closures-empty");

    await pressButton(page, t("timetableEditor.closures.eidQuestion"));
    await waitForText(page, t("timetableEditor.closures.noteHint"));
    await capture("timetable-closure-form");
    await pressButton(page, t("common.save"));
    await expect(page.getByRole("dialog")).toBeHidden();

    await pressButton(page, t("timetableEditor.closures.add"));
    await pressButton(page, t("common.save"));
    await waitForText(page, t("timetableEditor.closures.closedNow"));
    await capture("timetable-closures");

    await pressButton(page, t("timetableEditor.closures.add"));
    await pickDate(page, t("timetableEditor.dates.lastDay"), "2027-01-14");
    await pressButton(page, t("common.save"));
    await waitForText(page, t("timetableEditor.errors.closure_overlap"));
    await capture("timetable-closure-overlap");
  });
});
