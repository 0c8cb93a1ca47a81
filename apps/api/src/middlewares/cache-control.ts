import type { MiddlewareHandler } from "hono";

/** A controller can replace the header, as the one for immutable photos does. */
export const setCacheControl: MiddlewareHandler = (context, next) => {
  const isPublicRead = context.req.method === "GET" && !context.req.header("Authorization");
  context.header("Cache-Control", isPublicRead ? "no-cache" : "no-store");
  return next();
};
