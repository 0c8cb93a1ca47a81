import { describe, expect, it } from "vitest";
import { createApp } from "../../src/app.js";
import { rateLimits } from "../../src/db/schema/rate-limits.js";
import { limitByAddress } from "../../src/middlewares/address-rate-limit.js";
import { requireUser } from "../../src/middlewares/authentication.js";
import { createHttpClient, type RequestOptions } from "../support/http-client.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { config, createUser, database, dependencies } = await setUpTestApp();

/** A separate app on the shared database, as a second server process would be. */
function createClient(trustedProxyCount = 0) {
  const app = createApp({ ...dependencies, config: { ...config, trustedProxyCount } });
  const policy = { name: "test", maxRequestCount: 1, windowSeconds: 600 };
  app.post("/once", limitByAddress(policy), (context) => context.body(null, 204));
  app.all("/account", requireUser, (context) => context.body(null, 204));
  return createHttpClient(app);
}

function forwardFor(addresses: string): RequestOptions {
  return { headers: { "X-Forwarded-For": addresses } };
}

describe("limitByAddress", () => {
  it("answers 429 with Retry-After when another app instance used up the limit", async () => {
    await createClient().post("/once");

    const response = await createClient().post("/once");

    expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
    expect(response.headers.get("Retry-After")).toBe(
      String(response.body.params.retryAfterSeconds),
    );
  });

  it.each([
    [
      "two peers separately",
      0,
      { remoteAddress: "192.0.2.1" },
      { remoteAddress: "192.0.2.2" },
      204,
    ],
    [
      "one peer that forges X-Forwarded-For together",
      0,
      forwardFor("192.0.2.1"),
      forwardFor("192.0.2.2"),
      429,
    ],
    [
      "two clients behind a proxy separately",
      1,
      forwardFor("192.0.2.1"),
      forwardFor("192.0.2.2"),
      204,
    ],
    [
      "one client with a forged prefix together",
      1,
      forwardFor("192.0.2.1"),
      forwardFor("192.0.2.9, 192.0.2.1"),
      429,
    ],
  ])(
    "counts %s with %i trusted proxies",
    async (_title, proxyCount, first, second, expectedStatus) => {
      const client = createClient(proxyCount);
      await client.post("/once", first);

      const response = await client.post("/once", second);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("stores a hash in place of the address", async () => {
    await createClient().post("/once", { remoteAddress: "192.0.2.1" });

    expect(await database.select().from(rateLimits)).toMatchObject([
      { key: expect.stringMatching(/^test:[0-9a-f]{64}$/) },
    ]);
  });
});

describe("the limit of 240 writes a minute per account", () => {
  async function createUserWithWriteCount(writeCount: number) {
    const { token } = await createUser();
    await createClient().post("/account", { token });
    await database.update(rateLimits).set({ points: writeCount });
    return { token };
  }

  it.each([
    [204, 239],
    [429, 240],
  ])("answers %i after %i writes", async (expectedStatus, writeCount) => {
    const { token } = await createUserWithWriteCount(writeCount);

    expect((await createClient().post("/account", { token })).status).toBe(expectedStatus);
  });

  it("does not apply to reads", async () => {
    const { token } = await createUserWithWriteCount(240);

    expect((await createClient().get("/account", { token })).status).toBe(204);
  });

  it("does not affect another account at the same address", async () => {
    await createUserWithWriteCount(240);
    const { token } = await createUser();

    expect((await createClient().post("/account", { token })).status).toBe(204);
  });
});
