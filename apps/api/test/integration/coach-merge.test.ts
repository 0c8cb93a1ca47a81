import { describe, expect, it } from "vitest";
import { createCoachScenarios } from "../support/coach-scenarios.js";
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
  linkCoach,
} = testApp;
const {
  createGymWithToken,
  createCoachWithToken,
  sendInvitation,
  acceptInvitation,
  listGymCoaches,
  getCoachProfile,
  getPublicGym,
} = createCoachScenarios(testApp);

/** A coach with an account whose link to a gym claims a coach added by name. */
async function createClaim(status: "invited" | "active" = "invited") {
  const gym = await createGymWithToken();
  const coach = await createCoachWithToken();
  const { id: claimedCoachId } = await createCoach({ gymId: gym.id });
  await linkCoach({ gymId: gym.id, coachId: coach.id, status, claimedCoachId });
  const acceptClaim = () => acceptInvitation(gym, coach.id, claimedCoachId);
  return { gym, gymId: gym.id, coach, claimedCoachId, acceptClaim };
}

async function rateCoach(gymId: string, coachId: string, rating: number) {
  await createCoachRating({ reviewId: (await createReview({ gymId })).id, coachId, rating });
}

describe("merging a coach added by name", () => {
  it("moves the classes of the regular and the Ramadan timetable", async () => {
    const { gymId, coach, claimedCoachId, acceptClaim } = await createClaim();
    await createClassSession({ gymId, coachId: claimedCoachId, timetableKind: "regular" });
    await createClassSession({ gymId, coachId: claimedCoachId, timetableKind: "ramadan" });

    await acceptClaim();

    const { classSessions } = await getPublicGym(gymId);
    expect(classSessions).toMatchObject([{ coachId: coach.id }, { coachId: coach.id }]);
  });

  it("replaces the claimed coach in the gym's list", async () => {
    const { gym, coach, acceptClaim } = await createClaim();

    await acceptClaim();

    expect(await listGymCoaches(gym)).toMatchObject([
      { id: coach.id, status: "active", claimedCoach: null },
    ]);
  });

  it("gives a mean of 4.3 from moved ratings of 5 and 4 and an earlier 4", async () => {
    const { gymId, coach, claimedCoachId, acceptClaim } = await createClaim();
    await rateCoach(gymId, claimedCoachId, 5);
    await rateCoach(gymId, claimedCoachId, 4);
    await rateCoach((await createGym()).id, coach.id, 4);

    await acceptClaim();

    expect(await getCoachProfile(coach)).toMatchObject({ ratingAvg: 4.3, ratingCount: 3 });
  });

  it("drops the rating that the coach gave to the claimed coach", async () => {
    const { gymId, coach, claimedCoachId, acceptClaim } = await createClaim();
    const ownReview = await createReview({ gymId, userId: coach.userId });
    await createCoachRating({ reviewId: ownReview.id, coachId: claimedCoachId, rating: 5 });
    await rateCoach(gymId, claimedCoachId, 3);

    await acceptClaim();

    expect(await getCoachProfile(coach)).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
  });

  it("keeps only the profile's rating when one review rated both coaches", async () => {
    const { gymId, coach, claimedCoachId, acceptClaim } = await createClaim("active");
    const review = await createReview({ gymId });
    await createCoachRating({ reviewId: review.id, coachId: coach.id, rating: 2 });
    await createCoachRating({ reviewId: review.id, coachId: claimedCoachId, rating: 5 });

    const response = await acceptClaim();

    expect(response.status).toBe(204);
    expect(await getCoachProfile(coach)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });

  it("succeeds at a gym with 50 coaches", async () => {
    const { gymId, acceptClaim } = await createClaim();
    await runConcurrently(49, () => createCoach({ gymId }));

    const response = await acceptClaim();

    expect(response.status).toBe(204);
  });

  it("happens at once when an owner claims a coach of their own gym", async () => {
    const gym = await createGymWithToken();
    const coach = await createCoach({ userId: gym.ownerId });
    const claimedCoach = await createCoach({ gymId: gym.id });
    await createClassSession({ gymId: gym.id, coachId: claimedCoach.id });

    await sendInvitation(gym, gym.id, claimedCoach.id);

    expect(await listGymCoaches(gym)).toMatchObject([{ id: coach.id, classCount: 1 }]);
  });

  it("does not happen when the owner accepts without claimedCoachId", async () => {
    const { gym, coach } = await createClaim();

    await acceptInvitation(gym, coach.id);

    const activeLink = { status: "active", claimedCoach: null };
    expect(await listGymCoaches(gym)).toMatchObject([activeLink, activeLink]);
  });

  it("is refused when the coach has changed the claim that the owner saw", async () => {
    const { gymId, coach, acceptClaim } = await createClaim();
    await sendInvitation(coach, gymId, (await createCoach({ gymId })).id);

    const response = await acceptClaim();

    expect(response).toMatchObject({ status: 409, body: { code: "invitation_changed" } });
  });
});

describe("merging two coaches who both have classes", () => {
  /** The profile teaches Sparring on Monday from 18:00 to 19:30; `values` is the other's class. */
  async function createClaimWithClasses(values: object) {
    const claim = await createClaim("active");
    const { gymId, coach, claimedCoachId } = claim;
    await createClassSession({ gymId, coachId: coach.id, title: "Sparring" });
    await createClassSession({ gymId, coachId: claimedCoachId, title: "Pad Work", ...values });
    return claim;
  }

  it("names both classes when they overlap by 5 minutes", async () => {
    const { acceptClaim } = await createClaimWithClasses({ startMin: 1165, endMin: 1200 });

    const response = await acceptClaim();

    expect(response.body).toMatchObject({
      code: "coach_merge_overlap",
      params: { dayOfWeek: 2, title: "Pad Work", startMin: 1165, otherTitle: "Sparring" },
    });
  });

  it("keeps the claim open after an overlap", async () => {
    const { coach, claimedCoachId, acceptClaim } = await createClaimWithClasses({});

    await acceptClaim();

    const profile = await getCoachProfile(coach);
    expect(profile.gyms).toMatchObject([{ claimedCoach: { id: claimedCoachId, classCount: 1 } }]);
  });

  it.each([
    ["back to back", { startMin: 1170, endMin: 1200 }],
    ["on different days", { dayOfWeek: 3 }],
    ["in different timetables", { timetableKind: "ramadan" }],
  ])("accepts classes that are %s", async (_relation, values) => {
    const { gym, coach, acceptClaim } = await createClaimWithClasses(values);

    await acceptClaim();

    const { classSessions } = await getPublicGym(gym.id);
    expect(classSessions).toMatchObject([{ coachId: coach.id }, { coachId: coach.id }]);
  });
});

describe("a merge under concurrent requests", () => {
  it("gives the claimed coach to 1 of 2 claimants", async () => {
    const { gym, claimedCoachId, acceptClaim } = await createClaim();
    const otherCoach = await createCoachWithToken();
    await sendInvitation(otherCoach, gym.id, claimedCoachId);

    const responses = await Promise.all([
      acceptClaim(),
      acceptInvitation(gym, otherCoach.id, claimedCoachId),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it("never leaves a class without a coach in 10 races with a withdrawal", async () => {
    const coachIds = await runConcurrently(10, async () => {
      const { gymId, coach, claimedCoachId, acceptClaim } = await createClaim();
      await createClassSession({ gymId, coachId: claimedCoachId });

      await Promise.all([
        acceptClaim(),
        client.delete(`/me/coach-profile/invitations/${gymId}`, { token: coach.token }),
      ]);
      return (await getPublicGym(gymId)).classSessions[0].coachId;
    });

    expect(coachIds).not.toContain(null);
  });

  it("counts no deleted rating in 10 races with the review's deletion", async () => {
    const ratingCounts = await runConcurrently(10, async () => {
      const { gymId, coach, claimedCoachId, acceptClaim } = await createClaim();
      const { id: userId, token } = await createUser();
      const review = await createReview({ gymId, userId });
      await createCoachRating({ reviewId: review.id, coachId: claimedCoachId });

      await Promise.all([acceptClaim(), client.delete(`/reviews/${review.id}`, { token })]);
      return (await getCoachProfile(coach)).ratingCount;
    });

    expect(ratingCounts).toEqual(Array(10).fill(0));
  });

  it("counts every rating when 8 gyms merge into one profile at once", async () => {
    const coach = await createCoachWithToken();

    await runConcurrently(8, async () => {
      const gym = await createGymWithToken();
      const claimedCoach = await createCoach({ gymId: gym.id });
      await rateCoach(gym.id, claimedCoach.id, 4);
      await sendInvitation(coach, gym.id, claimedCoach.id);
      await acceptInvitation(gym, coach.id, claimedCoach.id);
    });

    expect(await getCoachProfile(coach)).toMatchObject({ ratingAvg: 4, ratingCount: 8 });
  });
});
