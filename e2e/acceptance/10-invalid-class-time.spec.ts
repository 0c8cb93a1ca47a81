import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { pickTime } from "../support/pickers";
import { openTimetableEditor } from "../support/timetable-editor";

test("blocks saving a class with end 17:00 and start 18:00", async ({ api, app, page }) => {
  const owner = await api.createOwnedGym();
  await app.openApp({ user: owner });
  await openTimetableEditor(page, owner.gym.name);
  await page.getByRole("button", { name: "Add class" }).click();
  const form = page.getByRole("dialog", { name: "Add class" });
  await form.getByLabel("Title").fill("Sparring");

  await pickTime(page, "End", "5:00 PM");
  await pickTime(page, "Start", "6:00 PM");
  await form.getByRole("button", { name: "Add class" }).click();

  await expect(form.getByText("End must be after start.")).toBeVisible();
  expect((await api.client.get(`/gyms/${owner.gym.id}`)).body.classSessions).toEqual([]);
});
