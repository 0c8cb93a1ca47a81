import { describe, expect, it } from "vitest";
import { createModerationScenario } from "../support/moderation-scenarios.js";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { getAllItems, getIds } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client, createGym, createReview } = testApp;

function blockReviewer(token: string, reviewId: string) {
  return client.post("/me/blocks", { token, body: { reviewId } });
}

function listItems(path: string, token: string) {
  return getAllItems(client, path, { token, query: { limit: 1 } });
}

async function createBlock() {
  const scenario = await createModerationScenario(testApp);
  const { token } = scenario.reporter;
  await blockReviewer(token, scenario.review.id);
  return { ...scenario, token };
}

describe("POST /me/blocks", () => {
  it("hides only that author's reviews, at other gyms too", async () => {
    const { token, reviewer } = await createBlock();
    const { id: gymId } = await createGym();
    await createReview({ gymId, userId: reviewer.id });
    const otherReview = await createReview({ gymId });

    expect(getIds(await listItems(`/gyms/${gymId}/reviews`, token))).toEqual([otherReview.id]);
  });

  it("hides the author's coach ratings", async () => {
    const { token, coach } = await createBlock();

    expect(await listItems(`/coaches/${coach.id}/reviews`, token)).toEqual([]);
  });

  it("hides nothing from other users", async () => {
    const { gymId, owner, review } = await createBlock();

    expect(getIds(await listItems(`/gyms/${gymId}/reviews`, owner.token))).toEqual([review.id]);
  });

  it("keeps one block after a repeat", async () => {
    const { token, review } = await createBlock();

    expect((await blockReviewer(token, review.id)).status).toBe(204);
    expect(await listItems("/me/blocks", token)).toHaveLength(1);
  });

  it("refuses the caller's own review", async () => {
    const { reviewer, review } = await createModerationScenario(testApp);

    expect((await blockReviewer(reviewer.token, review.id)).body.code).toBe("cannot_block_self");
  });

  it("lets the owner of a hidden gym block one of its reviewers", async () => {
    const { owner, review } = await createModerationScenario(testApp, { status: "hidden" });

    expect((await blockReviewer(owner.token, review.id)).status).toBe(204);
  });

  it.each(NON_PUBLIC_GYMS)("answers 404 for a review of a %s gym", async (_state, gymValues) => {
    const { reporter, review } = await createModerationScenario(testApp, gymValues);

    expect((await blockReviewer(reporter.token, review.id)).status).toBe(404);
  });
});

describe("GET /me/blocks", () => {
  it("gives the display name and no user id", async () => {
    const { token, reviewer } = await createBlock();

    expect(await listItems("/me/blocks", token)).toEqual([
      { id: expect.not.stringContaining(reviewer.id), displayName: "Reviewer" },
    ]);
  });

  it("pages 2 blocks that were created at the same instant", async () => {
    const { token, gymId } = await createBlock();
    await blockReviewer(token, (await createReview({ gymId })).id);

    expect(new Set(getIds(await listItems("/me/blocks", token))).size).toBe(2);
  });

  it("does not show a block to the blocked user", async () => {
    const { reviewer } = await createBlock();

    expect(await listItems("/me/blocks", reviewer.token)).toEqual([]);
  });
});

describe("DELETE /me/blocks/:id", () => {
  it("shows the author's reviews again", async () => {
    const { token, gymId, review } = await createBlock();
    const [block] = await listItems("/me/blocks", token);

    await client.delete(`/me/blocks/${block.id}`, { token });

    expect(getIds(await listItems(`/gyms/${gymId}/reviews`, token))).toEqual([review.id]);
  });
});
