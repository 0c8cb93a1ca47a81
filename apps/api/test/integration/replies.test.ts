import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, createUser, createGym, createCoach, createReview, createCoachRating } =
  await setUpTestApp();

/** One review with a coach rating, as seen by each of the two users who may reply. */
async function setUpRepliers() {
  const owner = await createUser();
  const coachUser = await createUser();
  const gym = await createGym({ ownerId: owner.id });
  const coach = await createCoach({ gymId: gym.id, userId: coachUser.id });
  const review = await createReview({ gymId: gym.id });
  const coachRating = await createCoachRating({ reviewId: review.id, coachId: coach.id });
  return {
    owner: {
      token: owner.token,
      path: `/reviews/${review.id}/reply`,
      listPath: `/gyms/${gym.id}/reviews`,
    },
    coach: {
      token: coachUser.token,
      path: `/coach-ratings/${coachRating.id}/reply`,
      listPath: `/coaches/${coach.id}/reviews`,
    },
  };
}

async function getPublicReview(listPath: string) {
  return (await client.get(listPath)).body.items[0];
}

describe.each([
  ["owner", "coach", "reviews"],
  ["coach", "owner", "coach-ratings"],
] as const)("the %s's reply", (role, otherRole, resourceName) => {
  const body = { text: "Thank you, see you on Wednesday." };

  it("is public, and does not mark the review as edited", async () => {
    const { token, path, listPath } = (await setUpRepliers())[role];

    const response = await client.put(path, { token, body });

    expect(response).toMatchObject({ status: 200, body });
    expect(await getPublicReview(listPath)).toMatchObject({ reply: body.text, isEdited: false });
  });

  it("is replaced by a second one, trimmed", async () => {
    const { token, path, listPath } = (await setUpRepliers())[role];
    await client.put(path, { token, body });

    await client.put(path, { token, body: { text: " شكرًا " } });

    expect((await getPublicReview(listPath)).reply).toBe("شكرًا");
  });

  it("can be deleted", async () => {
    const { token, path, listPath } = (await setUpRepliers())[role];
    await client.put(path, { token, body });

    expect((await client.delete(path, { token })).status).toBe(204);
    expect((await getPublicReview(listPath)).reply).toBeNull();
  });

  it.each([
    ["spaces", "  ", "required"],
    ["1001 characters", "a".repeat(1001), "too_long"],
  ])("cannot be %s", async (_description, text, code) => {
    const { token, path } = (await setUpRepliers())[role];

    const response = await client.put(path, { token, body: { text } });

    expect(response.body.fieldErrors).toMatchObject([{ field: "text", code }]);
  });

  it.each(["PUT", "DELETE"])(`answers 403 to a %s from the ${otherRole}`, async (method) => {
    const repliers = await setUpRepliers();
    const { token } = repliers[otherRole];

    const response = await client.sendRequest(method, repliers[role].path, { token, body });

    expect(response.status).toBe(403);
  });

  it("answers 404 for an unknown id", async () => {
    const { token } = await createUser();

    const response = await client.put(`/${resourceName}/${randomUUID()}/reply`, { token, body });

    expect(response.status).toBe(404);
  });
});
