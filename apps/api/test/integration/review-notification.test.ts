import { describe, expect, it } from "vitest";
import type { Locale } from "../../src/domain/enums.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, mailer, createUser, createGym, createVisit } = await setUpTestApp();

const TEXT = "Good <b>pad work</b> and a clean mat.";

async function setUpSubmission(ownerLocale: Locale = "en") {
  const owner = await createUser({ email: "owner@example.com", locale: ownerLocale });
  const gym = await createGym({ ownerId: owner.id, name: "Nile Boxing" });
  const { id: userId, token } = await createUser({ displayName: "Salma" });
  const { id: visitId } = await createVisit({ gymId: gym.id, userId });
  return () =>
    client.post(`/gyms/${gym.id}/reviews`, { token, body: { visitId, rating: 4, text: TEXT } });
}

describe("the email about a new review", () => {
  it.each([
    ["en", "New 4-star review of Nile Boxing"],
    ["ar", "تقييم جديد (4 من 5): Nile Boxing"],
  ] as const)("reaches an owner with locale %s in that language", async (locale, subject) => {
    const postReview = await setUpSubmission(locale);

    await postReview();

    expect(mailer.sentMessages).toMatchObject([
      { to: "owner@example.com", subject, text: expect.stringContaining(TEXT) },
    ]);
  });

  it("shows HTML in the review as text", async () => {
    const postReview = await setUpSubmission();

    await postReview();

    expect(mailer.sentMessages[0]?.html).toContain("Good &lt;b&gt;pad work&lt;/b&gt;");
  });

  it("is not sent for a refused second submission", async () => {
    const postReview = await setUpSubmission();
    await postReview();

    await postReview();

    expect(mailer.sentMessages).toHaveLength(1);
  });

  it("does not fail the review when sending fails", async () => {
    const postReview = await setUpSubmission();
    mailer.failure = new Error("SMTP connection refused");

    expect((await postReview()).status).toBe(201);
  });
});
