import { isIP } from "node:net";
import { z } from "zod";

/** The settings that request handling reads. */
export interface AppConfig {
  /** The address at which phones reach this server, without a trailing slash. */
  publicBaseUrl: string;
  supportEmail: string;
  authCodeSecret: string;
  trustedProxyCount: number;
}

export interface S3Config {
  endpoint: string;
  region: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
}

/** Every setting, including those that only the production adapters read. */
interface ServerConfig extends AppConfig {
  databaseUrl: string;
  port: number;
  /** Undefined listens on every network interface. */
  listenAddress: string | undefined;
  smtpUrl: string;
  mailFrom: string;
  geocoderBaseUrl: string;
  photoStorage: { kind: "disk"; directory: string } | ({ kind: "s3" } & S3Config);
}

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
  .transform((url) => url.replace(/\/+$/, ""));
const requiredStringSchema = z.string("must be set");

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce
    .number("must be an integer from 0 to 65535")
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  LISTEN_ADDRESS: z.string().refine(isIP, "must be an IP address").optional(),
  PUBLIC_BASE_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string("must contain an email address").includes("@"),
  SUPPORT_EMAIL: z.email("must be an email address"),
  AUTH_CODE_SECRET: z.string("must have at least 32 characters").min(32),
  GEOCODER_BASE_URL: httpUrlSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number("must be an integer of at least 0").int().min(0).default(0),
});

const s3EnvironmentSchema = z.object({
  S3_ENDPOINT: httpUrlSchema,
  S3_REGION: z.string().default("us-east-1"),
  S3_BUCKET: requiredStringSchema,
  S3_ACCESS_KEY: requiredStringSchema,
  S3_SECRET_KEY: requiredStringSchema,
});

/** The error names each invalid variable and never its value, which may be a secret. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`);
  throw new Error(`Invalid environment: ${problems.join("; ")}.`);
}

export function loadS3Config(environment: NodeJS.ProcessEnv): S3Config {
  const variables = parseEnvironment(s3EnvironmentSchema, environment);
  return {
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    bucket: variables.S3_BUCKET,
    accessKey: variables.S3_ACCESS_KEY,
    secretKey: variables.S3_SECRET_KEY,
  };
}

function loadPhotoStorageConfig(environment: NodeJS.ProcessEnv): ServerConfig["photoStorage"] {
  const directory = environment.PHOTO_DIRECTORY;
  if (Boolean(directory) === Boolean(environment.S3_ENDPOINT)) {
    throw new Error("Invalid environment: set exactly one of PHOTO_DIRECTORY and S3_ENDPOINT.");
  }
  return directory ? { kind: "disk", directory } : { kind: "s3", ...loadS3Config(environment) };
}

/** For scripts that need the database and no other setting. */
export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function loadServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    listenAddress: variables.LISTEN_ADDRESS,
    publicBaseUrl: variables.PUBLIC_BASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL,
    authCodeSecret: variables.AUTH_CODE_SECRET,
    geocoderBaseUrl: variables.GEOCODER_BASE_URL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    photoStorage: loadPhotoStorageConfig(environment),
  };
}
