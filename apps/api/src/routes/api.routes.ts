import type { App } from "../lib/app-types.js";
import { registerAccountRoutes } from "./account.routes.js";
import { registerAuthRoutes } from "./auth.routes.js";
import { registerBlockRoutes } from "./block.routes.js";
import { registerClassSessionEditingRoutes } from "./class-session-editing.routes.js";
import { registerClosureRoutes } from "./closure.routes.js";
import { registerCoachInvitationRoutes } from "./coach-invitation.routes.js";
import { registerCoachProfileRoutes } from "./coach-profile.routes.js";
import { registerEventRoutes } from "./event.routes.js";
import { registerGymRoutes } from "./gym.routes.js";
import { registerGymCoachRoutes } from "./gym-coach.routes.js";
import { registerGymPhotoRoutes } from "./gym-photo.routes.js";
import { registerHealthRoutes } from "./health.routes.js";
import { registerListingRoutes } from "./listing.routes.js";
import { registerModerationRoutes } from "./moderation.routes.js";
import { registerPageRoutes } from "./page.routes.js";
import { registerPhotoRoutes } from "./photo.routes.js";
import { registerPublicCoachRoutes } from "./public-coach.routes.js";
import { registerPublicReviewRoutes } from "./public-review.routes.js";
import { registerRamadanTimetableRoutes } from "./ramadan-timetable.routes.js";
import { registerReferenceDataRoutes } from "./reference-data.routes.js";
import { registerReplyRoutes } from "./reply.routes.js";
import { registerReportRoutes } from "./report.routes.js";
import { registerReviewRoutes } from "./review.routes.js";
import { registerSavedGymRoutes } from "./saved-gym.routes.js";
import { registerScheduledClassRoutes } from "./scheduled-class.routes.js";
import { registerStatisticsRoutes } from "./statistics.routes.js";
import { registerTimetableConfirmationRoutes } from "./timetable-confirmation.routes.js";
import { registerVisitRoutes } from "./visit.routes.js";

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
  registerReferenceDataRoutes(app);
  registerGymRoutes(app);
  registerScheduledClassRoutes(app);
  registerPublicCoachRoutes(app);
  registerPublicReviewRoutes(app);
  registerEventRoutes(app);
  registerAuthRoutes(app);
  registerAccountRoutes(app);
  registerSavedGymRoutes(app);
  registerReportRoutes(app);
  registerBlockRoutes(app);
  registerModerationRoutes(app);
  registerListingRoutes(app);
  registerGymPhotoRoutes(app);
  registerPhotoRoutes(app);
  registerTimetableConfirmationRoutes(app);
  registerClassSessionEditingRoutes(app);
  registerRamadanTimetableRoutes(app);
  registerClosureRoutes(app);
  registerCoachProfileRoutes(app);
  registerCoachInvitationRoutes(app);
  registerGymCoachRoutes(app);
  registerVisitRoutes(app);
  registerReviewRoutes(app);
  registerReplyRoutes(app);
  registerStatisticsRoutes(app);
  registerPageRoutes(app);

  // `app.doc31` would rebuild the document, and block the event loop, on every request.
  let document: object | undefined;
  app.get("/openapi.json", (context) => {
    document ??= buildOpenApiDocument(app);
    return context.json(document);
  });
}
