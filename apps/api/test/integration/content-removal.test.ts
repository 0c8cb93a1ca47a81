import { describe, expect, it } from "vitest";
import { getPhotoKeys } from "../../src/domain/photo-keys.js";
import { createModerationScenario, TARGET_NAMES } from "../support/moderation-scenarios.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client, photoStorage } = testApp;

describe("POST /moderation/reports/:id/remove-content", () => {
  it.each(TARGET_NAMES.filter((name) => name !== "gym"))("deletes the %s", async (targetName) => {
    const { enqueueReport, removeContent, sendReport } = await createModerationScenario(testApp);

    await removeContent(await enqueueReport(targetName));

    expect((await sendReport(targetName)).status).toBe(404);
  });

  it("recomputes the gym's and the coach's ratings without a removed review", async () => {
    const { enqueueReport, removeContent, gymId } = await createModerationScenario(testApp);
    await testApp.createReview({ gymId, rating: 5 });

    await removeContent(await enqueueReport("review"));

    expect((await client.get(`/gyms/${gymId}`)).body).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
      coaches: [{ ratingCount: 0 }, { ratingCount: 0 }],
    });
  });

  it.each([
    ["gym photo", "coach photo"],
    ["coach photo", "gym photo"],
    ["coach", "gym photo"],
  ] as const)("deletes the files of a %s and keeps those of the %s", async (removed, kept) => {
    const { enqueueReport, removeContent, targets } = await createModerationScenario(testApp);

    await removeContent(await enqueueReport(removed));

    const expectedKeys = Object.values(getPhotoKeys(targets[kept].targetId));
    expect([...photoStorage.files.keys()]).toEqual(expectedKeys);
  });

  it.each([
    ["owner's reply", null, "Coach reply"],
    ["coach's reply", "Owner reply", null],
  ] as const)("deletes only the %s of a review", async (targetName, ownerReply, coachReply) => {
    const { enqueueReport, removeContent, gymId, coach } = await createModerationScenario(testApp);

    await removeContent(await enqueueReport(targetName));

    const gymReviews = await client.get(`/gyms/${gymId}/reviews`);
    const coachReviews = await client.get(`/coaches/${coach.id}/reviews`);
    expect(gymReviews.body.items).toMatchObject([{ reply: ownerReply }]);
    expect(coachReviews.body.items).toMatchObject([{ reply: coachReply }]);
  });

  it("keeps a removed coach's classes, without a coach", async () => {
    const { enqueueReport, removeContent, gymId, coach } = await createModerationScenario(testApp);
    await testApp.createClassSession({ gymId, coachId: coach.id });

    await removeContent(await enqueueReport("coach"));

    const { classSessions } = (await client.get(`/gyms/${gymId}`)).body;
    expect(classSessions).toMatchObject([{ coachId: null }]);
  });

  it("resolves every report of a removed reply, and not the report of its review", async () => {
    const { enqueueReport, sendReport, removeContent, getQueue, reviewer } =
      await createModerationScenario(testApp);
    const report = await enqueueReport("owner's reply");
    await sendReport("owner's reply", {}, reviewer.token);
    await sendReport("review");

    await removeContent(report);

    expect(await getQueue()).toMatchObject([{ targetType: "review" }]);
  });

  it("records the moderator, the target, its author and the reason", async () => {
    const { enqueueReport, removeContent, getActions, targets, moderator, reviewer } =
      await createModerationScenario(testApp);

    await removeContent(await enqueueReport("review"));

    expect(await getActions()).toMatchObject([
      {
        kind: "remove_content",
        ...targets.review,
        moderatorId: moderator.id,
        targetUserId: reviewer.id,
        reason: "spam",
      },
    ]);
  });

  it.each([
    ["edited", "PATCH", { rating: 3 }],
    ["deleted", "DELETE", undefined],
  ])("refuses a review that was %s after the moderator read it", async (_change, method, body) => {
    const { enqueueReport, removeContent, review, reviewer } =
      await createModerationScenario(testApp);
    const report = await enqueueReport("review");
    await client.sendRequest(method, `/reviews/${review.id}`, { token: reviewer.token, body });

    expect((await removeContent(report)).body.code).toBe("content_changed");
  });

  it("refuses a gym", async () => {
    const { enqueueReport, removeContent } = await createModerationScenario(testApp);

    expect((await removeContent(await enqueueReport("gym"))).body.code).toBe("gym_not_removable");
  });
});
