import type { App } from "../lib/app-types.js";
import { registerCoachManagementRoutes } from "./coach-area.routes.js";
import { registerGymPhotoRoutes } from "./gym-photo.routes.js";
import { registerListingRoutes } from "./listing.routes.js";
import { registerPhotoRoutes } from "./photo.routes.js";
import { registerTimetableRoutes } from "./timetable-area.routes.js";

/** What owners and coaches edit: gyms, photos, timetables and coach profiles. */
export function registerListingAreaRoutes(app: App): void {
  registerListingRoutes(app);
  registerGymPhotoRoutes(app);
  registerPhotoRoutes(app);
  registerTimetableRoutes(app);
  registerCoachManagementRoutes(app);
}
