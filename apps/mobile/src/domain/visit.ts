import type { Visit } from "@/types/api.generated";

/** Whether a visit that the server has just returned leads to Write review. */
export function isVisitReviewable(visit: Visit): boolean {
  return !visit.usedForReview && !visit.isCoachAtGym && visit.nextReviewAt === null;
}
