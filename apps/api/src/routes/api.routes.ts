import type { App } from "../lib/app-types.js";
import { registerAccountAreaRoutes } from "./account-area.routes.js";
import { registerDirectoryAreaRoutes } from "./directory-area.routes.js";
import { registerHealthRoutes } from "./health.routes.js";
import { registerListingAreaRoutes } from "./listing-area.routes.js";
import { registerPageRoutes } from "./page.routes.js";
import { registerReviewAreaRoutes } from "./review-area.routes.js";

export function buildOpenApiDocument(app: App): object {
  return app.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Gawla API", version: "1.0.0" },
  });
}

export function registerApiRoutes(app: App): void {
  app.openAPIRegistry.registerComponent("securitySchemes", "bearerAuth", {
    type: "http",
    scheme: "bearer",
  });
  registerHealthRoutes(app);
  registerDirectoryAreaRoutes(app);
  registerAccountAreaRoutes(app);
  registerListingAreaRoutes(app);
  registerReviewAreaRoutes(app);
  registerPageRoutes(app);

  // `app.doc31` would rebuild the document, and block the event loop, on every request.
  let document: object | undefined;
  app.get("/openapi.json", (context) => {
    document ??= buildOpenApiDocument(app);
    return context.json(document);
  });
}
