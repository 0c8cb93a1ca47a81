import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { openScanner } from "../support/review-steps";

for (const cameraPermission of ["denied", "blocked"] as const) {
  test(`explains a ${cameraPermission} camera and opens Settings`, async ({ api, app, page }) => {
    const gym = await api.createGym();
    await openScanner({ api, app, page }, gym.id, { cameraPermission });

    await expect(page.getByText(/Allow the camera to scan the code/)).toBeVisible();
    await page.getByRole("button", { name: "Settings" }).click();

    await expect.poll(app.getDeviceLog).toMatchObject({ settingsOpenCount: 1 });
  });
}
