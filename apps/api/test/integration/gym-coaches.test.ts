import { describe, expect, it } from "vitest";
import { createCoachScenarios } from "../support/coach-scenarios.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client, createGym, createCoach, createClassSession, createReview, createCoachRating } =
  testApp;
const {
  createGymWithToken,
  createCoachWithToken,
  sendInvitation,
  acceptInvitation,
  listGymCoaches,
  getCoachProfile,
  getPublicGym,
} = createCoachScenarios(testApp);

type GymWithToken = Awaited<ReturnType<typeof createGymWithToken>>;

function addCoach({ id, token }: GymWithToken, name: string) {
  return client.post(`/gyms/${id}/coaches`, { token, body: { name } });
}

function renameCoach({ id, token }: GymWithToken, coachId: string, name: string) {
  return client.patch(`/gyms/${id}/coaches/${coachId}`, { token, body: { name } });
}

function removeCoach({ id, token }: GymWithToken, coachId: string) {
  return client.delete(`/gyms/${id}/coaches/${coachId}`, { token });
}

function declineInvitation({ id, token }: GymWithToken, coachId: string) {
  return client.post(`/gyms/${id}/coaches/${coachId}/decline`, { token });
}

async function createInvitedCoach(gymId: string) {
  const coach = await createCoachWithToken();
  await sendInvitation(coach, gymId);
  return coach;
}

describe("POST /gyms/:id/coaches", () => {
  it("adds an active coach without an account", async () => {
    const gym = await createGymWithToken();

    const response = await addCoach(gym, " Captain Nour ");

    expect(response).toMatchObject({ status: 201, body: { status: "active", hasAccount: false } });
    expect(await getPublicGym(gym.id)).toMatchObject({ coaches: [{ name: "Captain Nour" }] });
  });

  it("rejects another spelling of the name of a coach at the gym", async () => {
    const gym = await createGymWithToken();
    await addCoach(gym, "أحمد سمير");

    const response = await addCoach(gym, "احمد  سمير");

    expect(response.body.fieldErrors).toEqual([{ field: "name", code: "coach_name_taken" }]);
  });

  it("accepts the name of a coach who is only invited", async () => {
    const gym = await createGymWithToken();
    const invitedCoach = await createInvitedCoach(gym.id);

    const response = await addCoach(gym, invitedCoach.name);

    expect(response.status).toBe(201);
  });

  it("adds 2 of 5 concurrent coaches to a gym with 48 coaches and an invitation", async () => {
    const gym = await createGymWithToken();
    await runConcurrently(48, () => createCoach({ gymId: gym.id }));
    await createInvitedCoach(gym.id);

    const responses = await runConcurrently(5, (index) => addCoach(gym, `Coach ${index}`));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 422, 422, 422]);
  });
});

describe("PATCH /gyms/:id/coaches/:coachId", () => {
  it("makes the new name searchable", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoach({ gymId: gym.id });

    await renameCoach(gym, coach.id, "Karim Adel");

    const response = await client.get("/coaches", { query: { query: "karim" } });
    expect(response.body.items).toMatchObject([{ id: coach.id, name: "Karim Adel" }]);
  });

  it("accepts a change of case in the coach's own name", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoach({ gymId: gym.id, name: "karim adel" });

    const response = await renameCoach(gym, coach.id, "Karim Adel");

    expect(response.body.name).toBe("Karim Adel");
  });

  it("answers 403 for a coach with an account", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoachWithToken({ gymId: gym.id });

    const response = await renameCoach(gym, coach.id, "Karim Adel");

    expect(response.status).toBe(403);
  });

  it("answers 404 for a coach of another gym", async () => {
    const otherCoach = await createCoach({ gymId: (await createGym()).id });

    const response = await renameCoach(await createGymWithToken(), otherCoach.id, "Karim Adel");

    expect(response.status).toBe(404);
  });
});

