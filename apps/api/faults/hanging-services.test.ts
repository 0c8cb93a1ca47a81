import { beforeEach, describe, expect, it } from "vitest";
import { getOnlyRow, runTransaction } from "../src/db/database.js";
import { lockOwnedGym } from "../src/services/gym-ownership.service.js";
import { waitForBlockedBackends } from "../test/support/blocked-backends.js";
import type { HttpClient } from "../test/support/http-client.js";
import { createSignInRequests } from "../test/support/sign-in-requests.js";
import { setUpDeployment } from "./support/deployment.js";

const { database, mailer, geocoder, startApi, createOwnedGym, createUser, createVisit } =
  await setUpDeployment();
// This client rejects after 15 s, so every test also asserts that the answer came before then.
const { client } = await startApi();
const { requestCode } = createSignInRequests({ client, mailer });

describe("a hanging SMTP server", () => {
  beforeEach(() => {
    mailer.isHanging = true;
  });

  it("fails a code request with 503, and starts no resend delay", async () => {
    const response = await requestCode();
    mailer.isHanging = false;

    expect(response).toMatchObject({ status: 503, body: { code: "code_not_sent" } });
    expect((await requestCode()).status).toBe(204);
  });

  it("does not fail a review, whose owner is notified by email", async () => {
    const { gym } = await createOwnedGym();
    const { id: userId, token } = await createUser();
    const visit = await createVisit({ gymId: gym.id, userId });
    const body = { visitId: visit.id, rating: 4, text: "Good coaching and clean equipment." };

    expect((await client.post(`/gyms/${gym.id}/reviews`, { token, body })).status).toBe(201);
  });
});

describe("a hanging geocoder", () => {
  it("gives the governorate's coordinates as the pin suggestion", async () => {
    const { gym, token } = await createOwnedGym();
    geocoder.isHanging = true;

    const response = await client.get(`/gyms/${gym.id}/pin-suggestion`, { token });

    expect(response).toMatchObject({ status: 200, body: { precision: "governorate" } });
  });
});

// A suspended process keeps its connections open and silent, as a network partition does.
describe("a process that hangs in a transaction", () => {
  /** Starts renaming a new gym, and suspends a process while that waits for the gym's lock. */
  async function suspendDuringRename(
    apiClient: HttpClient,
    selectPid: (backendPid: number) => number,
  ) {
    const { gym, token } = await createOwnedGym();
    const renameGym = (sender: HttpClient) =>
      sender.patch(`/gyms/${gym.id}`, { token, body: { name: "New Name" } });

    return runTransaction(database, async (transaction) => {
      await lockOwnedGym(transaction, gym.id, gym.ownerId);
      const request = renameGym(apiClient);
      const pid = selectPid(getOnlyRow(await waitForBlockedBackends(database.$client, 1)));
      process.kill(pid, "SIGSTOP");
      return { request, renameGym, resumeProcess: () => process.kill(pid, "SIGCONT") };
    });
  }

  it("gives 503 when it is PostgreSQL", async () => {
    const { request, resumeProcess } = await suspendDuringRename(client, (pid) => pid);

    const response = await request.finally(resumeProcess);

    expect(response).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
  });

  it("loses its lock to a waiting write when it is another API process", async () => {
    const otherApi = await startApi();
    const { request, renameGym, resumeProcess } = await suspendDuringRename(otherApi.client, () =>
      Number(otherApi.child.pid),
    );

    const response = await renameGym(client).finally(resumeProcess);

    expect([response.status, (await request).status]).toEqual([200, 503]);
  });
});
