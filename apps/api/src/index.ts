import { systemClock } from "./adapters/clock.js";
import { createDiskPhotoStorage } from "./adapters/disk-photo-storage.js";
import { createNominatimGeocoder } from "./adapters/nominatim-geocoder.js";
import { createS3PhotoStorage } from "./adapters/s3-photo-storage.js";
import { createSmtpMailer } from "./adapters/smtp-mailer.js";
import { createApp } from "./app.js";
import { loadServerConfig } from "./config/config.js";
import { connectDatabase } from "./db/database.js";
import type { ServerDependencies } from "./dependencies.js";
import { createLogger } from "./lib/logger.js";
import { runMain } from "./lib/run-main.js";
import { startServer } from "./server.js";

await runMain(async () => {
  const config = loadServerConfig(process.env);
  const logger = createLogger();
  const dependencies: ServerDependencies = {
    config,
    database: await connectDatabase(config.databaseUrl, logger),
    mailer: createSmtpMailer(config),
    geocoder: createNominatimGeocoder({
      baseUrl: config.geocoderBaseUrl,
      contactEmail: config.supportEmail,
      logger,
    }),
    photoStorage:
      config.photoStorage.kind === "s3"
        ? createS3PhotoStorage(config.photoStorage)
        : await createDiskPhotoStorage(config.photoStorage.directory),
    clock: systemClock,
    logger,
  };
  await startServer(createApp(dependencies), dependencies, config.port, config.listenAddress);
});
