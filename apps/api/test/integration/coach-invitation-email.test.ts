import { describe, expect, it } from "vitest";
import { createCoachScenarios } from "../support/coach-scenarios.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client, mailer, createUser, createGym, createCoach } = testApp;
const { createGymWithToken, createCoachWithToken, sendInvitation } = createCoachScenarios(testApp);

describe("the email for a coach's invitation", () => {
  it("tells the owner the names of the gym and the coach", async () => {
    const owner = await createUser();
    const gym = await createGym({ ownerId: owner.id, name: "Nile Boxing" });

    await sendInvitation(await createCoachWithToken({ name: "Nour Hassan" }), gym.id);

    expect(mailer.sentMessages).toMatchObject([
      {
        to: owner.email,
        subject: "A coach wants to join Nile Boxing",
        text: expect.stringContaining("Nour Hassan"),
      },
    ]);
  });

  it("is in Arabic for an owner whose language is Arabic", async () => {
    const gym = await createGym({ ownerId: (await createUser({ locale: "ar" })).id });

    await sendInvitation(await createCoachWithToken(), gym.id);

    expect(mailer.sentMessages[0]?.text).toContain("طلب انضمام جديد");
  });

  it("shows HTML in the coach's name as text", async () => {
    const gym = await createGym();

    await sendInvitation(await createCoachWithToken({ name: "<b>Nour</b>" }), gym.id);

    expect(mailer.sentMessages[0]?.html).toContain("&lt;b&gt;Nour&lt;/b&gt;");
  });

  it("does not fail the invitation when the mailer fails", async () => {
    const gym = await createGym();
    mailer.failure = new Error("SMTP connection refused");

    const response = await sendInvitation(await createCoachWithToken(), gym.id);

    expect(response.body.gyms).toMatchObject([{ status: "invited" }]);
  });

  it("is sent once when a coach withdraws and invites again", async () => {
    const gym = await createGym();
    const coach = await createCoachWithToken();
    await sendInvitation(coach, gym.id);
    await client.delete(`/me/coach-profile/invitations/${gym.id}`, { token: coach.token });

    const response = await sendInvitation(coach, gym.id);

    expect(response.status).toBe(200);
    expect(mailer.sentMessages).toHaveLength(1);
  });

  it("is sent 5 times for the invitations of 8 coaches on one day", async () => {
    const gym = await createGym();

    await runConcurrently(8, async () => sendInvitation(await createCoachWithToken(), gym.id));

    expect(mailer.sentMessages).toHaveLength(5);
  });

  it("is not sent to an owner who joins their own gym", async () => {
    const gym = await createGymWithToken();
    await createCoach({ userId: gym.ownerId });

    await sendInvitation(gym, gym.id);

    expect(mailer.sentMessages).toEqual([]);
  });

  it("is not sent for a coach who is already active and claims nobody", async () => {
    const gym = await createGym();

    await sendInvitation(await createCoachWithToken({ gymId: gym.id }), gym.id);

    expect(mailer.sentMessages).toEqual([]);
  });
});

describe("the email for an owner's answer", () => {
  it.each([
    ["accept", "en", "Nile Boxing accepted your request"],
    ["decline", "en", "Nile Boxing declined your request"],
    ["accept", "ar", "تم قبول طلبك: Nile Boxing"],
    ["decline", "ar", "لم يُقبل طلبك: Nile Boxing"],
  ] as const)("tells the coach of %s in their language, %s", async (answer, locale, subject) => {
    const gym = await createGymWithToken({ name: "Nile Boxing" });
    const user = await createUser({ locale });
    const { id: coachId } = await createCoach({ userId: user.id });
    await testApp.linkCoach({ gymId: gym.id, coachId, status: "invited" });

    await client.post(`/gyms/${gym.id}/coaches/${coachId}/${answer}`, {
      token: gym.token,
      body: {},
    });

    expect(mailer.sentMessages).toMatchObject([{ to: user.email, subject }]);
  });
});
