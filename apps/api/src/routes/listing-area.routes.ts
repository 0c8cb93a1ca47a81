import type { App } from "../lib/app-types.js";

/** What owners and coaches edit: gyms, photos, timetables and coach profiles. */
export function registerListingAreaRoutes(_app: App): void {}
