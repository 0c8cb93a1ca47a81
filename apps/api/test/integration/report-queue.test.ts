import { describe, expect, it } from "vitest";
import { createModerationScenario } from "../support/moderation-scenarios.js";
import { getAllItems } from "../support/pages.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client, clock } = testApp;

describe("GET /moderation/reports", () => {
  const photo = { url: expect.stringContaining("/photos/") };
  const reviewText = "Good coaching and clean equipment.";

  it.each([
    ["gym", "Owner", { gym: { name: "Test Gym" }, paragraphs: ["12 Tahrir Street"] }],
    ["gym photo", "Owner", { photo }],
    ["coach", "Coach", { paragraphs: ["Coach bio"], photo, gym: null }],
    ["coach photo", "Coach", { photo }],
    ["coach added by name", "Owner", { coach: { name: "Named Coach" } }],
    ["review", "Reviewer", { paragraphs: [reviewText], rating: 1 }],
    ["owner's reply", "Owner", { paragraphs: ["Owner reply"], reviewText }],
    ["coach's reply", "Coach", { paragraphs: ["Coach reply"], reviewText }],
  ] as const)("shows the %s with %s as its author", async (targetName, displayName, expected) => {
    const { enqueueReport } = await createModerationScenario(testApp);

    const { content } = await enqueueReport(targetName);

    expect(content).toMatchObject({ ...expected, author: { displayName } });
  });

  it("pages the reports oldest first", async () => {
    const { sendReport, moderator } = await createModerationScenario(testApp);
    for (const targetName of ["review", "gym", "coach"] as const) {
      await sendReport(targetName);
      clock.advanceTime({ minutes: 1 });
    }

    const items = await getAllItems(client, "/moderation/reports", {
      token: moderator.token,
      query: { limit: 2 },
    });

    expect(items.map(({ targetType }) => targetType)).toEqual(["review", "gym", "coach"]);
  });

  it("holds neither the reporter nor an email address", async () => {
    const { enqueueReport, reporter } = await createModerationScenario(testApp);

    const report = await enqueueReport("review");

    expect(JSON.stringify(report)).not.toMatch(new RegExp(`@|Reporter|${reporter.id}`));
  });

  it("shows the new text of a review that was edited after the report", async () => {
    const { sendReport, getQueue, review, reviewer } = await createModerationScenario(testApp);
    await sendReport("review");
    const text = "A polite version of my review.";

    await client.patch(`/reviews/${review.id}`, { token: reviewer.token, body: { text } });

    expect(await getQueue()).toMatchObject([
      { hasContentChanged: true, content: { paragraphs: [text] } },
    ]);
  });

  it("does not mark a review as changed when only its reply changes", async () => {
    const { sendReport, getQueue, review, owner } = await createModerationScenario(testApp);
    await sendReport("review");

    await client.delete(`/reviews/${review.id}/reply`, { token: owner.token });

    expect(await getQueue()).toMatchObject([{ hasContentChanged: false }]);
  });

  it("has null content after the author deletes their account", async () => {
    const { sendReport, getQueue, reviewer } = await createModerationScenario(testApp);
    await sendReport("review");

    await client.delete("/me", { token: reviewer.token, body: { confirmation: "DELETE" } });

    expect(await getQueue()).toMatchObject([{ content: null }]);
  });

  it("keeps the content of a gym that its owner hides after the report", async () => {
    const { sendReport, getQueue, gymId, owner } = await createModerationScenario(testApp);
    await sendReport("gym");

    await client.patch(`/gyms/${gymId}`, { token: owner.token, body: { status: "hidden" } });

    expect(await getQueue()).toMatchObject([{ content: { gym: { id: gymId, isPublic: false } } }]);
  });
});

describe("POST /moderation/reports/:id/dismiss", () => {
  it("keeps another user's report of the same review, with its content", async () => {
    const { enqueueReport, sendReport, sendAsModerator, getQueue, owner } =
      await createModerationScenario(testApp);
    const { id } = await enqueueReport("review");
    await sendReport("review", { reason: "abuse" }, owner.token);

    await sendAsModerator("POST", `/reports/${id}/dismiss`);

    expect(await getQueue()).toMatchObject([{ reason: "abuse", content: { rating: 1 } }]);
  });

  it("resolves a report whose content was deleted", async () => {
    const { enqueueReport, sendAsModerator, getQueue, review, reviewer } =
      await createModerationScenario(testApp);
    const { id } = await enqueueReport("review");
    await client.delete(`/reviews/${review.id}`, { token: reviewer.token });

    await sendAsModerator("POST", `/reports/${id}/dismiss`);

    expect(await getQueue()).toEqual([]);
  });

  it("records one of 2 concurrent dismissals and refuses the other", async () => {
    const { enqueueReport, sendAsModerator, getActions, moderator } =
      await createModerationScenario(testApp);
    const { id } = await enqueueReport("review");

    const responses = await runConcurrently(2, () =>
      sendAsModerator("POST", `/reports/${id}/dismiss`),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    expect(await getActions()).toMatchObject([
      { kind: "dismiss_report", reportId: id, moderatorId: moderator.id },
    ]);
  });
});
