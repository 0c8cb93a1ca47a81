import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { openDashboard } from "../support/dashboard-steps";

test("WhatsApp opens a chat with the gym's number and a greeting", async ({ api, app, page }) => {
  const gym = await api.createGym({ name: "Jab & Hook", whatsapp: "+201001234567" });
  await app.openApp({ path: `gyms/${gym.id}` });

  await page.getByRole("button", { name: "WhatsApp" }).click();

  const url = new URL((await app.getDeviceLog()).openedUrls.join());
  expect(url.origin + url.pathname).toBe("https://wa.me/201001234567");
  expect(url.searchParams.get("text")).toContain("I found Jab & Hook on Gawla");
});

test("a tap on WhatsApp raises the dashboard's count from 0 to 1", async ({ api, app, page }) => {
  const { gym, token } = await api.createOwnedGym();
  await app.openApp({ path: `gyms/${gym.id}` });

  await Promise.all([
    page.waitForResponse((response) => response.request().postData() === '{"kind":"whatsapp"}'),
    page.getByRole("button", { name: "WhatsApp" }).click(),
  ]);

  await app.openApp({ user: { token } });
  await openDashboard(page, gym.name);
  await expect(page.getByRole("radio", { name: "WhatsApp taps: 1," })).toBeVisible();
});
