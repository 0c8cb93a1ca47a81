import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock, createUser, createGym, createCoach, linkCoach, createVisit, createReview } =
  await setUpTestApp();

const TEXT = "Good pad work and a clean mat.";

/** A member's unused visit. `postReview` submits 4 stars, with the given fields replaced. */
async function setUpVisit(
  values: { gym?: { id: string }; member?: { id: string; token: string } } = {},
) {
  const gym = values.gym ?? (await createGym());
  const member = values.member ?? (await createUser({ displayName: "Salma" }));
  const visit = await createVisit({ gymId: gym.id, userId: member.id });
  const postReview = (fields = {}) =>
    client.post(`/gyms/${gym.id}/reviews`, {
      token: member.token,
      body: { visitId: visit.id, rating: 4, text: TEXT, ...fields },
    });
  return { gym, member, visit, postReview };
}

async function getBody(path: string) {
  return (await client.get(path)).body;
}

describe("POST /gyms/:id/reviews", () => {
  it("publishes the review with the month of the visit, not of the submission", async () => {
    clock.setTime("2027-01-31T18:00:00Z");
    const { gym, postReview } = await setUpVisit();
    clock.advanceTime({ days: 1 });

    const { status, body } = await postReview();

    expect(status).toBe(201);
    expect((await getBody(`/gyms/${gym.id}/reviews`)).items).toMatchObject([
      { id: body.id, displayName: "Salma", rating: 4, text: TEXT, visitMonth: "2027-01" },
    ]);
  });

  it.each([
    ["20 characters", "a".repeat(20)],
    ["1000 Arabic letters", "ج".repeat(1000)],
  ])("accepts a text of %s", async (_description, text) => {
    const { postReview } = await setUpVisit();

    expect(await postReview({ text })).toMatchObject({ status: 201, body: { text } });
  });

  it.each([
    ["19 characters between spaces", { text: ` ${"a".repeat(19)} ` }, "text", "too_short"],
    ["10 emoji", { text: "🥊".repeat(10) }, "text", "too_short"],
    ["1001 characters", { text: "a".repeat(1001) }, "text", "too_long"],
    ["no rating", { rating: undefined }, "rating", "required"],
    ["rating 0", { rating: 0 }, "rating", "too_small"],
    ["rating 6", { rating: 6 }, "rating", "too_large"],
    ["rating 3.5", { rating: 3.5 }, "rating", "invalid"],
  ])("rejects %s", async (_description, fields, field, code) => {
    const { postReview } = await setUpVisit();

    expect(await postReview(fields)).toMatchObject({
      status: 422,
      body: { fieldErrors: [{ field, code }] },
    });
  });

  it.each(NON_PUBLIC_GYMS)("answers 404 at a %s gym", async (_status, gymValues) => {
    const { postReview } = await setUpVisit({ gym: await createGym(gymValues) });

    expect((await postReview()).status).toBe(404);
  });
});

describe("the visit of a review", () => {
  const VISIT_REQUIRED = { status: 403, body: { code: "visit_required" } };

  it("must exist", async () => {
    const { postReview } = await setUpVisit();

    expect(await postReview({ visitId: randomUUID() })).toMatchObject(VISIT_REQUIRED);
  });

  it("cannot be another user's", async () => {
    const { gym, postReview } = await setUpVisit();
    const { visit } = await setUpVisit({ gym });

    expect(await postReview({ visitId: visit.id })).toMatchObject(VISIT_REQUIRED);
  });

  it("cannot be at another gym", async () => {
    const { member, postReview } = await setUpVisit();
    const { visit } = await setUpVisit({ member });

    expect(await postReview({ visitId: visit.id })).toMatchObject(VISIT_REQUIRED);
  });

  it("is valid after exactly 48 hours", async () => {
    const { postReview } = await setUpVisit();
    clock.advanceTime({ hours: 48 });

    expect((await postReview()).status).toBe(201);
  });

  it("has expired after 48 hours and 1 second", async () => {
    const { postReview } = await setUpVisit();
    clock.advanceTime({ hours: 48, seconds: 1 });

    expect(await postReview()).toMatchObject({ status: 409, body: { code: "visit_expired" } });
  });

  it("stays valid when the code is regenerated", async () => {
    const owner = await createUser();
    const { gym, postReview } = await setUpVisit({ gym: await createGym({ ownerId: owner.id }) });
    await client.post(`/gyms/${gym.id}/visit-code`, { token: owner.token });

    expect((await postReview()).status).toBe(201);
  });

  it("stays used after the review is deleted", async () => {
    const { member, postReview } = await setUpVisit();
    await client.delete(`/reviews/${(await postReview()).body.id}`, { token: member.token });

    expect(await postReview()).toMatchObject({ status: 409, body: { code: "visit_already_used" } });
  });

  it("gives one review and nineteen 409s for 20 concurrent submissions", async () => {
    const { gym, postReview } = await setUpVisit();

    const responses = await runConcurrently(20, () => postReview());

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
    expect((await getBody(`/gyms/${gym.id}`)).ratingCount).toBe(1);
  });
});

