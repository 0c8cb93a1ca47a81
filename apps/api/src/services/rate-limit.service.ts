import { createHmac } from "node:crypto";
import { getTableName, like } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { DatabaseUnavailableError } from "../db/database-errors.js";
import { rateLimits } from "../db/schema/rate-limits.js";
import type { ServerDependencies } from "../dependencies.js";
import { createRateLimitError } from "../lib/api-error.js";

export interface RateLimitPolicy {
  /** Policies with different names count separately. */
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Keeps IP addresses, email addresses and user ids out of the table. */
function hashSubject(secret: string, subject: string): string {
  return createHmac("sha256", secret).update(`rate-limit:${subject}`).digest("hex");
}

/**
 * Counts one request of `subject` and throws a 429 past the limit. It borrows a connection of its
 * own, so calling it inside a transaction can exhaust the pool.
 */
export async function consumeRateLimit(
  { database, config }: ServerDependencies,
  policy: RateLimitPolicy,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    // A migration creates the table, and `deleteExpiredRows` cleans it.
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: policy.name,
    points: policy.maxRequestCount,
    duration: policy.windowSeconds,
  });
  try {
    await limiter.consume(hashSubject(config.authCodeSecret, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw new DatabaseUnavailableError(rejection);
    throw createRateLimitError(Math.ceil(rejection.msBeforeNext / 1000));
  }
}

/** Deletes the counters of `subject` under every policy. */
export async function deleteRateLimits(
  { database, config }: ServerDependencies,
  subject: string,
): Promise<void> {
  const subjectHash = hashSubject(config.authCodeSecret, subject);
  await database.delete(rateLimits).where(like(rateLimits.key, `%:${subjectHash}`));
}
