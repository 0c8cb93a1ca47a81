import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { gymCoaches } from "../../src/db/schema/coaches.js";
import { coachRatings } from "../../src/db/schema/reviews.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const {
  client,
  clock,
  database,
  createUser,
  createGym,
  createCoach,
  linkCoach,
  createReview,
  createCoachRating,
} = await setUpTestApp();

/** A 4-star review that gives `coach` 5 stars. */
async function setUpReview(gymValues: Parameters<typeof createGym>[0] = {}) {
  const author = await createUser();
  const gym = await createGym(gymValues);
  const coach = await createCoach({ gymId: gym.id, userId: (await createUser()).id });
  const review = await createReview({ gymId: gym.id, userId: author.id, rating: 4 });
  await createCoachRating({ reviewId: review.id, coachId: coach.id, rating: 5, reply: "Thanks" });
  const path = `/reviews/${review.id}`;
  const patchReview = (body: object, token = author.token) => client.patch(path, { token, body });
  const deleteReview = (token = author.token) => client.delete(path, { token });
  return { author, gym, coach, review, patchReview, deleteReview };
}

async function getRating(path: string) {
  const { ratingAvg, ratingCount } = (await client.get(path)).body;
  return { ratingAvg, ratingCount };
}

describe("PATCH /reviews/:id", () => {
  it("changes only the given fields, and marks the review as edited", async () => {
    const { review, patchReview } = await setUpReview();

    const { body } = await patchReview({ rating: 2 });

    expect(body).toMatchObject({
      rating: 2,
      text: review.text,
      coachRatings: [{ rating: 5 }],
      isEdited: true,
    });
  });

  it("recomputes the gym's rating", async () => {
    const { gym, patchReview } = await setUpReview();
    await createReview({ gymId: gym.id, rating: 5 });

    await patchReview({ rating: 2 });

    expect(await getRating(`/gyms/${gym.id}`)).toEqual({ ratingAvg: 3.5, ratingCount: 2 });
  });

  it("does not mark the review as edited when every value is unchanged", async () => {
    const { review, coach, patchReview } = await setUpReview();

    const { body } = await patchReview({
      rating: 4,
      text: review.text,
      coachRatings: [{ coachId: coach.id, rating: 5 }],
    });

    expect(body.isEdited).toBe(false);
  });

  it("rejects a text of 19 characters", async () => {
    const { patchReview } = await setUpReview();

    expect((await patchReview({ text: "a".repeat(19) })).status).toBe(422);
  });

  it("allows an edit after exactly 30 days", async () => {
    const { patchReview } = await setUpReview();
    clock.advanceTime({ days: 30 });

    expect((await patchReview({ rating: 2 })).status).toBe(200);
  });

  it("refuses an edit 30 days and 1 second after creation, despite an edit on day 29", async () => {
    const { patchReview } = await setUpReview();
    clock.advanceTime({ days: 29 });
    await patchReview({ rating: 3 });
    clock.advanceTime({ days: 1, seconds: 1 });

    expect(await patchReview({ rating: 2 })).toMatchObject({
      status: 409,
      body: { code: "edit_window_closed" },
    });
  });

  it("refuses an author who has since become a coach of the gym", async () => {
    const { author, gym, patchReview } = await setUpReview();
    await createCoach({ gymId: gym.id, userId: author.id });

    expect((await patchReview({ rating: 5 })).body.code).toBe("coach_cannot_review");
  });

  it("answers 403 to anyone but the author", async () => {
    const { patchReview } = await setUpReview();

    expect((await patchReview({ rating: 1 }, (await createUser()).token)).status).toBe(403);
  });
});

