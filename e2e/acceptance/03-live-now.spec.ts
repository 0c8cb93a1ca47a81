import { expect } from "@playwright/test";
import { test } from "../support/acceptance-test";

// The browser is in New York, so these also cover a phone in another time zone.
for (const [season, date, offset] of [
  ["winter", "2027-01-11", "+02:00"],
  ["summer", "2027-07-05", "+03:00"],
]) {
  test(`a Monday class from 18:00 to 19:30 is listed at 18:45 and not at 19:31 in ${season}`, async ({
    api,
    app,
    page,
  }) => {
    const gym = await api.createGym();
    const times = { dayOfWeek: 2, startMin: 1080, endMin: 1170 };
    await api.createClassSession({ gymId: gym.id, title: "Pad work", ...times });
    api.clock.setTime(`${date}T18:45:00${offset}`);
    await app.openApp();

    await page.getByRole("tab", { name: "Now" }).click();
    await expect(page.getByRole("button", { name: /^Pad work.*min left/ })).toBeVisible();

    await app.setTime(`${date}T19:31:00${offset}`);
    await expect(page.getByText("Nothing running right now.")).toBeVisible();
  });
}
