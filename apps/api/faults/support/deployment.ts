import { afterAll, inject } from "vitest";
import { systemClock } from "../../src/adapters/clock.js";
import { createDiskPhotoStorage } from "../../src/adapters/disk-photo-storage.js";
import { connectDatabase } from "../../src/db/database.js";
import { migrateDatabase } from "../../src/db/migrate.js";
import { createLogger } from "../../src/lib/logger.js";
import { FakeLogDestination } from "../../test/fakes/fake-log-destination.js";
import { createBuilders } from "../../test/support/builders.js";
import { createHttpClient } from "../../test/support/http-client.js";
import { startLocalServices } from "../../test/support/local-services.js";
import { startServerProcess } from "../../test/support/server-process.js";
import { createEmptyDatabase } from "./postgres-cluster.js";

/** The phone app's timeout. A request that takes longer rejects, which fails its scenario. */
const REQUEST_TIMEOUT_MS = 15_000;

function createApiClient(origin: string) {
  return createHttpClient({
    request: (path, options) =>
      fetch(origin + path, {
        ...options,
        // The client parses only a response without Content-Encoding.
        headers: { "Accept-Encoding": "identity", ...options.headers },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      }),
  });
}

export type Deployment = Awaited<ReturnType<typeof setUpDeployment>>;

/** A database, photo directory, mail server and geocoder. Await it at the top of a scenario. */
export async function setUpDeployment() {
  const cluster = inject("cluster");
  const databaseUrl = await createEmptyDatabase(cluster);
  await migrateDatabase(databaseUrl);
  const { stopServices, ...services } = await startLocalServices(databaseUrl, cluster.directory);
  const dependencies = {
    database: await connectDatabase(databaseUrl, createLogger(new FakeLogDestination())),
    photoStorage: await createDiskPhotoStorage(services.environment.PHOTO_DIRECTORY),
    clock: systemClock,
  };
  const logDestination = new FakeLogDestination();
  const apiProcesses: Awaited<ReturnType<typeof startServerProcess>>[] = [];

  /** Starts one more process of the production build. */
  async function startApi() {
    const api = await startServerProcess(["dist/index.js"], services.environment, logDestination);
    apiProcesses.push(api);
    return { ...api, client: createApiClient(api.origin) };
  }

  afterAll(async () => {
    await Promise.all(apiProcesses.map((api) => api.stopServer("SIGKILL")));
    await dependencies.database.$client.end();
    await stopServices();
  });

  const builders = createBuilders(dependencies);
  return { ...services, ...dependencies, ...builders, cluster, logDestination, startApi };
}
