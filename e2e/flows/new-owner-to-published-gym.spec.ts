import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";
import { selectPhotos } from "../support/photo-selection";
import { pressButtons } from "../support/press-buttons";
import { submitEmailAndCode } from "../support/sign-in";
import { createTranslator } from "../support/translations";

test("a new owner signs up and publishes a gym", async ({ api, app, page }) => {
  const getButton = (name: string | RegExp) => page.getByRole("button", { name, exact: true });
  api.geocoder.result = { status: "found", lat: 30.0405, lng: 31.2033 };
  await app.openApp();

  await test.step("sign up", async () => {
    await page.getByRole("tab", { name: "Account" }).click();
    await getButton(/^My listings/).click();
    await submitEmailAndCode(page, api, "hisham@example.com");
    await page.getByLabel("Display name").fill("Hisham Farouk");
    await getButton("Continue").click();
  });

  await test.step("enter the details", async () => {
    await getButton("Create gym").click();
    await page.getByLabel("Gym name").fill("Corner Boxing");
    await page.getByRole("checkbox", { name: "Boxing", exact: true }).click();
    await getButton(/^District/).click();
    await page.getByPlaceholder("Search for a district or city").fill("dokki");
    await page.getByRole("radio", { name: /^Dokki/ }).click();
    await page.getByLabel("Street address").fill("12 Mosaddak St");
    await page.getByLabel("WhatsApp number").fill("٠١٠ ١٢٣٤ ٥٦٧٨");
    await getButton("Save and continue").click();
    await getButton("Confirm pin").click();
  });

  await test.step("add photos", async () => {
    await getButton("Add photos").click();
    await expect(page.getByText("Show people where they’ll train")).toBeVisible();
    await selectPhotos(getButton("Add photos"), ["boxing-1", "boxing-2"]);
    await expect(getButton("Options for photo 2")).toBeVisible();
    await getButton("Done").click();
  });

  await test.step("add a class", async () => {
    await getButton("Add classes").click();
    await getButton("Add class").click();
    const classForm = page.getByRole("dialog", { name: "Add class" });
    await classForm.getByLabel("Title").fill("Boxing fundamentals");
    await classForm.getByRole("button", { name: "Add class" }).click();
    await expect(classForm).toBeHidden();
    await getButton("Back").click();
  });

  await test.step("publish", async () => {
    await getButton("Publish").click();
    await page.getByRole("dialog", { name: "Your gym is live" }).getByLabel("Close").click();
    await getButton("Back").click();
    await expect(getButton(/^Corner Boxing.*Published/)).toBeVisible();
    await getButton("Back").click();
    await page.getByRole("tab", { name: "Explore" }).click();
  });

  await expect(getButton(/Corner Boxing.*Dokki/)).toBeVisible();
  expect((await api.client.get("/gyms")).body.items).toMatchObject([
    {
      whatsapp: "+201012345678",
      lat: 30.0405,
      lng: 31.2033,
      photos: [expect.anything(), expect.anything()],
      classSessions: [{ title: "Boxing fundamentals" }],
    },
  ]);
});

test("an owner at the gym lists it in Arabic and prints its code", async ({ api, app, page }) => {
  const t = createTranslator("ar");
  const position = { lat: 30.0405, lng: 31.2033, accuracyM: 10 };
  await app.openApp({ user: await api.createUser(), language: "ar", device: { position } });
  await page.getByRole("tab", { name: t("common.tabs.Account") }).click();
  await pressButtons(page, t("listing.list.title"), t("listing.list.create"));

  await page.getByLabel(t("listing.editor.name")).fill("نادي الأبطال");
  await page.getByRole("checkbox", { name: t("common.sports.boxing") }).click();
  await pressButtons(page, `${t("explore.area.district")}:`);
  await page.getByPlaceholder(t("explore.area.search")).fill("الدقى");
  await page.getByRole("radio", { name: "الدقي" }).click();
  await page.getByLabel(t("listing.editor.address")).fill("١٢ شارع مصدق");
  await page.getByLabel(t("listing.editor.whatsapp")).fill("٠١٠١٢٣٤٥٦٧٨");
  await pressButtons(
    page,
    t("listing.editor.continue"),
    t("listing.pin.usePosition"),
    t("listing.pin.confirm"),
    t("listing.hub.publishNow"),
    t("listing.hub.getVisitCode"),
    t("dashboard.visitCode.print"),
  );

  await expect
    .poll(async () => (await app.getDeviceLog()).printedHtml.join())
    .toContain("نادي الأبطال");
});
