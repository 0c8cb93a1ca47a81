import type { Page } from "@playwright/test";
import type { FakeDeviceState } from "../../dev/preview/src/device/fake-device.types";
import type { AppDriver } from "./app-driver";
import type { TestApi } from "./test-api";

/** Opens the gym as a new member named Salma, and presses Write a review. */
export async function openScanner(
  { api, app, page }: { api: TestApi; app: AppDriver; page: Page },
  gymId: string,
  device: Partial<FakeDeviceState> = {},
) {
  const user = await api.createUser({ displayName: "Salma" });
  await app.openApp({ user, path: `gyms/${gymId}`, device });
  await page.getByRole("button", { name: "Write a review" }).click();
}

/** The star that gives `rating` in the group of stars named `groupName`. */
export function getStar(page: Page, groupName: string, rating: number) {
  return page
    .getByRole("radiogroup", { name: groupName })
    .getByRole("radio")
    .nth(rating - 1);
}