describe("the coach ratings of an edit", () => {
  const NOT_AT_GYM = [{ field: "coachRatings", code: "rated_coach_not_at_gym" }];

  it("keep the coach's reply when the rating changes", async () => {
    const { coach, patchReview } = await setUpReview();

    const { body } = await patchReview({ coachRatings: [{ coachId: coach.id, rating: 3 }] });

    expect(body.coachRatings).toMatchObject([
      { coach: { ratingAvg: 3 }, rating: 3, reply: "Thanks" },
    ]);
  });

  it("recompute both the removed and the added coach", async () => {
    const { gym, coach, patchReview } = await setUpReview();
    const addedCoach = await createCoach({ gymId: gym.id });

    await patchReview({ coachRatings: [{ coachId: addedCoach.id, rating: 2 }] });

    expect(await getRating(`/coaches/${coach.id}`)).toEqual({ ratingAvg: 0, ratingCount: 0 });
    expect(await getRating(`/coaches/${addedCoach.id}`)).toEqual({ ratingAvg: 2, ratingCount: 1 });
  });

  it("are all removed by an empty list", async () => {
    const { patchReview } = await setUpReview();

    expect((await patchReview({ coachRatings: [] })).body.coachRatings).toEqual([]);
  });

  it("can include a rated coach who has left the gym", async () => {
    const { coach, patchReview } = await setUpReview();
    await database.delete(gymCoaches).where(eq(gymCoaches.coachId, coach.id));

    const { body } = await patchReview({ coachRatings: [{ coachId: coach.id, rating: 4 }] });

    expect(body.coachRatings).toMatchObject([{ rating: 4 }]);
  });

  it("cannot include another gym's coach whose invitation is pending", async () => {
    const { gym, patchReview } = await setUpReview();
    const { id: coachId } = await createCoach({
      gymId: (await createGym()).id,
      userId: (await createUser()).id,
    });
    await linkCoach({ gymId: gym.id, coachId, status: "invited" });

    const { body } = await patchReview({ coachRatings: [{ coachId, rating: 4 }] });

    expect(body.fieldErrors).toEqual(NOT_AT_GYM);
  });

  it("cannot include one coach twice", async () => {
    const { coach, patchReview } = await setUpReview();
    const coachRating = { coachId: coach.id, rating: 4 };

    const { body } = await patchReview({ coachRatings: [coachRating, coachRating] });

    expect(body.fieldErrors).toEqual([{ field: "coachRatings", code: "invalid" }]);
  });

  it("roll back the whole edit when a coach is unknown", async () => {
    const { gym, patchReview } = await setUpReview();

    const { body } = await patchReview({
      rating: 1,
      coachRatings: [{ coachId: randomUUID(), rating: 4 }],
    });

    expect(body.fieldErrors).toEqual(NOT_AT_GYM);
    expect((await client.get(`/gyms/${gym.id}/reviews`)).body.items).toMatchObject([
      { rating: 4, isEdited: false },
    ]);
  });
});

describe("DELETE /reviews/:id", () => {
  it("recomputes the gym's rating", async () => {
    const { gym, deleteReview } = await setUpReview();
    await createReview({ gymId: gym.id, rating: 1 });

    expect((await deleteReview()).status).toBe(204);
    expect(await getRating(`/gyms/${gym.id}`)).toEqual({ ratingAvg: 1, ratingCount: 1 });
  });

  it("deletes the coach ratings and recomputes the coach's rating", async () => {
    const { coach, deleteReview } = await setUpReview();

    await deleteReview();

    expect(await database.$count(coachRatings)).toBe(0);
    expect(await getRating(`/coaches/${coach.id}`)).toEqual({ ratingAvg: 0, ratingCount: 0 });
  });

  it("works after 60 days at a hidden gym", async () => {
    const { deleteReview } = await setUpReview({ status: "hidden" });
    clock.advanceTime({ days: 60 });

    expect((await deleteReview()).status).toBe(204);
  });

  it("leaves no rating when edits run concurrently", async () => {
    const { gym, patchReview, deleteReview } = await setUpReview();

    const responses = await Promise.all([
      patchReview({ rating: 1 }),
      deleteReview(),
      patchReview({ rating: 2 }),
    ]);

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await getRating(`/gyms/${gym.id}`)).toEqual({ ratingAvg: 0, ratingCount: 0 });
  });

  it("answers 403 to the gym's owner", async () => {
    const owner = await createUser();
    const { deleteReview } = await setUpReview({ ownerId: owner.id });

    expect((await deleteReview(owner.token)).status).toBe(403);
  });

  it("answers 404 the second time", async () => {
    const { deleteReview } = await setUpReview();
    await deleteReview();

    expect((await deleteReview()).status).toBe(404);
  });
});