describe("the 30-day limit", () => {
  it("refuses a review 1 second before 30 days have passed, and gives the instant", async () => {
    const { gym, member, postReview } = await setUpVisit();
    await postReview();
    clock.advanceTime({ days: 30, seconds: -1 });
    const secondVisit = await setUpVisit({ gym, member });

    expect(await secondVisit.postReview()).toMatchObject({
      status: 409,
      body: { code: "review_limit_reached", params: { nextReviewAt: "2027-02-10T10:00:00.000Z" } },
    });
  });

  it("allows a review after exactly 30 days", async () => {
    const { gym, member, postReview } = await setUpVisit();
    await postReview();
    clock.advanceTime({ days: 30 });
    const secondVisit = await setUpVisit({ gym, member });

    expect((await secondVisit.postReview()).status).toBe(201);
  });

  it("still applies after the review is deleted", async () => {
    const { gym, member, postReview } = await setUpVisit();
    await client.delete(`/reviews/${(await postReview()).body.id}`, { token: member.token });
    clock.advanceTime({ days: 1 });
    const secondVisit = await setUpVisit({ gym, member });

    expect((await secondVisit.postReview()).body.code).toBe("review_limit_reached");
  });

  it("does not apply to another gym", async () => {
    const { member, postReview } = await setUpVisit();
    await postReview();
    const visitElsewhere = await setUpVisit({ member });

    expect((await visitElsewhere.postReview()).status).toBe(201);
  });

  it("allows one of two concurrent reviews from visits on consecutive dates", async () => {
    const { gym, member, postReview } = await setUpVisit();
    clock.advanceTime({ days: 1 });
    const secondVisit = await setUpVisit({ gym, member });

    const responses = await Promise.all([postReview(), secondVisit.postReview()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe("the reviewer", () => {
  it("cannot be the gym's owner", async () => {
    const member = await createUser();
    const { postReview } = await setUpVisit({
      member,
      gym: await createGym({ ownerId: member.id }),
    });

    expect(await postReview()).toMatchObject({
      status: 403,
      body: { code: "owner_cannot_review" },
    });
  });

  it("cannot be an active coach of the gym", async () => {
    const { gym, member, postReview } = await setUpVisit();
    await createCoach({ gymId: gym.id, userId: member.id });

    expect(await postReview()).toMatchObject({
      status: 403,
      body: { code: "coach_cannot_review" },
    });
  });

  it("can be another gym's coach whose invitation to this gym is pending", async () => {
    const { gym, member, postReview } = await setUpVisit();
    const coach = await createCoach({ gymId: (await createGym()).id, userId: member.id });
    await linkCoach({ gymId: gym.id, coachId: coach.id, status: "invited" });

    expect((await postReview()).status).toBe(201);
  });

  it("needs a display name", async () => {
    const { postReview } = await setUpVisit({ member: await createUser({ displayName: null }) });

    expect((await postReview()).body.code).toBe("display_name_required");
  });
});

describe("the ratings after a review", () => {
  it.each([
    [[5, 4], 4.3],
    [[5, 5], 4.7],
    [[5, 4, 4], 4.3],
    [[1, 1, 1], 1.8],
  ])("round the mean of %j and 4 to %d", async (earlierRatings, ratingAvg) => {
    const { gym, postReview } = await setUpVisit();
    for (const rating of earlierRatings) await createReview({ gymId: gym.id, rating });

    await postReview({ rating: 4 });

    expect(await getBody(`/gyms/${gym.id}`)).toMatchObject({
      ratingAvg,
      ratingCount: earlierRatings.length + 1,
    });
  });

  it("are exact for the gym and a coach after 20 different reviewers submit at once", async () => {
    const gym = await createGym();
    const coach = await createCoach({ gymId: gym.id });
    const reviewers = await runConcurrently(20, () => setUpVisit({ gym }));

    await Promise.all(
      reviewers.map(({ postReview }, index) =>
        postReview({
          rating: index < 7 ? 5 : 4,
          coachRatings: [{ coachId: coach.id, rating: index < 10 ? 5 : 2 }],
        }),
      ),
    );

    // The gym's mean is 4.35, which a binary float holds as 4.3499… and would round down.
    expect(await getBody(`/gyms/${gym.id}`)).toMatchObject({ ratingCount: 20, ratingAvg: 4.4 });
    expect(await getBody(`/coaches/${coach.id}`)).toMatchObject({
      ratingCount: 20,
      ratingAvg: 3.5,
    });
  });
});
