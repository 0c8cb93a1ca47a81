import type { Logger } from "pino";
import type { Clock } from "./adapters/clock.js";
import type { Geocoder } from "./adapters/geocoder.js";
import type { Mailer } from "./adapters/mailer.js";
import type { PhotoStorage } from "./adapters/photo-storage.js";
import type { AppConfig } from "./config/config.js";
import type { Database } from "./db/database.js";

/** Everything that differs between production, development and tests. An entry point builds it. */
export interface ServerDependencies {
  config: AppConfig;
  database: Database;
  mailer: Mailer;
  geocoder: Geocoder;
  photoStorage: PhotoStorage;
  clock: Clock;
  logger: Logger;
}
