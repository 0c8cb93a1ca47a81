import type { App } from "../lib/app-types.js";

/** Visits, reviews, replies, statistics and the share page. */
export function registerReviewAreaRoutes(_app: App): void {}
