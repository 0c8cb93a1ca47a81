import { createHash, randomBytes } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, gt, isNull, sql } from "drizzle-orm";
import type { Queryable } from "../db/database.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { authSessions } from "../db/schema/auth.js";
import { type UserRow, users } from "../db/schema/users.js";
import type { ServerDependencies } from "../dependencies.js";

const TOKEN_BYTE_COUNT = 32;
const TOKEN_LIFETIME_MS = 90 * millisecondsInDay;

export interface AuthSession {
  id: string;
  user: UserRow;
}

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

/** Starts an auth session and returns its bearer token, of which only the hash is stored. */
export async function issueToken(database: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
  await database.insert(authSessions).values({
    userId,
    tokenHash: hashToken(token),
    createdAt: now,
    expiresAt: new Date(now.getTime() + TOKEN_LIFETIME_MS),
  });
  return token;
}

const getAuthSessionStatement = definePreparedStatement((database) =>
  database
    .select({ id: authSessions.id, user: users })
    .from(authSessions)
    .innerJoin(users, eq(users.id, authSessions.userId))
    .where(
      and(
        eq(authSessions.tokenHash, sql.placeholder("tokenHash")),
        gt(authSessions.expiresAt, sql.placeholder("now")),
        isNull(users.bannedAt),
      ),
    ),
);

/** Returns undefined when `token` is unknown or expired, or its user is banned. */
export async function findAuthSession(
  { database, clock }: ServerDependencies,
  token: string,
): Promise<AuthSession | undefined> {
  const [authSession] = await getAuthSessionStatement(database).execute({
    tokenHash: hashToken(token),
    now: clock.getCurrentTime(),
  });
  return authSession;
}

export async function endAuthSession(database: Queryable, authSessionId: string): Promise<void> {
  await database.delete(authSessions).where(eq(authSessions.id, authSessionId));
}
