import { expect, it } from "vitest";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, createUser, createGym, createCoach, createVisit } = await setUpTestApp();

it("leaves no rating when 10 users each review and delete their account at once", async () => {
  const gym = await createGym();
  const coachRatings = [{ coachId: (await createCoach({ gymId: gym.id })).id, rating: 5 }];

  const responses = await runConcurrently(10, async () => {
    const { id: userId, token } = await createUser();
    const { id: visitId } = await createVisit({ gymId: gym.id, userId });
    const body = { visitId, rating: 4, text: "Good pad work and a clean mat.", coachRatings };
    return Promise.all([
      client.post(`/gyms/${gym.id}/reviews`, { token, body }),
      client.delete("/me", { token, body: { confirmation: "DELETE" } }),
    ]);
  });

  expect(responses.flat().filter(({ status }) => status >= 500)).toEqual([]);
  expect((await client.get(`/gyms/${gym.id}`)).body).toMatchObject({
    ratingCount: 0,
    coaches: [{ ratingCount: 0 }],
  });
});
