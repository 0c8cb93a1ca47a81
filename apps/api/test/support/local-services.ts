import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { FakeNominatimServer } from "../fakes/fake-nominatim-server.js";
import { FakeSmtpServer } from "../fakes/fake-smtp-server.js";
import { listenOnLoopback } from "./listen-on-loopback.js";

/** Starts what the production build needs besides PostgreSQL; `environment` configures it. */
export async function startLocalServices(databaseUrl: string, parentDirectory = tmpdir()) {
  const mailer = new FakeSmtpServer();
  const geocoder = new FakeNominatimServer();
  const environment = {
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: "127.0.0.1",
    PORT: "0",
    PUBLIC_BASE_URL: "https://api.gawla.test",
    SMTP_URL: `smtp://127.0.0.1:${await listenOnLoopback(mailer.server)}`,
    MAIL_FROM: "no-reply@gawla.test",
    SUPPORT_EMAIL: "support@gawla.test",
    AUTH_CODE_SECRET: randomBytes(32).toString("hex"),
    GEOCODER_BASE_URL: `http://127.0.0.1:${await listenOnLoopback(geocoder.server)}`,
    PHOTO_DIRECTORY: await mkdtemp(join(parentDirectory, "gawla-photos-")),
  };

  return {
    mailer,
    geocoder,
    environment,
    async stopServices(): Promise<void> {
      mailer.server.close();
      geocoder.server.close();
      await rm(environment.PHOTO_DIRECTORY, { recursive: true });
    },
  };
}
