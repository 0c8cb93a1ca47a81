import { createMiddleware } from "hono/factory";
import { ApiError } from "../lib/api-error.js";
import { AUTHENTICATED, type AuthenticatedEnv, requireUser } from "./authentication.js";

const requireModerator = createMiddleware<AuthenticatedEnv>((context, next) =>
  requireUser(context, async () => {
    if (context.var.user.role !== "moderator") {
      throw new ApiError(403, "forbidden", "Only a moderator can do this.");
    }
    await next();
  }),
);

/** Like `AUTHENTICATED`, and answers 403 to an account without the moderator role. */
export const MODERATOR_ONLY = { ...AUTHENTICATED, middleware: requireModerator };
