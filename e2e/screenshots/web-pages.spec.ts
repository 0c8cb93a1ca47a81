import { getSeedId } from "../../apps/api/dev/seed/generated-values";
import { test } from "../support/screenshot-test";

test("The server's web pages", async ({ api, page, language, capture }) => {
  const pathsByName = {
    share: `/share/gyms/${getSeedId("gym", "nile")}`,
    "share-not-found": `/share/gyms/${getSeedId("gym", "nile-october")}`,
    privacy: "/privacy",
    terms: "/terms",
    "delete-account": "/delete-account",
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(`${api.url}${path}?lang=${language}`);
    await capture(`web-${name}`);
  }

  await page.getByRole("textbox").fill("member@gawla.test");
  await page.getByRole("button").click();
  await page.locator("[name=code]").fill("1");
  await page.locator("[name=confirmation]").fill("DELETE");
  await page.getByRole("button").first().click();
  await page.getByRole("alert").waitFor();
  await capture("web-delete-account-wrong-code");
});
