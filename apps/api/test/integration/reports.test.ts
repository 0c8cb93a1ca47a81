import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createModerationScenario, TARGET_NAMES } from "../support/moderation-scenarios.js";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { getIds } from "../support/pages.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client } = testApp;

describe("POST /reports", () => {
  it.each(TARGET_NAMES)("queues a report of the %s", async (targetName) => {
    const { sendReport, getQueue, targets } = await createModerationScenario(testApp);

    const response = await sendReport(targetName, { reason: "fake", details: " Not real. " });

    expect(response.status).toBe(204);
    expect(await getQueue()).toMatchObject([
      { ...targets[targetName], reason: "fake", details: "Not real." },
    ]);
  });

  it("keeps a review public after 5 users report it", async () => {
    const { sendReport, gymId, review } = await createModerationScenario(testApp);

    await runConcurrently(5, async () =>
      sendReport("review", {}, (await testApp.createUser()).token),
    );

    expect(getIds((await client.get(`/gyms/${gymId}/reviews`)).body.items)).toEqual([review.id]);
  });

  it("queues 4 concurrent repeats as one report", async () => {
    const { sendReport, getQueue } = await createModerationScenario(testApp);

    const responses = await runConcurrently(4, () => sendReport("review"));

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    expect(await getQueue()).toHaveLength(1);
  });

  it("keeps the earlier details when a repeat has none", async () => {
    const { sendReport, getQueue } = await createModerationScenario(testApp);
    await sendReport("review", { details: "An advert." });

    await sendReport("review", { reason: "fake", details: " " });

    expect(await getQueue()).toMatchObject([{ reason: "fake", details: "An advert." }]);
  });

  it("accepts details that quote a slur", async () => {
    const { sendReport } = await createModerationScenario(testApp);

    expect((await sendReport("review", { details: "He called me a whore." })).status).toBe(204);
  });

  it.each([
    ["reason", "boring"],
    ["targetType", "user"],
    ["targetId", "7"],
    ["details", "x".repeat(1001)],
  ])("rejects an invalid %s", async (field, value) => {
    const { sendReport } = await createModerationScenario(testApp);

    const response = await sendReport("gym", { [field]: value });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: [{ field }] } });
  });

  it("answers 404 for the reply of a review that has none", async () => {
    const { sendReport, gymId } = await createModerationScenario(testApp);
    const { id } = await testApp.createReview({ gymId });

    expect((await sendReport("owner's reply", { targetId: id })).status).toBe(404);
  });

  it("answers 429 to the 31st report in an hour", async () => {
    const { sendReport } = await createModerationScenario(testApp);
    await runConcurrently(30, () => sendReport("gym"));

    expect((await sendReport("review")).status).toBe(429);
  });
});

describe.each(NON_PUBLIC_GYMS)("POST /reports for a %s gym", (_state, gymValues) => {
  const gymTargetNames = TARGET_NAMES.filter((name) => name !== "coach" && name !== "coach photo");

  it.each(gymTargetNames)("answers for its %s as for an unknown id", async (targetName) => {
    const { sendReport } = await createModerationScenario(testApp, gymValues);
    const { body } = await sendReport(targetName, { targetId: randomUUID() });

    expect(await sendReport(targetName)).toMatchObject({ status: 404, body });
  });

  it("accepts its owner's report of a review", async () => {
    const { sendReport, owner } = await createModerationScenario(testApp, gymValues);

    expect((await sendReport("review", {}, owner.token)).status).toBe(204);
  });
});

it("gives the support address without an account", async () => {
  expect((await client.get("/support-contact")).body).toEqual({ email: "support@gawla.test" });
});
