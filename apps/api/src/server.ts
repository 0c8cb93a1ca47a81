import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { getRequestListener } from "@hono/node-server";
import { millisecondsInHour } from "date-fns/constants";
import type { ServerDependencies } from "./dependencies.js";
import { deleteExpiredRows } from "./services/expired-rows.service.js";
import { deleteOrphanedPhotoFiles } from "./services/orphaned-photo.service.js";

const SHUTDOWN_TIMEOUT_MS = 15_000;

function scheduleCleanup(dependencies: ServerDependencies): NodeJS.Timeout {
  function runCleanup(): void {
    deleteExpiredRows(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ error }, "Deleting expired rows failed");
    });
    deleteOrphanedPhotoFiles(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ error }, "Deleting orphaned photo files failed");
    });
  }
  runCleanup();
  return setInterval(runCleanup, millisecondsInHour);
}

/** Refuses new connections and waits up to `SHUTDOWN_TIMEOUT_MS` for requests in progress. */
async function closeServer(server: Server): Promise<void> {
  // A proxy would otherwise keep sending requests over its open connections until the timeout.
  server.prependListener("request", (_request, response) =>
    response.setHeader("Connection", "close"),
  );
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearTimeout(timeout);
}

/** Serves `app` on `port` until SIGTERM or SIGINT, then closes the database pool. */
export async function startServer(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  dependencies: ServerDependencies,
  port: number,
  listenAddress?: string,
): Promise<void> {
  const { database, logger } = dependencies;
  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(port, listenAddress), "listening");
  logger.info({ address: server.address() }, "Server listening");
  const cleanupInterval = scheduleCleanup(dependencies);

  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    // Without a listener, a second signal ends the process at once.
    process.off("SIGTERM", stopServer).off("SIGINT", stopServer);
    logger.info({ signal }, "Server stopping");
    clearInterval(cleanupInterval);
    await closeServer(server);
    await database.$client.end();
  }
  process.on("SIGTERM", stopServer).on("SIGINT", stopServer);
}
