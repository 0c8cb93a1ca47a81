import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { runTransaction } from "../../src/db/database.js";
import { isDatabaseUnavailable } from "../../src/db/database-errors.js";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { runAdminStatement } from "../support/test-database.js";

const { client, database, testDatabase } = await setUpTestApp();

function terminateConnections() {
  return runAdminStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${testDatabase.name}'`,
  );
}

async function runWhileDatabaseIsDown<Result>(operation: () => Promise<Result>) {
  await runAdminStatement(`alter database ${testDatabase.name} allow_connections false`);
  await terminateConnections();
  try {
    return await operation();
  } finally {
    await runAdminStatement(`alter database ${testDatabase.name} allow_connections true`);
  }
}

describe("losing the database", () => {
  it.each(["/health", "/gyms"])("answers 503 in the error shape at %s", async (path) => {
    const response = await runWhileDatabaseIsDown(() => client.get(path));

    expect(response).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
  });

  it.each(["/health", "/gyms"])("answers 200 at %s once the database is back", async (path) => {
    await client.get(path);
    await runWhileDatabaseIsDown(() => client.get(path));

    expect((await client.get(path)).status).toBe(200);
  });

  it("fails a transaction in progress as unavailable and releases its connection", async () => {
    const result = runTransaction(database, async (transaction) => {
      await terminateConnections();
      await transaction.execute(sql`select 1`);
    });

    await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
    expect(database.$client.totalCount).toBe(database.$client.idleCount);
  });
});
