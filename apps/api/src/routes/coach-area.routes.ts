import type { App } from "../lib/app-types.js";
import { registerCoachInvitationRoutes } from "./coach-invitation.routes.js";
import { registerCoachProfileRoutes } from "./coach-profile.routes.js";
import { registerGymCoachRoutes } from "./gym-coach.routes.js";

/** Coach profiles and their links to gyms. */
export function registerCoachManagementRoutes(app: App): void {
  registerCoachProfileRoutes(app);
  registerCoachInvitationRoutes(app);
  registerGymCoachRoutes(app);
}
