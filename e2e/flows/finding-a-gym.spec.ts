import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";

test("a coach's name without its hamza leads to the coach's page", async ({ api, app, page }) => {
  const gym = await api.createGym({ name: "Nile Boxing Club" });
  await api.createCoach({ gymId: gym.id, name: "أحمد سمير" });
  await app.openApp();

  await page.getByRole("searchbox").fill("احمد");
  await page.getByRole("button", { name: "أحمد سمير" }).click();

  await expect(page.getByRole("heading", { name: "أحمد سمير" })).toBeVisible();
});

test("a parent finds the nearest kids' jiu-jitsu first", async ({ api, app, page }) => {
  for (const [name, lat, isForKids] of [
    ["Far Academy", 30.2, true],
    ["Near Academy", 30.01, true],
    ["Adult Academy", 30, false],
  ] as const) {
    const gym = await api.createGym({ name, lat, lng: 31.2, sports: ["jiu_jitsu"] });
    await api.createClassSession({ gymId: gym.id, sport: "jiu_jitsu", isForKids });
  }
  await app.openApp({ device: { position: { lat: 30, lng: 31.2, accuracyM: 20 } } });

  for (const name of ["Near me", "Kids", "Jiu-jitsu"]) {
    await page.getByRole("checkbox", { name }).click();
  }

  await expect(page.getByText("2 gyms · Nearest first")).toBeVisible();
  const getTop = async (name: RegExp) =>
    (await page.getByRole("button", { name }).boundingBox())?.y ?? NaN;
  await expect(async () => {
    expect(await getTop(/Near Academy.*1\.1 km/)).toBeLessThan(
      await getTop(/Far Academy.*22\.2 km/),
    );
  }).toPass();
});

test("a visitor to Alexandria finds a class there within two hours", async ({ api, app, page }) => {
  const gizaGym = await api.createGym();
  const alexandriaGym = await api.createGym({ governorate: "alexandria", district: "miami" });
  const times = { startMin: 1200, endMin: 1260 };
  await api.createClassSession({ gymId: gizaGym.id, title: "Giza class", ...times });
  await api.createClassSession({ gymId: alexandriaGym.id, title: "Seaside class", ...times });
  await app.openApp();

  await page.getByRole("button", { name: "Area: All of Egypt" }).click();
  await page.getByRole("radio", { name: "Alexandria" }).click();
  await page.getByRole("radio", { name: "All of Alexandria" }).click();
  await page.getByRole("tab", { name: "Now" }).click();

  await expect(page.getByRole("button", { name: /In 1 h/ })).toHaveText([/Seaside class/]);
});

test("a pin on the map leads to its gym", async ({ api, app, page }) => {
  await api.createGym({ name: "Nile Boxing Club" });
  await app.openApp();

  await page.getByRole("button", { name: "Map" }).click();
  await page.getByRole("button", { name: "1 gym" }).click();
  await page.getByRole("button", { name: "Nile Boxing Club" }).click();

  await expect(page.getByRole("heading", { name: "Nile Boxing Club" })).toBeVisible();
});

test("scrolling loads the eleventh gym", async ({ api, app, page }) => {
  const gyms = await Promise.all(Array.from({ length: 10 }, () => api.createGym()));
  for (const gym of gyms) await api.createReview({ gymId: gym.id, rating: 5 });
  await api.createGym({ name: "Unrated Gym" });
  await app.openApp();
  await page.getByText("11 gyms").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText("Unrated Gym")).toBeVisible({ timeout: 500 });
  }).toPass();
});
