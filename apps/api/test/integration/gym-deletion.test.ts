import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { gyms } from "../../src/db/schema/gyms.js";
import { reviews } from "../../src/db/schema/reviews.js";
import { getPhotoKeys } from "../../src/domain/photo-keys.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const {
  client,
  database,
  photoStorage,
  createGym,
  createOwnedGym,
  createGymPhoto,
  createClassSession,
  createCoach,
  createReview,
  createCoachRating,
} = await setUpTestApp();

function deleteGym(gymId: string, token: string, confirmation = "DELETE") {
  return client.delete(`/gyms/${gymId}`, { token, body: { confirmation } });
}

describe("DELETE /gyms/:id", () => {
  it("deletes a gym that has a coach, a class and a review", async () => {
    const { gym, token } = await createOwnedGym();
    const coach = await createCoach({ gymId: gym.id });
    await createClassSession({ gymId: gym.id, coachId: coach.id });
    await createReview({ gymId: gym.id });

    const response = await deleteGym(gym.id, token);

    expect(response.status).toBe(204);
    expect(await database.$count(gyms)).toBe(0);
    expect(await database.$count(reviews)).toBe(0);
  });

  it("keeps the gym unless the confirmation is DELETE", async () => {
    const { gym, token } = await createOwnedGym();

    const response = await deleteGym(gym.id, token, "yes");

    expect(response.body.fieldErrors).toEqual([{ field: "confirmation", code: "invalid" }]);
    expect(await database.$count(gyms)).toBe(1);
  });

  it("recomputes a coach's rating from the remaining gyms", async () => {
    const { gym, token } = await createOwnedGym();
    const coach = await createCoach();
    const deletedReview = await createReview({ gymId: gym.id });
    const otherReview = await createReview({ gymId: (await createGym()).id });
    await createCoachRating({ coachId: coach.id, reviewId: deletedReview.id, rating: 1 });
    await createCoachRating({ coachId: coach.id, reviewId: otherReview.id, rating: 5 });

    await deleteGym(gym.id, token);

    const response = await client.get(`/coaches/${coach.id}`);
    expect(response.body).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  it("deletes the files of its photos and of its coaches added by name, and no others", async () => {
    const { gym, token } = await createOwnedGym();
    const coachPhotoId = randomUUID();
    await createGymPhoto({ gymId: gym.id });
    await createCoach({ gymId: gym.id, photoId: coachPhotoId });
    await photoStorage.putFile(getPhotoKeys(coachPhotoId).full, new Uint8Array(8));
    const otherPhoto = await createGymPhoto({ gymId: (await createGym()).id });

    await deleteGym(gym.id, token);

    expect([...photoStorage.files.keys()]).toEqual(Object.values(getPhotoKeys(otherPhoto.id)));
  });
});
