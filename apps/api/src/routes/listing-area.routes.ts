import type { App } from "../lib/app-types.js";
import { registerCoachManagementRoutes } from "./coach-area.routes.js";
import { registerTimetableRoutes } from "./timetable-area.routes.js";

/** What owners and coaches edit: gyms, photos, timetables and coach profiles. */
export function registerListingAreaRoutes(app: App): void {
  registerTimetableRoutes(app);
  registerCoachManagementRoutes(app);
}
