import { createRequire } from "node:module";
import { expect, type Page } from "@playwright/test";
import { test } from "../support/acceptance-test";
import type { AppDriver } from "../support/app-driver";
import { openDashboard } from "../support/dashboard-steps";

async function openVisitCode(page: Page, gymName: string) {
  await openDashboard(page, gymName);
  await page.getByRole("button", { name: "Print visit code" }).click();
}

/** Presses Print, and opens what the printer received in a new page. */
async function printPoster(page: Page, app: AppDriver) {
  await page.getByRole("button", { name: "Print", exact: true }).click();
  await expect.poll(async () => (await app.getDeviceLog()).printedHtml).toHaveLength(1);
  const poster = await page.context().newPage();
  await poster.setViewportSize({ width: 794, height: 1123 });
  await poster.setContent((await app.getDeviceLog()).printedHtml.join());
  return poster;
}

/** Reads the QR code from the rendered pixels, as a camera would. */
async function decodeQrCode(poster: Page) {
  const screenshot = await poster.screenshot();
  await poster.addScriptTag({ path: createRequire(import.meta.url).resolve("jsqr") });
  return poster.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d")!;
    context.drawImage(bitmap, 0, 0);
    const { data, width, height } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return Reflect.get(window, "jsQR")(data, width, height)?.data;
  }, screenshot.toString("base64"));
}

test("the QR code on a poster printed after regenerating verifies a visit", async ({
  api,
  app,
  page,
}) => {
  const { gym, token } = await api.createOwnedGym();
  await app.openApp({ user: { token } });
  await openVisitCode(page, gym.name);
  await page.getByRole("button", { name: "Regenerate code" }).click();
  await page.getByRole("button", { name: "Regenerate", exact: true }).click();
  await expect(page.getByText("New code ready.")).toBeVisible();

  const payload = await decodeQrCode(await printPoster(page, app));

  const response = await api.client.post(`/gyms/${gym.id}/visits`, {
    token: (await api.createUser()).token,
    body: { payload, lat: gym.lat, lng: gym.lng, accuracyM: 20 },
  });
  expect(response.status).toBe(201);
});

test("a gym name that holds HTML prints as text", async ({ api, app, page }) => {
  const { gym, token } = await api.createOwnedGym({ name: "</title><img src=x> & <b>Sons</b>" });
  await app.openApp({ user: { token } });
  await openVisitCode(page, gym.name);

  const poster = await printPoster(page, app);

  await expect(poster.getByRole("heading")).toHaveText(gym.name);
});

test("a poster with a name of 80 characters is one A4 page", async ({ api, app, page }) => {
  const { gym, token } = await api.createOwnedGym({ name: "W".repeat(80) });
  await app.openApp({ user: { token } });
  await openVisitCode(page, gym.name);

  const pdf = await (await printPoster(page, app)).pdf({ format: "A4" });

  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
});
