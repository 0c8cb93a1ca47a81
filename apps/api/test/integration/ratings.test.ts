import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { runTransaction } from "../../src/db/database.js";
import { coaches } from "../../src/db/schema/coaches.js";
import { gyms } from "../../src/db/schema/gyms.js";
import { reviews } from "../../src/db/schema/reviews.js";
import { recomputeRatings } from "../../src/services/rating.service.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { database, createCoach, createCoachRating, createGym, createReview } = await setUpTestApp();

describe("recomputeRatings", () => {
  it("stores 4.3 and the distribution for the ratings 5, 5, 4 and 3", async () => {
    const gym = await createGym();

    for (const rating of [5, 5, 4, 3]) await createReview({ gymId: gym.id, rating });

    expect(await database.select().from(gyms)).toMatchObject([
      { ratingAvg: 4.3, ratingCount: 4, ratingDistribution: [0, 0, 1, 1, 2] },
    ]);
  });

  it("resets the gym and the coach to 0 when the last review is deleted", async () => {
    const gym = await createGym();
    const coach = await createCoach({ gymId: gym.id });
    const review = await createReview({ gymId: gym.id });
    await createCoachRating({ reviewId: review.id, coachId: coach.id });

    await runTransaction(database, async (transaction) => {
      await transaction.delete(reviews);
      await recomputeRatings(transaction, { gymIds: [gym.id], coachIds: [coach.id] });
    });

    const unrated = [{ ratingAvg: 0, ratingCount: 0 }];
    expect(await database.select().from(gyms)).toMatchObject(unrated);
    expect(await database.select().from(coaches)).toMatchObject(unrated);
  });

  it("includes all of 20 concurrent edits", async () => {
    const gym = await createGym();
    const fiveStarReviews = await Promise.all(
      Array.from({ length: 20 }, () => createReview({ gymId: gym.id, rating: 5 })),
    );

    await Promise.all(
      fiveStarReviews.map(({ id }) =>
        runTransaction(database, async (transaction) => {
          await transaction.update(reviews).set({ rating: 1 }).where(eq(reviews.id, id));
          await recomputeRatings(transaction, { gymIds: [gym.id] });
        }),
      ),
    );

    expect(await database.select().from(gyms)).toMatchObject([
      { ratingAvg: 1, ratingDistribution: [20, 0, 0, 0, 0] },
    ]);
  });
});
