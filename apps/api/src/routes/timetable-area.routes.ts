import type { App } from "../lib/app-types.js";
import { registerClassSessionEditingRoutes } from "./class-session-editing.routes.js";
import { registerClosureRoutes } from "./closure.routes.js";
import { registerRamadanTimetableRoutes } from "./ramadan-timetable.routes.js";
import { registerTimetableConfirmationRoutes } from "./timetable-confirmation.routes.js";

/** How an owner edits a timetable: classes, the Ramadan timetable and closures. */
export function registerTimetableRoutes(app: App): void {
  registerTimetableConfirmationRoutes(app);
  registerClassSessionEditingRoutes(app);
  registerRamadanTimetableRoutes(app);
  registerClosureRoutes(app);
}
