import type { App } from "../lib/app-types.js";
import { registerReplyRoutes } from "./reply.routes.js";
import { registerReviewRoutes } from "./review.routes.js";
import { registerStatisticsRoutes } from "./statistics.routes.js";
import { registerVisitRoutes } from "./visit.routes.js";

export function registerReviewAreaRoutes(app: App): void {
  registerVisitRoutes(app);
  registerReviewRoutes(app);
  registerReplyRoutes(app);
  registerStatisticsRoutes(app);
}
