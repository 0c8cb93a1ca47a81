import { request } from "node:http";
import { getRequestListener } from "@hono/node-server";
import { describe, expect, it, vi } from "vitest";
import { startMockHttpServer } from "../support/mock-http-server.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { app, logDestination, createOwnedGym } = await setUpTestApp();

describe("a client that disconnects in the middle of an upload", () => {
  it.each([{ "Content-Length": "1000" }, { "Transfer-Encoding": "chunked" }])(
    "is not logged as a server error, with %j",
    async (lengthHeader) => {
      const { gym, token } = await createOwnedGym();
      const { baseUrl, requests } = await startMockHttpServer(getRequestListener(app.fetch));
      const upload = request(`${baseUrl}/gyms/${gym.id}/photos`, {
        method: "POST",
        headers: {
          Authorization: `Bearer ${token}`,
          "Content-Type": "image/jpeg",
          ...lengthHeader,
        },
      });
      upload.on("error", () => {}).write(Buffer.alloc(10));
      await vi.waitUntil(() => requests.length > 0, 10_000);

      upload.destroy();

      await vi.waitUntil(() => logDestination.lines.length > 0, 10_000);
      expect(logDestination.lines).toEqual([expect.stringMatching(/"status":4\d\d/)]);
    },
  );
});
