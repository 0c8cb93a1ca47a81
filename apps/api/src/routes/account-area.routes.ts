import type { App } from "../lib/app-types.js";

/** Sign-in, the account, saved gyms, moderation and the legal pages. */
export function registerAccountAreaRoutes(_app: App): void {}
