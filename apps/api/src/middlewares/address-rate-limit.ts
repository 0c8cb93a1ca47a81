import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context, MiddlewareHandler } from "hono";
import type { AppEnv } from "../lib/app-types.js";
import { consumeRateLimit, type RateLimitPolicy } from "../services/rate-limit.service.js";

/** Each trusted proxy appends its peer to X-Forwarded-For; a client can forge anything before. */
function getClientAddress(context: Context<AppEnv>): string {
  const { trustedProxyCount } = context.var.dependencies.config;
  const peerAddress = getConnInfo(context).remote.address ?? "";
  const forwardedAddresses = context.req.header("X-Forwarded-For")?.split(",") ?? [];
  const nearestFirst = [peerAddress, ...forwardedAddresses.reverse()];
  return nearestFirst[trustedProxyCount]?.trim() ?? peerAddress;
}

export function consumeAddressRateLimit(
  context: Context<AppEnv>,
  policy: RateLimitPolicy,
): Promise<void> {
  return consumeRateLimit(context.var.dependencies, policy, getClientAddress(context));
}

/** For routes without an account. Keep `policy` generous: carriers put many users on one address. */
export function limitByAddress(policy: RateLimitPolicy): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    await consumeAddressRateLimit(context, policy);
    await next();
  };
}
