import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { pickDate, pickTime } from "../support/pickers";
import { createFullTimetable, openTimetableEditor } from "../support/timetable-editor";

test("one form adds a class on 3 days with a new coach", async ({ api, app, page }) => {
  const owner = await api.createOwnedGym();
  await app.openApp({ user: owner });
  await openTimetableEditor(page, owner.gym.name);

  await page.getByRole("button", { name: "Add class" }).click();
  await page.getByLabel("Title").fill("Ladies boxing");
  for (const name of ["Saturday", "Wednesday", "Ladies only"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await pickTime(page, "Start", "11:00 PM");
  await page.getByRole("textbox", { name: "Price" }).fill("١٤٠٠");
  await page.getByRole("button", { name: "Coach:" }).click();
  await page.getByRole("button", { name: "Add a coach by name" }).click();
  await page.getByLabel("Coach’s name").fill("Nour Hassan");
  await page.getByRole("button", { name: "Add coach" }).click();
  await expect(page.getByRole("button", { name: "Coach: Nour Hassan" })).toBeVisible();
  await page.getByRole("button", { name: "Add 3 classes" }).click();

  await expect(page.getByRole("button", { name: "Options for Ladies boxing" })).toBeVisible();
  const { classSessions, coaches } = (await api.client.get(`/gyms/${owner.gym.id}`)).body;
  const expectedFields = {
    coachId: coaches[0].id,
    endMin: 1440,
    priceEgp: 1400,
    isWomenOnly: true,
  };
  expect(classSessions).toMatchObject(
    [0, 2, 4].map((dayOfWeek) => ({ ...expectedFields, dayOfWeek })),
  );
});

test("34 classes get a Ramadan timetable in at most 8 taps", async ({ api, app, page }) => {
  const owner = await api.createOwnedGym();
  await createFullTimetable(api, owner.gym.id);
  await app.openApp({ user: owner });
  await openTimetableEditor(page, owner.gym.name);
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    addEventListener("pointerdown", () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

  await test.step("the owner accepts the largest shift that the late classes allow", async () => {
    await page.getByRole("radio", { name: "Ramadan" }).click();
    await page.getByRole("button", { name: "Set up Ramadan times" }).click();
    await pickDate(page, "First day", "2027-02-09");
    await page.getByRole("radio", { name: "+3 h" }).click();
    await expect(page.getByText("This is too far for Late sparring.")).toBeVisible();
    await page.getByRole("button", { name: "1 h 30 min later" }).click();
    await page.getByRole("button", { name: "Create Ramadan timetable" }).click();

    await expect(page.getByText("9 Feb – 9 Mar")).toBeVisible();
    expect((await tapCounter.jsonValue()).tapCount).toBe(8);
  });

  await test.step("a visitor sees the 21:00 class live at 23:00 on its first day", async () => {
    api.clock.setTime("2027-02-09T23:00:00+02:00");
    await app.openApp();

    await page.getByRole("button", { name: /Live now.*Late sparring/ }).click();

    await expect(page.getByText("Ramadan timetable in effect")).toBeVisible();
  });
});

test("a visitor sees the owner's closure in place of that day's classes", async ({
  api,
  app,
  page,
}) => {
  const owner = await api.createOwnedGym();
  await createFullTimetable(api, owner.gym.id);
  await app.openApp({ user: owner });
  await openTimetableEditor(page, owner.gym.name);

  await page.getByRole("button", { name: "Closed days" }).click();
  await page.getByRole("button", { name: "Add closed days" }).click();
  await pickDate(page, "First day", "2027-01-12");
  await pickDate(page, "Last day", "2027-01-13");
  await page.getByLabel("Note (optional)").fill("New mats");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Remove 12 Jan – 13 Jan" })).toBeVisible();

  await app.openApp({ path: `gyms/${owner.gym.id}` });
  await expect(page.getByText("New mats")).toBeVisible();
  await page.getByRole("radio", { name: "Tuesday" }).click();
  await expect(page.getByText("Closed on Tuesday, 12 Jan")).toBeVisible();
});
