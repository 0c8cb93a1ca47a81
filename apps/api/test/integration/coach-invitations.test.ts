import { describe, expect, it } from "vitest";
import { createCoachScenarios } from "../support/coach-scenarios.js";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const {
  client,
  createUser,
  createGym,
  createCoach,
  createClassSession,
  createReview,
  createCoachRating,
} = testApp;
const {
  createGymWithToken,
  createCoachWithToken,
  sendInvitation,
  listGymCoaches,
  getCoachProfile,
  getPublicGym,
} = createCoachScenarios(testApp);

function withdrawInvitation({ token }: { token: string }, gymId: string) {
  return client.delete(`/me/coach-profile/invitations/${gymId}`, { token });
}

function leaveGym({ token }: { token: string }, gymId: string) {
  return client.delete(`/me/coach-profile/gyms/${gymId}`, { token });
}

describe("GET /gyms/:id/claimable-coaches", () => {
  it("lists only the coaches added by name, with their class counts", async () => {
    const gym = await createGym();
    const { id } = await createCoach({ gymId: gym.id, name: "Captain Nour" });
    await createClassSession({ gymId: gym.id, coachId: id });
    await createClassSession({ gymId: gym.id });
    const { token } = await createCoachWithToken({ gymId: gym.id });

    const response = await client.get(`/gyms/${gym.id}/claimable-coaches`, { token });

    expect(response.body.items).toEqual([
      { id, name: "Captain Nour", classCount: 1, ratingCount: 0 },
    ]);
  });

  it.each(NON_PUBLIC_GYMS)("answers 404 for another owner's %s gym", async (_state, values) => {
    const gym = await createGym(values);
    const { token } = await createUser();

    const response = await client.get(`/gyms/${gym.id}/claimable-coaches`, { token });

    expect(response.status).toBe(404);
  });
});

describe("PUT /me/coach-profile/invitations/:gymId", () => {
  it("shows the invitation to the owner and not to the public", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoachWithToken();

    await sendInvitation(coach, gym.id);

    expect(await listGymCoaches(gym)).toMatchObject([{ id: coach.id, status: "invited" }]);
    expect(await getPublicGym(gym.id)).toMatchObject({ coaches: [] });
  });

  it("answers each of 10 concurrent requests with the same single invitation", async () => {
    const gym = await createGym();
    const coach = await createCoachWithToken();

    const responses = await runConcurrently(10, () => sendInvitation(coach, gym.id));

    expect(responses.map(({ body }) => body.gyms)).toMatchObject(
      Array(10).fill([{ id: gym.id, status: "invited" }]),
    );
  });

  it("keeps an active coach active", async () => {
    const gym = await createGym();
    const coach = await createCoachWithToken({ gymId: gym.id });

    const response = await sendInvitation(coach, gym.id);

    expect(response.body.gyms).toMatchObject([{ status: "active" }]);
  });

  it("links an owner to their own draft gym at once", async () => {
    const gym = await createGymWithToken({ status: "draft" });
    await createCoach({ userId: gym.ownerId });

    const response = await sendInvitation(gym, gym.id);

    expect(response.body.gyms).toMatchObject([{ id: gym.id, status: "active" }]);
  });

  it("answers 404 for a user without a coach profile", async () => {
    const gym = await createGym();

    const response = await sendInvitation(await createUser(), gym.id);

    expect(response.status).toBe(404);
  });

  it.each(NON_PUBLIC_GYMS)("answers 404 for another owner's %s gym", async (_state, values) => {
    const gym = await createGym(values);

    const response = await sendInvitation(await createCoachWithToken(), gym.id);

    expect(response.status).toBe(404);
  });

  it("rejects a claim of a coach with an account", async () => {
    const gym = await createGym();
    const otherCoach = await createCoachWithToken({ gymId: gym.id });

    const response = await sendInvitation(await createCoachWithToken(), gym.id, otherCoach.id);

    expect(response.body.code).toBe("coach_not_claimable");
  });

  it("rejects a claim of a coach whom another gym added", async () => {
    const gym = await createGym();
    const otherCoach = await createCoach({ gymId: (await createGym()).id });

    const response = await sendInvitation(await createCoachWithToken(), gym.id, otherCoach.id);

    expect(response.body.code).toBe("coach_not_claimable");
  });

  it("stores 10 of a coach's 11 concurrent invitations", async () => {
    const coach = await createCoachWithToken();

    const responses = await runConcurrently(11, async () =>
      sendInvitation(coach, (await createGym()).id),
    );

    expect(responses.map(({ body }) => body.code)).toContain("coach_invitation_limit_reached");
    expect((await getCoachProfile(coach)).gyms).toHaveLength(10);
  });

  it("stores 50 of a gym's 51 concurrent invitations", async () => {
    const gym = await createGymWithToken();

    const responses = await runConcurrently(51, async () =>
      sendInvitation(await createCoachWithToken(), gym.id),
    );

    expect(responses.map(({ body }) => body.code)).toContain("gym_invitation_limit_reached");
    expect(await listGymCoaches(gym)).toHaveLength(50);
  });
});

