import { expect } from "@playwright/test";
import { visits } from "../../apps/api/src/db/schema/visits";
import { test } from "../support/acceptance-test";
import { openScanner } from "../support/review-steps";

test("refuses the old printout after regeneration, and records no visit", async ({
  api,
  app,
  page,
}) => {
  const { id: ownerId, token } = await api.createUser();
  const gym = await api.createGym({ ownerId });
  const { body: printedCode } = await api.client.get(`/gyms/${gym.id}/visit-code`, { token });
  await api.client.post(`/gyms/${gym.id}/visit-code`, { token });
  await openScanner({ api, app, page }, gym.id, { position: "at_gym" });

  await app.scanPayload(printedCode.payload);

  await expect(page.getByText("Code is old, ask the gym for the current one.")).toBeVisible();
  expect(await api.database.$count(visits)).toBe(0);
});
