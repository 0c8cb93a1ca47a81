import { millisecondsInDay } from "date-fns/constants";
import { lte } from "drizzle-orm";
import { authSessions, signInCodes } from "../db/schema/auth.js";
import { rateLimits } from "../db/schema/rate-limits.js";
import type { ServerDependencies } from "../dependencies.js";

export async function deleteExpiredRows({ database, clock }: ServerDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  // The daily limit per email address counts expired codes too.
  const oneDayAgo = new Date(now.getTime() - millisecondsInDay);
  await database.delete(signInCodes).where(lte(signInCodes.createdAt, oneDayAgo));
  await database.delete(authSessions).where(lte(authSessions.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
