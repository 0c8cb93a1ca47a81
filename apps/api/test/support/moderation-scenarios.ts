import { randomUUID } from "node:crypto";
import { moderationActions } from "../../src/db/schema/moderation.js";
import { getPhotoKeys } from "../../src/domain/photo-keys.js";
import type { TestApp } from "./test-app.js";

export const TARGET_NAMES = [
  "gym",
  "gym photo",
  "coach",
  "coach photo",
  "coach added by name",
  "review",
  "owner's reply",
  "coach's reply",
] as const;

/** A gym with one report target of every kind, a reporter and a moderator. */
export async function createModerationScenario(
  testApp: TestApp,
  gymValues: Parameters<TestApp["createGym"]>[0] = {},
) {
  const { client, createUser, createCoach, database, photoStorage } = testApp;
  const owner = await createUser({ displayName: "Owner" });
  const coachUser = await createUser({ displayName: "Coach" });
  const reviewer = await createUser({ displayName: "Reviewer" });
  const reporter = await createUser({ displayName: "Reporter" });
  const moderator = await createUser({ role: "moderator" });

  const { id: gymId } = await testApp.createGym({ ownerId: owner.id, ...gymValues });
  const photo = await testApp.createGymPhoto({ gymId });
  const photoId = randomUUID();
  for (const key of Object.values(getPhotoKeys(photoId))) {
    await photoStorage.putFile(key, new Uint8Array(1));
  }
  const coach = await createCoach({ gymId, userId: coachUser.id, photoId, bio: "Coach bio" });
  const namedCoach = await createCoach({ gymId, name: "Named Coach" });
  const review = await testApp.createReview({
    gymId,
    userId: reviewer.id,
    rating: 1,
    reply: "Owner reply",
  });
  const coachRating = await testApp.createCoachRating({
    reviewId: review.id,
    coachId: coach.id,
    reply: "Coach reply",
  });

  const targets = {
    gym: { targetType: "gym", targetId: gymId },
    "gym photo": { targetType: "photo", targetId: photo.id },
    coach: { targetType: "coach", targetId: coach.id },
    "coach photo": { targetType: "photo", targetId: photoId },
    "coach added by name": { targetType: "coach", targetId: namedCoach.id },
    review: { targetType: "review", targetId: review.id },
    "owner's reply": { targetType: "reply", targetId: review.id },
    "coach's reply": { targetType: "reply", targetId: coachRating.id },
  };

  function sendReport(targetName: keyof typeof targets, body: object = {}, token = reporter.token) {
    return client.post("/reports", {
      token,
      body: { ...targets[targetName], reason: "spam", ...body },
    });
  }

  function sendAsModerator(method: string, path: string, body?: object) {
    return client.sendRequest(method, `/moderation${path}`, { token: moderator.token, body });
  }

  async function getQueue() {
    return (await sendAsModerator("GET", "/reports")).body.items;
  }

  /** Reports the target and returns the first report of the queue. */
  async function enqueueReport(targetName: keyof typeof targets) {
    await sendReport(targetName);
    return (await getQueue())[0];
  }

  function removeContent(report: { id: string; content: { contentHash: string } }) {
    const { contentHash } = report.content;
    return sendAsModerator("POST", `/reports/${report.id}/remove-content`, { contentHash });
  }

  function getActions() {
    return database.select().from(moderationActions).orderBy(moderationActions.kind);
  }

  return {
    owner,
    coachUser,
    reviewer,
    reporter,
    moderator,
    gymId,
    coach,
    review,
    targets,
    sendReport,
    sendAsModerator,
    getQueue,
    enqueueReport,
    removeContent,
    getActions,
  };
}
