import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";

test("boxing in Giza lists only the boxing gym in Giza", async ({ api, app, page }) => {
  const inCairo = { governorate: "cairo", district: "maadi" };
  await api.createGym({
    name: "Gym A",
    sports: ["boxing"],
    governorate: "giza",
    district: "dokki",
  });
  await api.createGym({ name: "Gym B", sports: ["mma"], ...inCairo });
  await api.createGym({ name: "Gym C", sports: ["boxing"], ...inCairo });
  await api.createGym({ name: "Gym D", sports: ["mma"], governorate: "giza", district: "dokki" });
  await app.openApp();

  await page.getByRole("button", { name: "Filters" }).click();
  const sheet = page.getByRole("dialog", { name: "Filters" });
  await sheet.getByRole("checkbox", { name: "Boxing", exact: true }).click();
  await sheet.getByRole("button", { name: "Governorate" }).click();
  await page.getByRole("radio", { name: "Giza" }).click();
  await sheet.getByRole("button", { name: "Apply · 1 gym" }).click();

  await expect(page.getByText(/^Gym [A-D]$/)).toHaveText(["Gym A"]);
});

test("ladies' beginner kickboxing in Nasr City after 7 pm shows the class that matched", async ({
  api,
  app,
  page,
}) => {
  const area = { governorate: "cairo", district: "nasr-city" };
  const ladiesClass = { sport: "kickboxing", level: "beginner", isWomenOnly: true } as const;
  const evening = { startMin: 1200, endMin: 1260 };
  const gymA = await api.createGym({ name: "Gym A", sports: ["kickboxing"], ...area });
  const gymB = await api.createGym({ name: "Gym B", sports: ["kickboxing"], ...area });
  await api.createClassSession({
    gymId: gymA.id,
    title: "First steps",
    ...ladiesClass,
    ...evening,
  });
  await api.createClassSession({ gymId: gymB.id, ...ladiesClass, startMin: 1080, endMin: 1140 });
  await api.createClassSession({ gymId: gymB.id, ...ladiesClass, ...evening, isWomenOnly: false });
  await app.openApp();

  await page.getByRole("button", { name: "Filters" }).click();
  const sheet = page.getByRole("dialog", { name: "Filters" });
  for (const name of ["Kickboxing", "Beginner", "Ladies only"]) {
    await sheet.getByRole("checkbox", { name }).click();
  }
  await sheet.getByRole("button", { name: "District" }).click();
  await page.getByRole("searchbox", { name: "Search for a district" }).fill("nasr");
  await page.getByRole("radio", { name: "Nasr City" }).click();
  await sheet.getByRole("button", { name: "From" }).click();
  await page.getByRole("radio", { name: "7:00 PM" }).click();
  await sheet.getByRole("button", { name: "Apply · 1 gym" }).click();

  await expect(page.getByRole("button", { name: /^Gym [AB]/ })).toHaveText([
    /Gym A.*First steps.*Today, 8:00\sPM/,
  ]);
});

test("Clear filters restores the list after no gym matched", async ({ api, app, page }) => {
  await api.createGym({ name: "Gym A", sports: ["boxing"] });
  await app.openApp();
  await page.getByRole("checkbox", { name: "Wrestling" }).click();
  await expect(page.getByText("No gyms match these filters")).toBeVisible();

  await page.getByRole("button", { name: "Clear filters" }).click();

  await expect(page.getByText("Gym A")).toBeVisible();
});
