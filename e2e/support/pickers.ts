import { expect, type Locator, type Page } from "@playwright/test";

async function openPicker(page: Page, fieldLabel: string) {
  await page.getByRole("button", { name: `${fieldLabel}:` }).click();
  return page.getByRole("dialog", { name: fieldLabel, exact: true });
}

async function confirmPicker(picker: Locator) {
  await picker.getByRole("button").last().click();
  await expect(picker).toBeHidden();
}

/** Sets a time field in either language. `time` has the form "6:00 PM". */
export async function pickTime(page: Page, fieldLabel: string, time: string) {
  const [hour, minute, dayPeriod] = time.split(/[: ]/);
  const picker = await openPicker(page, fieldLabel);
  const dayPeriodName = dayPeriod === "AM" ? /^(AM|ص)$/ : /^(PM|م)$/;
  for (const name of [`Hour ${hour}`, `Minute ${Number(minute)}`, dayPeriodName]) {
    await picker.getByRole("radio", { name, exact: true }).click();
  }
  await confirmPicker(picker);
}

/** Sets a date field to a YYYY-MM-DD `date` in the month of its current value. */
export async function pickDate(page: Page, fieldLabel: string, date: string) {
  const picker = await openPicker(page, fieldLabel);
  await picker.getByRole("radio", { name: date }).click();
  await confirmPicker(picker);
}
