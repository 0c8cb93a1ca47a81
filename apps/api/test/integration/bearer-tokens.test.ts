import { describe, expect, it } from "vitest";
import { authSessions } from "../../src/db/schema/auth.js";
import { requireUser } from "../../src/middlewares/authentication.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { app, client, clock, createUser, database } = await setUpTestApp();

app.get("/user-id", requireUser, (context) => context.text(context.var.user.id));

describe("requireUser", () => {
  it("identifies the user of a token", async () => {
    await createUser();
    const user = await createUser();

    const response = await client.get("/user-id", { token: user.token });

    expect(response.text).toBe(user.id);
  });

  it.each(["", "Bearer", "Bearer unknown", "Basic dXNlcg=="])(
    "answers 401 for the Authorization header %j",
    async (value) => {
      const response = await client.get("/user-id", { headers: { Authorization: value } });

      expect(response).toMatchObject({ status: 401, body: { code: "unauthorized" } });
    },
  );

  it.each([
    [200, { days: 90, seconds: -1 }],
    [401, { days: 90 }],
  ])("answers %i for a token aged %o", async (expectedStatus, age) => {
    const { token } = await createUser();
    clock.advanceTime(age);

    const response = await client.get("/user-id", { token });

    expect(response.status).toBe(expectedStatus);
  });

  it("answers 401 for the token of a banned user", async () => {
    const { token } = await createUser({ bannedAt: clock.getCurrentTime() });

    const response = await client.get("/user-id", { token });

    expect(response.status).toBe(401);
  });
});

describe("issueToken", () => {
  it("returns 32 bytes that are not stored", async () => {
    const { token } = await createUser();

    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect(JSON.stringify(await database.select().from(authSessions))).not.toContain(token);
  });
});
