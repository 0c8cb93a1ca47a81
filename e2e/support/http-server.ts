import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";

/** Listens on a free port before it has a handler, because the API's settings contain its URL. */
export async function startHttpServer() {
  const server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    serveApp(app: { fetch: Parameters<typeof getRequestListener>[0] }) {
      server.on("request", getRequestListener(app.fetch));
    },
    stopServer() {
      server.close().closeAllConnections();
    },
  };
}
