import type { App } from "../lib/app-types.js";

export function registerTimetableRoutes(_app: App): void {}
