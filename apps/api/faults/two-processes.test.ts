import { execFile } from "node:child_process";
import { promisify } from "node:util";
import pg from "pg";
import { describe, expect, it, onTestFinished } from "vitest";
import migrationJournal from "../drizzle/meta/_journal.json" with { type: "json" };
import { waitForBlockedBackends } from "../test/support/blocked-backends.js";
import type { HttpClient, HttpResponse } from "../test/support/http-client.js";
import { runConcurrently } from "../test/support/run-concurrently.js";
import { API_DIRECTORY } from "../test/support/server-process.js";
import { createSignInRequests } from "../test/support/sign-in-requests.js";
import { countValues } from "./support/count-values.js";
import { setUpDeployment } from "./support/deployment.js";
import { findInconsistencies } from "./support/inconsistencies.js";
import { createEmptyDatabase } from "./support/postgres-cluster.js";
import { startWriteLoad } from "./support/write-load.js";

const deployment = await setUpDeployment();
const { mailer, createUser, createOwnedGym } = deployment;
const [first, second] = await Promise.all([deployment.startApi(), deployment.startApi()]);
const { receiveCode } = createSignInRequests({ client: first.client, mailer });

function getClient(index: number) {
  return (index % 2 === 0 ? first : second).client;
}

/** Sends `count` requests at once, half to each process, and counts error codes and statuses. */
async function countOutcomes(count: number, send: (client: HttpClient) => Promise<HttpResponse>) {
  const responses = await runConcurrently(count, (index) => send(getClient(index)));
  return countValues(responses.map(({ status, body }) => body?.code ?? status));
}

describe("two API processes on one database", () => {
  it("send 1 code for 20 concurrent requests", async () => {
    const body = { email: "resend@example.com", locale: "en" };

    const counts = await countOutcomes(20, (client) => client.post("/auth/request-code", { body }));

    expect(counts).toEqual({ 204: 1, code_already_sent: 19 });
    expect(mailer.sentMessages.filter(({ to }) => to === body.email)).toHaveLength(1);
  });

  it("allow 5 of 20 concurrent attempts at a code", async () => {
    const email = "attempts@example.com";
    const body = { email, code: (await receiveCode({ email })) === "000000" ? "111111" : "000000" };

    const counts = await countOutcomes(20, (client) => client.post("/auth/verify-code", { body }));

    expect(counts).toEqual({ code_incorrect: 5, code_expired: 15 });
  });

  it("accept a correct code once in 20 concurrent attempts", async () => {
    const email = "single-use@example.com";
    const body = { email, code: await receiveCode({ email }) };

    const counts = await countOutcomes(20, (client) => client.post("/auth/verify-code", { body }));

    expect(counts).toEqual({ 200: 1, code_expired: 19 });
  });

  it("both refuse a token that was signed out at one", async () => {
    const { token } = await createUser();
    await second.client.get("/me", { token });

    await first.client.post("/auth/sign-out", { token });

    expect((await second.client.get("/me", { token })).status).toBe(401);
  });

  it("allow an account 240 of 260 writes in a minute", async () => {
    const { token } = await createUser();
    const body = { locale: "ar" };

    const counts = await countOutcomes(260, (client) => client.patch("/me", { token, body }));

    expect(counts).toEqual({ 200: 240, rate_limited: 20 });
  });

  it("count 200 concurrent views as 200", async () => {
    const { gym, token } = await createOwnedGym();
    const body = { kind: "view" };

    await countOutcomes(200, (client) => client.post(`/gyms/${gym.id}/events`, { body }));

    const statistics = await first.client.get(`/gyms/${gym.id}/statistics`, { token });
    expect(statistics.body.eventCounts.view).toBe(200);
  });

  it("keep ratings, visit counts and photos consistent under 200 writes", async () => {
    const { journal, stopLoad } = await startWriteLoad(deployment, getClient);

    await journal.waitForOutcomes("acknowledged", 200);
    await stopLoad();

    expect(Object.keys(journal.getOutcomeCounts())).toEqual(["acknowledged"]);
    expect(await findInconsistencies(deployment, first.client, journal)).toEqual([]);
  });

  it("apply each migration once when both start migrating at the same moment", async () => {
    const databaseUrl = await createEmptyDatabase(deployment.cluster);
    const options = { cwd: API_DIRECTORY, env: { DATABASE_URL: databaseUrl } };
    const pool = new pg.Pool({ connectionString: databaseUrl });
    onTestFinished(() => pool.end());
    // Start-up times differ, so an uncommitted schema holds both processes until they overlap.
    const barrier = await pool.connect();
    await barrier.query("begin; create schema drizzle");

    const migrations = runConcurrently(2, () =>
      promisify(execFile)(process.execPath, ["dist/scripts/migrate.js"], options),
    );
    await waitForBlockedBackends(pool, 2);
    await barrier.query("rollback").finally(() => barrier.release());
    await migrations;

    const { rowCount } = await pool.query("select from drizzle.__drizzle_migrations");
    expect(rowCount).toBe(migrationJournal.entries.length);
  });
});
