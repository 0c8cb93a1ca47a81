import { EventEmitter, once } from "node:events";
import { describe, expect, it, vi } from "vitest";
import { connectDatabase } from "../../src/db/database.js";
import { startServer } from "../../src/server.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { dependencies, logDestination, logger, testDatabase } = await setUpTestApp();

/** Signals SIGTERM while a request is in progress, which `finishRequest` then lets complete. */
async function stopServerDuringRequest() {
  const handler = new EventEmitter();
  const database = await connectDatabase(testDatabase.url, logger);
  const app = {
    async fetch() {
      handler.emit("started");
      await once(handler, "finish");
      return new Response("complete", { headers: { Connection: "close" } });
    },
  };
  await startServer(app, { ...dependencies, database }, 0);
  const url = `http://127.0.0.1:${JSON.parse(String(logDestination.lines[0])).address.port}`;
  const response = fetch(url);
  await once(handler, "started");

  process.emit("SIGTERM", "SIGTERM");

  async function finishRequest() {
    handler.emit("finish");
    return (await response).text();
  }
  return { url, pool: database.$client, finishRequest };
}

describe("after SIGTERM, the server", () => {
  it("completes the request in progress", async () => {
    const { finishRequest } = await stopServerDuringRequest();

    expect(await finishRequest()).toBe("complete");
  });

  it("refuses a new connection", async () => {
    const { url, finishRequest } = await stopServerDuringRequest();

    await expect(fetch(url)).rejects.toMatchObject({ cause: { code: "ECONNREFUSED" } });
    await finishRequest();
  });

  it("closes the database pool only when the request has completed", async () => {
    const { pool, finishRequest } = await stopServerDuringRequest();
    expect(pool.ending).toBe(false);

    await finishRequest();

    await vi.waitFor(() => expect(pool.ended).toBe(true), 10_000);
  });
});
