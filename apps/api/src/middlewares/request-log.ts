import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { AppEnv } from "../lib/app-types.js";

/** Logs the route pattern and not the URL, whose query holds coordinates and search text. */
export const logRequest: MiddlewareHandler<AppEnv> = async (context, next) => {
  const startMs = performance.now();
  await next();
  context.var.dependencies.logger.info(
    {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startMs),
    },
    "Request completed",
  );
};
