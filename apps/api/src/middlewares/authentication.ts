import { createMiddleware } from "hono/factory";
import type { UserRow } from "../db/schema/users.js";
import type { ServerDependencies } from "../dependencies.js";
import { ApiError } from "../lib/api-error.js";
import type { AppEnv } from "../lib/app-types.js";
import { type AuthSession, findAuthSession } from "../services/auth-session.service.js";
import { consumeRateLimit, type RateLimitPolicy } from "../services/rate-limit.service.js";

export interface AuthenticatedEnv {
  Variables: AppEnv["Variables"] & { user: UserRow; authSessionId: string };
}

interface OptionallyAuthenticatedEnv {
  Variables: AppEnv["Variables"] & { user: UserRow | undefined };
}

const ACCOUNT_WRITE_LIMIT: RateLimitPolicy = {
  name: "account-write",
  maxRequestCount: 240,
  windowSeconds: 60,
};
const READ_METHODS = ["GET", "HEAD"];

async function authenticateHeader(
  dependencies: ServerDependencies,
  authorization: string | undefined,
): Promise<AuthSession> {
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const authSession = token && (await findAuthSession(dependencies, token));
  if (!authSession) throw new ApiError(401, "unauthorized", "Sign in to continue.");
  return authSession;
}

/** Sets `user` and `authSessionId` or answers 401, and limits the account's writes. */
export const requireUser = createMiddleware<AuthenticatedEnv>(async (context, next) => {
  const { dependencies } = context.var;
  const { id, user } = await authenticateHeader(dependencies, context.req.header("Authorization"));
  if (!READ_METHODS.includes(context.req.method)) {
    await consumeRateLimit(dependencies, ACCOUNT_WRITE_LIMIT, user.id);
  }
  context.set("user", user);
  context.set("authSessionId", id);
  await next();
});

/** A token that is sent must be valid, or an expired one would silently undo the user's blocks. */
const identifyUser = createMiddleware<OptionallyAuthenticatedEnv>(async (context, next) => {
  const authorization = context.req.header("Authorization");
  if (authorization !== undefined) {
    const { user } = await authenticateHeader(context.var.dependencies, authorization);
    context.set("user", user);
  }
  await next();
});

type SecurityRequirements = Record<string, string[]>[];
const BEARER_REQUIRED: SecurityRequirements = [{ bearerAuth: [] }];
const BEARER_OPTIONAL: SecurityRequirements = [{}, ...BEARER_REQUIRED];

/** Spread into `createRoute`, so that the OpenAPI document and the check cannot disagree. */
export const AUTHENTICATED = { security: BEARER_REQUIRED, middleware: requireUser };
export const OPTIONALLY_AUTHENTICATED = { security: BEARER_OPTIONAL, middleware: identifyUser };
