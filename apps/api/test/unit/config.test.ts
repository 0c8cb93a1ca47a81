import { describe, expect, it } from "vitest";
import { loadServerConfig } from "../../src/config/config.js";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://gawla:password@localhost/gawla",
  PUBLIC_BASE_URL: "https://api.gawla.test",
  SMTP_URL: "smtps://mail.gawla.test",
  MAIL_FROM: "Gawla <hello@gawla.test>",
  SUPPORT_EMAIL: "support@gawla.test",
  AUTH_CODE_SECRET: "x".repeat(32),
  GEOCODER_BASE_URL: "https://geocoder.gawla.test",
  PHOTO_DIRECTORY: "/var/lib/gawla",
};

const S3_VARIABLES = {
  S3_ENDPOINT: "https://s3.gawla.test",
  S3_BUCKET: "photos",
  S3_ACCESS_KEY: "access",
  S3_SECRET_KEY: "secret",
};

describe("loadServerConfig", () => {
  it("defaults to port 3000 and no trusted proxy, also for empty variables", () => {
    expect(loadServerConfig({ ...ENVIRONMENT, PORT: "" })).toMatchObject({
      port: 3000,
      trustedProxyCount: 0,
    });
  });

  it("removes the trailing slash of PUBLIC_BASE_URL", () => {
    const config = loadServerConfig({ ...ENVIRONMENT, PUBLIC_BASE_URL: "https://gawla.test/api/" });

    expect(config.publicBaseUrl).toBe("https://gawla.test/api");
  });

  it("selects S3 storage from the S3 variables", () => {
    const config = loadServerConfig({ ...ENVIRONMENT, ...S3_VARIABLES, PHOTO_DIRECTORY: "" });

    expect(config.photoStorage).toMatchObject({ kind: "s3", bucket: "photos" });
  });

  it("rejects PHOTO_DIRECTORY together with S3_ENDPOINT", () => {
    expect(() => loadServerConfig({ ...ENVIRONMENT, ...S3_VARIABLES })).toThrow("exactly one");
  });

  it.each(Object.keys(ENVIRONMENT))("names the missing variable %s", (name) => {
    expect(() => loadServerConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
  });

  it.each([
    ["DATABASE_URL", "mysql://gawla:password@localhost", "must be a postgres:// URL"],
    ["PUBLIC_BASE_URL", "api.gawla.test", "must be an http:// or https:// URL"],
    ["AUTH_CODE_SECRET", "short-secret", "must have at least 32 characters"],
    ["LISTEN_ADDRESS", "eth0", "must be an IP address"],
    ["PORT", "eighty", "must be an integer from 0 to 65535"],
    ["TRUSTED_PROXY_COUNT", "-1", "must be an integer of at least 0"],
  ])("rejects %s=%s without repeating the value", (name, value, reason) => {
    expect(() => loadServerConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
      new Error(`Invalid environment: ${name} ${reason}.`),
    );
  });
});
