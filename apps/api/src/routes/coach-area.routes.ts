import type { App } from "../lib/app-types.js";

export function registerCoachManagementRoutes(_app: App): void {}
