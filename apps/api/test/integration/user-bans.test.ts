import { describe, expect, it } from "vitest";
import { createModerationScenario } from "../support/moderation-scenarios.js";
import { getIds } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { createSignInRequests } from "../support/sign-in-requests.js";

const testApp = await setUpTestApp();
const { client, clock, photoStorage } = testApp;
const { receiveCode, verifyCode } = createSignInRequests(testApp);
const reason = "Repeated spam.";

async function createBanScenario() {
  const scenario = await createModerationScenario(testApp);
  const { sendAsModerator } = scenario;
  return {
    ...scenario,
    banUser: ({ id }: { id: string }, body: object = {}) =>
      sendAsModerator("PUT", `/banned-users/${id}`, { reason, ...body }),
    unbanUser: ({ id }: { id: string }) => sendAsModerator("DELETE", `/banned-users/${id}`),
  };
}

async function signInAs({ email }: { email: string }) {
  return verifyCode(await receiveCode({ email }), email);
}

describe("banning a user", () => {
  it("makes their token fail at once", async () => {
    const { banUser, reviewer } = await createBanScenario();

    await banUser(reviewer);

    expect((await client.get("/me", { token: reviewer.token })).status).toBe(401);
  });

  it("refuses their next sign-in", async () => {
    const { banUser, reviewer } = await createBanScenario();

    await banUser(reviewer);

    expect((await signInAs(reviewer)).body.code).toBe("account_banned");
  });

  it("suspends their gyms with the same reason", async () => {
    const { banUser, sendAsModerator, owner, gymId } = await createBanScenario();

    await banUser(owner);

    const { body } = await sendAsModerator("GET", "/suspended-gyms");
    expect(body.items).toMatchObject([{ id: gymId, reason, isOwnerBanned: true }]);
  });

  it("prevents restoring their gyms", async () => {
    const { banUser, sendAsModerator, owner, gymId } = await createBanScenario();
    await banUser(owner);

    const response = await sendAsModerator("DELETE", `/suspended-gyms/${gymId}`);

    expect(response.body.code).toBe("owner_banned");
  });

  it("keeps their reviews and coach profile by default", async () => {
    const { banUser, reviewer, coachUser, coach, review } = await createBanScenario();

    await banUser(reviewer);
    await banUser(coachUser);

    const { body } = await client.get(`/coaches/${coach.id}/reviews`);
    expect(body.items).toMatchObject([{ reviewId: review.id }]);
  });

  it("deletes only their reviews with shouldRemoveContent, and recomputes the rating", async () => {
    const { banUser, reviewer, gymId } = await createBanScenario();
    const { id } = await testApp.createReview({ gymId, rating: 5 });

    await banUser(reviewer, { shouldRemoveContent: true });

    expect(getIds((await client.get(`/gyms/${gymId}/reviews`)).body.items)).toEqual([id]);
    expect((await client.get(`/gyms/${gymId}`)).body.ratingAvg).toBe(5);
  });

  it("deletes their coach profile and its photo with shouldRemoveContent", async () => {
    const { banUser, coachUser, coach } = await createBanScenario();

    await banUser(coachUser, { shouldRemoveContent: true });

    expect((await client.get(`/coaches/${coach.id}`)).status).toBe(404);
    expect([...photoStorage.files.keys()].join()).not.toContain(coach.photoId);
  });

  it("refuses a moderator", async () => {
    const { banUser, moderator } = await createBanScenario();

    expect((await banUser(moderator)).body.code).toBe("cannot_ban_moderator");
  });

  it("lists the latest ban first, each with its latest reason", async () => {
    const { banUser, unbanUser, sendAsModerator, reviewer, coachUser } = await createBanScenario();
    await banUser(coachUser);
    await banUser(reviewer);
    await unbanUser(reviewer);
    clock.advanceTime({ hours: 1 });

    await banUser(reviewer, { reason: "Threats." });

    expect((await sendAsModerator("GET", "/banned-users")).body.items).toMatchObject([
      { id: reviewer.id, displayName: "Reviewer", reason: "Threats." },
      { id: coachUser.id, displayName: "Coach", reason },
    ]);
  });
});

describe("unbanning a user", () => {
  async function banAndUnbanOwner() {
    const scenario = await createBanScenario();
    await scenario.banUser(scenario.owner);
    await scenario.unbanUser(scenario.owner);
    return scenario;
  }

  it("lets them sign in", async () => {
    const { owner } = await banAndUnbanOwner();

    expect((await signInAs(owner)).status).toBe(200);
  });

  it("leaves their earlier tokens invalid", async () => {
    const { owner } = await banAndUnbanOwner();

    expect((await client.get("/me", { token: owner.token })).status).toBe(401);
  });

  it("leaves their gyms suspended", async () => {
    const { gymId } = await banAndUnbanOwner();

    expect((await client.get(`/gyms/${gymId}`)).status).toBe(404);
  });

  it("is recorded, as are the ban and its suspension", async () => {
    const { getActions, owner, moderator } = await banAndUnbanOwner();

    const accounts = { moderatorId: moderator.id, targetUserId: owner.id };
    expect(await getActions()).toMatchObject([
      { kind: "suspend_gym", ...accounts, reason },
      { kind: "ban_user", ...accounts, reason },
      { kind: "unban_user", ...accounts },
    ]);
  });
});
