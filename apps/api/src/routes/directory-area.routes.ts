import type { App } from "../lib/app-types.js";
import { registerEventRoutes } from "./event.routes.js";

/** What a visitor browses without an account. */
export function registerDirectoryAreaRoutes(app: App): void {
  registerEventRoutes(app);
}