describe("DELETE /gyms/:id/coaches/:coachId", () => {
  it("leaves the coach's classes without a coach", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoach({ gymId: gym.id });
    await createClassSession({ gymId: gym.id, coachId: coach.id });

    await removeCoach(gym, coach.id);

    expect(await getPublicGym(gym.id)).toMatchObject({ classSessions: [{ coachId: null }] });
  });

  it("deletes a coach added by name", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoach({ gymId: gym.id });

    await removeCoach(gym, coach.id);

    expect(await client.get(`/coaches/${coach.id}`)).toMatchObject({ status: 404 });
  });

  it("keeps the profile and the ratings of a coach with an account", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoachWithToken({ gymId: gym.id });
    const review = await createReview({ gymId: gym.id });
    await createCoachRating({ reviewId: review.id, coachId: coach.id });

    await removeCoach(gym, coach.id);

    expect(await getCoachProfile(coach)).toMatchObject({ gyms: [], ratingCount: 1 });
  });

  it("keeps an invitation that claimed the removed coach", async () => {
    const gym = await createGymWithToken();
    const claimedCoach = await createCoach({ gymId: gym.id });
    await sendInvitation(await createCoachWithToken(), gym.id, claimedCoach.id);

    await removeCoach(gym, claimedCoach.id);

    expect(await listGymCoaches(gym)).toMatchObject([{ status: "invited", claimedCoach: null }]);
  });

  it("answers 404 for a coach of another gym", async () => {
    const otherCoach = await createCoach({ gymId: (await createGym()).id });

    const response = await removeCoach(await createGymWithToken(), otherCoach.id);

    expect(response.status).toBe(404);
  });
});

describe("POST /gyms/:id/coaches/:coachId/accept", () => {
  it("lists the coach on the public gym", async () => {
    const gym = await createGymWithToken();
    const coach = await createInvitedCoach(gym.id);

    await acceptInvitation(gym, coach.id);

    expect(await getPublicGym(gym.id)).toMatchObject({ coaches: [{ id: coach.id }] });
  });

  it("answers 403 when the coach accepts their own invitation", async () => {
    const gym = await createGym();
    const coach = await createInvitedCoach(gym.id);

    const response = await acceptInvitation({ id: gym.id, token: coach.token }, coach.id);

    expect(response.status).toBe(403);
  });

  it("does not link a coach who sent no invitation", async () => {
    const response = await acceptInvitation(await createGymWithToken(), (await createCoach()).id);

    expect(response.body.code).toBe("invitation_not_found");
  });

  it("accepts 1 of 3 concurrent invitations at a gym with 49 coaches", async () => {
    const gym = await createGymWithToken();
    await runConcurrently(49, () => createCoach({ gymId: gym.id }));
    const invitedCoaches = await runConcurrently(3, () => createInvitedCoach(gym.id));

    const responses = await Promise.all(invitedCoaches.map(({ id }) => acceptInvitation(gym, id)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422, 422]);
  });
});

describe("POST /gyms/:id/coaches/:coachId/decline", () => {
  it("removes the gym from the coach's profile", async () => {
    const gym = await createGymWithToken();
    const coach = await createInvitedCoach(gym.id);

    await declineInvitation(gym, coach.id);

    expect(await getCoachProfile(coach)).toMatchObject({ gyms: [] });
  });

  it("keeps an active coach whose claim is declined", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoachWithToken({ gymId: gym.id });
    await sendInvitation(coach, gym.id, (await createCoach({ gymId: gym.id })).id);

    await declineInvitation(gym, coach.id);

    const profile = await getCoachProfile(coach);
    expect(profile.gyms).toMatchObject([{ status: "active", claimedCoach: null }]);
  });
});

describe("a coach's classCount", () => {
  it("is 1 for a class and its copy in the Ramadan timetable", async () => {
    const gym = await createGymWithToken();
    const values = { gymId: gym.id, coachId: (await createCoach({ gymId: gym.id })).id };
    await createClassSession(values);
    await createClassSession({ ...values, timetableKind: "ramadan" });

    expect(await listGymCoaches(gym)).toMatchObject([{ classCount: 1 }]);
  });
});
