import type { App } from "../lib/app-types.js";
import { registerEventRoutes } from "./event.routes.js";
import { registerGymRoutes } from "./gym.routes.js";
import { registerPublicCoachRoutes } from "./public-coach.routes.js";
import { registerPublicReviewRoutes } from "./public-review.routes.js";
import { registerReferenceDataRoutes } from "./reference-data.routes.js";
import { registerScheduledClassRoutes } from "./scheduled-class.routes.js";

/** What a visitor browses without an account. */
export function registerDirectoryAreaRoutes(app: App): void {
  registerReferenceDataRoutes(app);
  registerGymRoutes(app);
  registerScheduledClassRoutes(app);
  registerPublicCoachRoutes(app);
  registerPublicReviewRoutes(app);
  registerEventRoutes(app);
}
