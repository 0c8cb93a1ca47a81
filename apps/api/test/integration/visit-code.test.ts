import { createHmac, randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, createUser, createGym } = await setUpTestApp();

describe("/gyms/:id/visit-code", () => {
  it("gives the owner of a draft the payload gymId:codeVersion:signature", async () => {
    const owner = await createUser();
    const gym = await createGym({ ownerId: owner.id, status: "draft", visitCodeSecret: "secret" });

    const response = await client.get(`/gyms/${gym.id}/visit-code`, { token: owner.token });

    const signature = createHmac("sha256", "secret").update(`${gym.id}:1`).digest("base64url");
    expect(response.body).toEqual({ payload: `${gym.id}:1:${signature}`, codeVersion: 1 });
  });

  it("makes version 2 the current code on regeneration", async () => {
    const { id: ownerId, token } = await createUser();
    const path = `/gyms/${(await createGym({ ownerId })).id}/visit-code`;

    const response = await client.post(path, { token });

    expect(response.body.codeVersion).toBe(2);
    expect((await client.get(path, { token })).body).toEqual(response.body);
  });

  it("reaches version 6 after 5 concurrent regenerations", async () => {
    const { id: ownerId, token } = await createUser();
    const path = `/gyms/${(await createGym({ ownerId })).id}/visit-code`;

    await runConcurrently(5, () => client.post(path, { token }));

    expect((await client.get(path, { token })).body.codeVersion).toBe(6);
  });

  describe.each(["GET", "POST"])("%s", (method) => {
    it("answers 401 without a token", async () => {
      const gym = await createGym();

      const response = await client.sendRequest(method, `/gyms/${gym.id}/visit-code`);

      expect(response.status).toBe(401);
    });

    it("answers 403 to a user who does not own the gym", async () => {
      const gym = await createGym();
      const { token } = await createUser();

      const response = await client.sendRequest(method, `/gyms/${gym.id}/visit-code`, { token });

      expect(response.status).toBe(403);
    });

    it("answers 404 for an unknown gym", async () => {
      const { token } = await createUser();

      const response = await client.sendRequest(method, `/gyms/${randomUUID()}/visit-code`, {
        token,
      });

      expect(response.status).toBe(404);
    });
  });
});
