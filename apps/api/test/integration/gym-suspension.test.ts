import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createModerationScenario } from "../support/moderation-scenarios.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client, mailer } = testApp;
const reason = "The address does not exist.";

async function suspendReportedGym() {
  const scenario = await createModerationScenario(testApp);
  const path = `/suspended-gyms/${scenario.gymId}`;
  await scenario.sendReport("gym");
  await scenario.sendAsModerator("PUT", path, { reason });

  function setStatus(status: string) {
    return client.patch(`/gyms/${scenario.gymId}`, {
      token: scenario.owner.token,
      body: { status },
    });
  }
  return { ...scenario, path, setStatus };
}

describe("suspending a gym", () => {
  it("hides it from the public", async () => {
    const { gymId } = await suspendReportedGym();

    expect((await client.get(`/gyms/${gymId}`)).status).toBe(404);
  });

  it("resolves its reports", async () => {
    const { getQueue } = await suspendReportedGym();

    expect(await getQueue()).toEqual([]);
  });

  it("refuses the owner's attempt to publish, with the reason", async () => {
    const { setStatus } = await suspendReportedGym();
    await setStatus("hidden");

    const response = await setStatus("published");

    expect(response.body).toMatchObject({ code: "gym_suspended", params: { reason } });
  });

  it("emails the reason to the owner once, also when the request is repeated", async () => {
    const { sendAsModerator, path, owner } = await suspendReportedGym();

    await sendAsModerator("PUT", path, { reason });

    expect(mailer.sentMessages).toMatchObject([
      { to: owner.email, text: expect.stringContaining(reason) },
    ]);
  });

  it("lists it with the reason", async () => {
    const { sendAsModerator, gymId } = await suspendReportedGym();
    await testApp.createGym();

    const { body } = await sendAsModerator("GET", "/suspended-gyms");

    expect(body.items).toMatchObject([
      { id: gymId, reason, suspendedAt: "2027-01-11T10:00:00.000Z" },
    ]);
  });

  it("rejects a blank reason", async () => {
    const { sendAsModerator, gymId } = await createModerationScenario(testApp);

    const response = await sendAsModerator("PUT", `/suspended-gyms/${gymId}`, { reason: " " });

    expect(response.body.fieldErrors).toMatchObject([{ field: "reason" }]);
  });

  it("answers 404 for an unknown gym", async () => {
    const { sendAsModerator } = await createModerationScenario(testApp);

    const response = await sendAsModerator("PUT", `/suspended-gyms/${randomUUID()}`, { reason });

    expect(response.status).toBe(404);
  });
});

describe("restoring a gym", () => {
  it("makes a published gym public again", async () => {
    const { sendAsModerator, path, gymId } = await suspendReportedGym();

    await sendAsModerator("DELETE", path);

    expect((await client.get(`/gyms/${gymId}`)).status).toBe(200);
  });

  it("does not publish a gym that its owner hid", async () => {
    const { sendAsModerator, path, gymId, setStatus } = await suspendReportedGym();
    await setStatus("hidden");

    await sendAsModerator("DELETE", path);

    expect((await client.get(`/gyms/${gymId}`)).status).toBe(404);
  });

  it("is recorded once after the suspension, also when the request is repeated", async () => {
    const { sendAsModerator, path, getActions, gymId, moderator } = await suspendReportedGym();

    await sendAsModerator("DELETE", path);
    await sendAsModerator("DELETE", path);

    expect(await getActions()).toMatchObject([
      { kind: "suspend_gym", targetId: gymId, moderatorId: moderator.id, reason },
      { kind: "restore_gym", targetId: gymId, moderatorId: moderator.id },
    ]);
  });
});
