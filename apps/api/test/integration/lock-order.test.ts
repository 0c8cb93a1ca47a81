import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { runTransaction, type Transaction } from "../../src/db/database.js";
import { coaches } from "../../src/db/schema/coaches.js";
import { gyms } from "../../src/db/schema/gyms.js";
import { classSessions } from "../../src/db/schema/timetables.js";
import { waitForBlockedBackends } from "../support/blocked-backends.js";
import type { HttpResponse } from "../support/http-client.js";
import { createModerationScenario } from "../support/moderation-scenarios.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const {
  client,
  database,
  createUser,
  createGym,
  createOwnedGym,
  createCoach,
  createClassSession,
  createReview,
  createCoachRating,
} = testApp;

const body = { confirmation: "DELETE" };

/** Runs the second half of a transaction once `sendRequest` is blocked by the first half. */
async function interleaveRequest(steps: {
  runFirstHalf: (transaction: Transaction) => Promise<unknown>;
  sendRequest: () => Promise<HttpResponse>;
  runSecondHalf: (transaction: Transaction) => Promise<unknown>;
}) {
  const { request } = await runTransaction(database, async (transaction) => {
    await steps.runFirstHalf(transaction);
    const request = steps.sendRequest();
    await waitForBlockedBackends(database.$client, 1);
    await steps.runSecondHalf(transaction);
    return { request };
  });
  return request;
}

function lockCoach(transaction: Transaction, coachId: string) {
  return transaction.select().from(coaches).where(eq(coaches.id, coachId)).for("update");
}

describe("deleting a gym", () => {
  it("causes no deadlock while its rated coach is being deleted", async () => {
    const { gym, token } = await createOwnedGym();
    const coach = await createCoach();
    const review = await createReview({ gymId: gym.id });
    await createCoachRating({ reviewId: review.id, coachId: coach.id });

    const response = await interleaveRequest({
      runFirstHalf: (transaction) => lockCoach(transaction, coach.id),
      sendRequest: () => client.delete(`/gyms/${gym.id}`, { token, body }),
      runSecondHalf: (transaction) => transaction.delete(coaches).where(eq(coaches.id, coach.id)),
    });

    expect(response.status).toBe(204);
  });
});

describe("deleting a coach causes no deadlock with an edit of their classes", () => {
  async function sendDuringClassEdit(
    { gymId, coach }: { gymId: string; coach: { id: string } },
    sendRequest: () => Promise<HttpResponse>,
  ) {
    await createClassSession({ gymId, coachId: coach.id, dayOfWeek: 1 });
    await createClassSession({ gymId, dayOfWeek: 2 });
    return interleaveRequest({
      async runFirstHalf(transaction) {
        await transaction.select().from(gyms).for("no key update");
        await transaction.update(classSessions).set({ title: "Sparring" });
      },
      sendRequest,
      runSecondHalf: (transaction) => transaction.update(classSessions).set({ coachId: coach.id }),
    });
  }

  it("when the coach deletes their account", async () => {
    const scenario = await createModerationScenario(testApp);

    const response = await sendDuringClassEdit(scenario, () =>
      client.delete("/me", { token: scenario.coachUser.token, body }),
    );

    expect(response.status).toBe(204);
  });

  it("when a moderator removes the profile", async () => {
    const scenario = await createModerationScenario(testApp);
    const report = await scenario.enqueueReport("coach");

    const response = await sendDuringClassEdit(scenario, () => scenario.removeContent(report));

    expect(response.status).toBe(204);
  });

  it("when a moderator bans the coach and removes their content", async () => {
    const scenario = await createModerationScenario(testApp);
    const ban = { reason: "Spam.", shouldRemoveContent: true };

    const response = await sendDuringClassEdit(scenario, () =>
      scenario.sendAsModerator("PUT", `/banned-users/${scenario.coachUser.id}`, ban),
    );

    expect(response.status).toBe(204);
  });
});

describe("a ban causes no deadlock with a transaction that locks two coaches in id order", () => {
  const LOWER_COACH_ID = "11111111-1111-4111-8111-111111111111";
  const HIGHER_COACH_ID = "22222222-2222-4222-8222-222222222222";

  async function createReviewAtCoachGym(userId: string, coachId: string) {
    const { id: gymId } = await createGym();
    await createCoach({ id: coachId, gymId });
    await createReview({ gymId, userId });
  }

  async function banBetweenCoachLocks(userId: string) {
    const { token } = await createUser({ role: "moderator" });
    const ban = { reason: "Spam.", shouldRemoveContent: true };
    return interleaveRequest({
      runFirstHalf: (transaction) => lockCoach(transaction, LOWER_COACH_ID),
      sendRequest: () => client.put(`/moderation/banned-users/${userId}`, { token, body: ban }),
      runSecondHalf: (transaction) => lockCoach(transaction, HIGHER_COACH_ID),
    });
  }

  it("when the user reviewed the gyms of both coaches", async () => {
    const user = await createUser();
    await createReviewAtCoachGym(user.id, HIGHER_COACH_ID);
    await createReviewAtCoachGym(user.id, LOWER_COACH_ID);

    expect((await banBetweenCoachLocks(user.id)).status).toBe(204);
  });

  it("when the user is one coach and reviewed the other coach's gym", async () => {
    const user = await createUser();
    await createReviewAtCoachGym(user.id, HIGHER_COACH_ID);
    await createCoach({ id: LOWER_COACH_ID, userId: user.id });

    expect((await banBetweenCoachLocks(user.id)).status).toBe(204);
  });
});
