import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { TestApi } from "./test-api";

const SATURDAY_TO_THURSDAY = [0, 1, 2, 3, 4, 5];

const WEEKLY_CLASSES = [
  { title: "Morning boxing", startMin: 540, endMin: 600, daysOfWeek: SATURDAY_TO_THURSDAY },
  { title: "Juniors", startMin: 960, endMin: 1005, daysOfWeek: [0, 2, 4, 5], isForKids: true },
  { title: "Fundamentals", startMin: 1020, endMin: 1080, daysOfWeek: SATURDAY_TO_THURSDAY },
  { title: "Pad work", startMin: 1080, endMin: 1170, daysOfWeek: SATURDAY_TO_THURSDAY },
  { title: "Conditioning", startMin: 1170, endMin: 1230, daysOfWeek: SATURDAY_TO_THURSDAY },
  { title: "Late sparring", startMin: 1260, endMin: 1350, daysOfWeek: SATURDAY_TO_THURSDAY },
];

/** Gives a gym 34 classes of one coach. The last of each day ends at 22:30. */
export async function createFullTimetable(api: TestApi, gymId: string) {
  const { id: coachId } = await api.createCoach({ gymId, name: "Nour Hassan" });
  for (const { daysOfWeek, ...values } of WEEKLY_CLASSES) {
    for (const dayOfWeek of daysOfWeek) {
      await api.createClassSession({ ...values, gymId, coachId, dayOfWeek, priceEgp: 200 });
    }
  }
}

/** Goes from a tab to the Timetable editor of the signed-in owner's gym. Without `t`, in English. */
export async function openTimetableEditor(page: Page, gymName: string, t?: TFunction) {
  await page.getByRole("tab", { name: t?.("common.tabs.Account") ?? "Account" }).click();
  await page.getByRole("button", { name: t?.("listing.list.title") ?? "My listings" }).click();
  await page.getByRole("button", { name: gymName }).click();
  await page.getByRole("button", { name: t?.("listing.links.timetable") ?? "Timetable" }).click();
}
