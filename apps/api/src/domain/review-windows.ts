import { addHours } from "date-fns/addHours";

// The windows are elapsed time, so neither daylight saving nor the server's time zone moves them.
const REVIEW_WINDOW_HOURS = 48;
const EDIT_WINDOW_HOURS = 30 * 24;
const REVIEW_INTERVAL_HOURS = 30 * 24;

/** The last instant at which a visit can be reviewed. */
export function getReviewDeadline(verifiedAt: Date): Date {
  return addHours(verifiedAt, REVIEW_WINDOW_HOURS);
}

/** The `verifiedAt` of the oldest visit that can still be reviewed at `now`. */
export function getReviewWindowStart(now: Date): Date {
  return addHours(now, -REVIEW_WINDOW_HOURS);
}

/** The last instant at which a review can be edited. */
export function getEditDeadline(createdAt: Date): Date {
  return addHours(createdAt, EDIT_WINDOW_HOURS);
}

/** The first instant at which the user can review the gym again; null if that is not after `now`. */
export function getNextReviewTime(lastReviewedAt: Date | null, now: Date): Date | null {
  if (!lastReviewedAt) return null;
  const nextReviewAt = addHours(lastReviewedAt, REVIEW_INTERVAL_HOURS);
  return nextReviewAt > now ? nextReviewAt : null;
}
