import { createHmac, randomInt } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { addSeconds } from "date-fns/addSeconds";
import { secondsInDay, secondsInHour } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { and, desc, eq, gt, inArray, isNull, lt, sql } from "drizzle-orm";
import { getOnlyRow, runTransaction } from "../db/database.js";
import { type CodePurpose, signInCodes } from "../db/schema/auth.js";
import type { ServerDependencies } from "../dependencies.js";
import { getCodeEmailContent } from "../emails/code-email.js";
import { buildEmail, type EmailRecipient } from "../emails/email-layout.js";
import { ApiError, createRateLimitError } from "../lib/api-error.js";
import type { RateLimitPolicy } from "./rate-limit.service.js";

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_DELAY_SECONDS = 60;
const CODE_LIMITS = [
  { maxCodeCount: 20, windowSeconds: secondsInDay },
  { maxCodeCount: 5, windowSeconds: secondsInHour },
];

// The limits per IP address, which the sign-in routes and the deletion page share.
export const CODE_REQUEST_POLICY: RateLimitPolicy = {
  name: "request-code",
  maxRequestCount: 300,
  windowSeconds: 600,
};
export const CODE_VERIFICATION_POLICY: RateLimitPolicy = {
  name: "verify-code",
  maxRequestCount: 600,
  windowSeconds: 600,
};

type CodeRow = typeof signInCodes.$inferSelect;
type CodeRequest = EmailRecipient & { purpose: CodePurpose };

interface EmailCode {
  email: string;
  purpose: CodePurpose;
  code: string;
}

/** Keyed, because an unkeyed hash of a million possible values is reversed at once. */
function hashCode(secret: string, { email, purpose, code }: EmailCode): string {
  return createHmac("sha256", secret).update(`${purpose}:${email}:${code}`).digest("hex");
}

/** `previousCodes` are all codes of one email address, newest first. */
function assertCodeAllowed(previousCodes: CodeRow[], purpose: CodePurpose, now: Date): void {
  function getRemainingSeconds(code: CodeRow | undefined, windowSeconds: number): number {
    if (!code) return 0;
    const windowEnd = addSeconds(code.createdAt, windowSeconds);
    return differenceInSeconds(windowEnd, now, { roundingMethod: "ceil" });
  }

  const limitSeconds = Math.max(
    ...CODE_LIMITS.map(({ maxCodeCount, windowSeconds }) =>
      getRemainingSeconds(previousCodes[maxCodeCount - 1], windowSeconds),
    ),
  );
  if (limitSeconds > 0) throw createRateLimitError(limitSeconds);

  const lastCode = previousCodes.find((code) => code.purpose === purpose);
  const retryAfterSeconds = getRemainingSeconds(lastCode, RESEND_DELAY_SECONDS);
  // After a code was used, the next request is a new sign-in and not a resend.
  if (retryAfterSeconds > 0 && !lastCode?.consumedAt) {
    const message = `A code was just sent. Request another in ${retryAfterSeconds} s.`;
    throw new ApiError(429, "code_already_sent", message, { params: { retryAfterSeconds } });
  }
}

/**
 * Inserts the code as already expired and returns its id. Until it is sent, it counts towards the
 * limits of concurrent requests but can neither be guessed nor cancel the previous code.
 */
function reserveCode(
  { database, clock, config }: ServerDependencies,
  request: CodeRequest,
  code: string,
): Promise<string> {
  return runTransaction(database, async (transaction) => {
    // An address may have no row to lock yet.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${request.email}))`);
    const now = clock.getCurrentTime();
    const previousCodes = await transaction
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, request.email))
      .orderBy(desc(signInCodes.createdAt), desc(signInCodes.consumedAt));
    assertCodeAllowed(previousCodes, request.purpose, now);

    const codeHash = hashCode(config.authCodeSecret, { ...request, code });
    const rows = await transaction
      .insert(signInCodes)
      .values({ ...request, codeHash, createdAt: now, expiresAt: new Date(0) })
      .returning({ id: signInCodes.id });
    return getOnlyRow(rows).id;
  });
}

/** Emails a new code, which replaces the previous one. It never reads whether an account exists. */
export async function sendCode(
  dependencies: ServerDependencies,
  request: CodeRequest,
): Promise<void> {
  const { database, mailer, clock, logger } = dependencies;
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, "0");
  const codeId = await reserveCode(dependencies, request, code);
  try {
    const content = getCodeEmailContent(request.purpose, request.locale, code);
    await mailer.sendMail(buildEmail(request, content));
  } catch (error) {
    logger.error({ error }, "Sending a code failed");
    await database.delete(signInCodes).where(eq(signInCodes.id, codeId));
    throw new ApiError(503, "code_not_sent", "The email could not be sent. Try again.");
  }
  await database
    .update(signInCodes)
    .set({ expiresAt: addMinutes(clock.getCurrentTime(), CODE_LIFETIME_MINUTES) })
    .where(eq(signInCodes.id, codeId));
}

/**
 * Uses up the address's newest code for `purpose`, or throws a 422. One UPDATE counts the attempt
 * and consumes the code, so concurrent requests cannot exceed either limit.
 */
export async function consumeCode(
  { database, clock, config }: ServerDependencies,
  emailCode: EmailCode,
): Promise<CodeRow> {
  const { id, email, purpose, codeHash, attemptCount, consumedAt, expiresAt } = signInCodes;
  const now = clock.getCurrentTime();
  const submittedHash = hashCode(config.authCodeSecret, emailCode);
  const newestCode = database
    .select({ id })
    .from(signInCodes)
    .where(and(eq(email, emailCode.email), eq(purpose, emailCode.purpose), gt(expiresAt, now)))
    .orderBy(desc(expiresAt), desc(consumedAt))
    .limit(1);
  const [row] = await database
    .update(signInCodes)
    .set({
      attemptCount: sql`${attemptCount} + 1`,
      consumedAt: sql`case when ${codeHash} = ${submittedHash} then ${now}::timestamptz end`,
    })
    .where(and(inArray(id, newestCode), isNull(consumedAt), lt(attemptCount, MAX_ATTEMPT_COUNT)))
    .returning();

  if (!row) {
    throw new ApiError(422, "code_expired", "This code no longer works. Request a new one.");
  }
  if (row.consumedAt === null) {
    const params = { remainingAttemptCount: MAX_ATTEMPT_COUNT - row.attemptCount };
    throw new ApiError(422, "code_incorrect", "The code is incorrect.", { params });
  }
  return row;
}