describe("DELETE /me/coach-profile/invitations/:gymId", () => {
  it("removes the invitation from the owner's list", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoachWithToken();
    await sendInvitation(coach, gym.id);

    await withdrawInvitation(coach, gym.id);

    expect(await listGymCoaches(gym)).toEqual([]);
  });

  it("keeps a link that the owner has already accepted", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoachWithToken({ gymId: gym.id });

    const response = await withdrawInvitation(coach, gym.id);

    expect(response.body.code).toBe("invitation_not_found");
    expect(await listGymCoaches(gym)).toMatchObject([{ status: "active" }]);
  });

  it("removes only the claim of an active coach", async () => {
    const gym = await createGym();
    const coach = await createCoachWithToken({ gymId: gym.id });
    await sendInvitation(coach, gym.id, (await createCoach({ gymId: gym.id })).id);

    const response = await withdrawInvitation(coach, gym.id);

    expect(response.body.gyms).toMatchObject([{ status: "active", claimedCoach: null }]);
  });
});

describe("DELETE /me/coach-profile/gyms/:gymId", () => {
  it("leaves the gym's classes without a coach", async () => {
    const gym = await createGym();
    const coach = await createCoachWithToken({ gymId: gym.id });
    await createClassSession({ gymId: gym.id, coachId: coach.id });

    await leaveGym(coach, gym.id);

    expect(await getPublicGym(gym.id)).toMatchObject({
      coaches: [],
      classSessions: [{ coachId: null }],
    });
  });

  it("keeps the coach's classes at another gym", async () => {
    const [gym, otherGym] = [await createGym(), await createGym()];
    const coach = await createCoachWithToken({ gymId: gym.id });
    await testApp.linkCoach({ gymId: otherGym.id, coachId: coach.id });
    await createClassSession({ gymId: otherGym.id, coachId: coach.id });

    const response = await leaveGym(coach, gym.id);

    expect(response.body.gyms).toMatchObject([{ id: otherGym.id, classCount: 1 }]);
  });

  it("keeps the coach's ratings", async () => {
    const gym = await createGym();
    const coach = await createCoachWithToken({ gymId: gym.id });
    const review = await createReview({ gymId: gym.id });
    await createCoachRating({ reviewId: review.id, coachId: coach.id });

    await leaveGym(coach, gym.id);

    const response = await client.get(`/coaches/${coach.id}/reviews`);
    expect(response.body.items).toMatchObject([{ reviewId: review.id }]);
  });

  it.each(NON_PUBLIC_GYMS)("leaves a %s gym", async (_state, values) => {
    const gym = await createGym(values);
    const coach = await createCoachWithToken({ gymId: gym.id });

    const response = await leaveGym(coach, gym.id);

    expect(response.body.gyms).toEqual([]);
  });
});
