import { describe, expect, it } from "vitest";
import { blocks } from "../../src/db/schema/moderation.js";
import { encodeCursor } from "../../src/lib/pagination.js";
import { getAllItems } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client, clock, database } = testApp;
const { createCoach, createCoachRating, createGym, createReview, createUser } = testApp;

describe("GET /gyms/:id/reviews", () => {
  it("returns the display name and visit month, and no timestamp or user id", async () => {
    const gym = await createGym();
    const user = await createUser({ displayName: "Salma" });
    const review = await createReview({
      gymId: gym.id,
      userId: user.id,
      editedAt: clock.getCurrentTime(),
      reply: "Thank you",
    });

    const { body } = await client.get(`/gyms/${gym.id}/reviews`);

    expect(body.items).toEqual([
      {
        id: review.id,
        displayName: "Salma",
        rating: 4,
        text: review.text,
        visitMonth: "2027-01",
        isEdited: true,
        reply: "Thank you",
      },
    ]);
  });

  it("lists the reviews of a hidden gym for its owner only", async () => {
    const [owner, member] = [await createUser(), await createUser()];
    const gym = await createGym({ ownerId: owner.id, status: "hidden" });
    await createReview({ gymId: gym.id });

    const ownerResponse = await client.get(`/gyms/${gym.id}/reviews`, { token: owner.token });
    const memberResponse = await client.get(`/gyms/${gym.id}/reviews`, { token: member.token });

    expect(ownerResponse.body.items).toHaveLength(1);
    expect(memberResponse.status).toBe(404);
  });
});

describe("GET /coaches/:id/reviews", () => {
  it("returns the coach's rating and reply with the review's text and gym", async () => {
    const gym = await createGym();
    const coach = await createCoach({ gymId: gym.id });
    const review = await createReview({ gymId: gym.id, rating: 2, reply: "From the owner" });
    const coachRating = await createCoachRating({
      reviewId: review.id,
      coachId: coach.id,
      rating: 5,
      reply: "From the coach",
    });

    const { body } = await client.get(`/coaches/${coach.id}/reviews`);

    expect(body.items).toEqual([
      {
        id: coachRating.id,
        reviewId: review.id,
        displayName: "Test Member",
        rating: 5,
        text: review.text,
        visitMonth: "2027-01",
        isEdited: false,
        reply: "From the coach",
        gym: { id: gym.id, name: gym.name },
      },
    ]);
  });
});

describe.each(["gyms", "coaches"] as const)("the review list of %s", (resource) => {
  /** Creates one review on each date, rated 1, 2, 3 and so on for both the gym and its coach. */
  async function createReviewsOn(...dates: string[]) {
    const gym = await createGym();
    const coach = await createCoach({ gymId: gym.id });
    const reviewerIds = [];
    for (const [index, date] of dates.entries()) {
      const rating = index + 1;
      const review = await createReview({ gymId: gym.id, rating, createdAt: new Date(date) });
      await createCoachRating({ reviewId: review.id, coachId: coach.id, rating });
      reviewerIds.push(review.userId);
    }
    return { path: `/${resource}/${resource === "gyms" ? gym.id : coach.id}/reviews`, reviewerIds };
  }

  it("pages from the newest review to the oldest", async () => {
    const { path } = await createReviewsOn(
      "2026-11-20",
      "2026-12-05",
      "2026-12-06",
      "2026-12-07",
      "2027-01-02",
    );

    const items = await getAllItems(client, path, { query: { limit: 2 } });

    expect(items.map(({ rating }) => rating)).toEqual([5, 4, 3, 2, 1]);
  });

  it("gives a cursor from which the sort key cannot be read", async () => {
    const { path } = await createReviewsOn("2027-01-02", "2027-01-03");

    const { body } = await client.get(path, { query: { limit: 1 } });

    expect(Buffer.from(body.nextCursor, "base64url").toString()).not.toContain("2027-01");
  });

  it("refuses a cursor that the client built from a sort key", async () => {
    const { path } = await createReviewsOn("2027-01-02");

    const { body } = await client.get(path, { query: { cursor: encodeCursor(["2027-01", 500]) } });

    expect(body.fieldErrors).toEqual([{ field: "cursor", code: "invalid" }]);
  });

  it("leaves out a blocked reviewer for the blocker only", async () => {
    const { path, reviewerIds } = await createReviewsOn("2027-01-02", "2027-01-03");
    const [blocker, otherUser] = [await createUser(), await createUser()];
    await database.insert(blocks).values({
      blockerId: blocker.id,
      blockedUserId: String(reviewerIds[0]),
      createdAt: clock.getCurrentTime(),
    });

    expect(await getAllItems(client, path, { token: blocker.token })).toMatchObject([
      { rating: 2 },
    ]);
    expect(await getAllItems(client, path, { token: otherUser.token })).toHaveLength(2);
  });

  it("answers 401 for a token that is not valid", async () => {
    const { path } = await createReviewsOn();

    const response = await client.get(path, { token: "unknown" });

    expect(response.status).toBe(401);
  });
});
