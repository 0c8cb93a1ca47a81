import { OpenAPIHono } from "@hono/zod-openapi";
import { etag } from "hono/etag";
import type { ServerDependencies } from "./dependencies.js";
import { createNotFoundError, createValidationError } from "./lib/api-error.js";
import type { App, AppEnv } from "./lib/app-types.js";
import { getFieldErrors } from "./lib/field-errors.js";
import { limitTextBody } from "./middlewares/body-limit.js";
import { setCacheControl } from "./middlewares/cache-control.js";
import { handleError } from "./middlewares/error-handler.js";
import { logRequest } from "./middlewares/request-log.js";
import { encodeTextResponse } from "./middlewares/text-response.js";
import { registerApiRoutes } from "./routes/api.routes.js";

export function createApp(dependencies: ServerDependencies): App {
  const app = new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (result.success) return;
      const input = "data" in result ? result.data : undefined;
      throw createValidationError(...getFieldErrors(result.error, input));
    },
  });

  app.use((context, next) => {
    context.set("dependencies", dependencies);
    context.header("X-Content-Type-Options", "nosniff");
    return next();
  });
  app.use(logRequest, setCacheControl, limitTextBody);
  app.get("*", etag(), encodeTextResponse);
  app.onError(handleError);
  app.notFound((context) => handleError(createNotFoundError("route"), context));

  registerApiRoutes(app);
  return app;
}
