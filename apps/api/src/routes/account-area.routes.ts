import type { App } from "../lib/app-types.js";
import { registerAccountRoutes } from "./account.routes.js";
import { registerAuthRoutes } from "./auth.routes.js";
import { registerBlockRoutes } from "./block.routes.js";
import { registerModerationRoutes } from "./moderation.routes.js";
import { registerReportRoutes } from "./report.routes.js";
import { registerSavedGymRoutes } from "./saved-gym.routes.js";

/** Sign-in, the account, saved gyms, moderation and the legal pages. */
export function registerAccountAreaRoutes(app: App): void {
  registerAuthRoutes(app);
  registerAccountRoutes(app);
  registerSavedGymRoutes(app);
  registerReportRoutes(app);
  registerBlockRoutes(app);
  registerModerationRoutes(app);
}
