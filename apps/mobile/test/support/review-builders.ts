import { randomUUID } from "node:crypto";
import type { Gym, GymSummary, OwnReview, Visit } from "@/types/api.generated";

export function summarizeGym({
  id,
  name,
  sports,
  governorate,
  district,
  ratingAvg,
  ratingCount,
}: Gym): GymSummary {
  return { id, name, sports, governorate, district, ratingAvg, ratingCount, photo: null };
}

/** An unused visit, verified at the fake clock's default time. */
export function buildVisit(gym: Gym, overrides: Partial<Visit> = {}): Visit {
  return {
    id: randomUUID(),
    gym: summarizeGym(gym),
    verifiedAt: "2027-01-11T16:45:00.000Z",
    usedForReview: false,
    reviewDeadline: "2027-01-13T16:45:00.000Z",
    nextReviewAt: null,
    isCoachAtGym: false,
    ...overrides,
  };
}

/** A 4-star review from 6 January, which is editable at the fake clock's default time. */
export function buildOwnReview(gym: Gym, overrides: Partial<OwnReview> = {}): OwnReview {
  return {
    id: randomUUID(),
    gym: summarizeGym(gym),
    rating: 4,
    text: "Good pad work and a clean mat.",
    coachRatings: [],
    visitMonth: "2027-01",
    isEdited: false,
    reply: null,
    createdAt: "2027-01-06T16:00:00.000Z",
    editDeadline: "2027-02-05T16:00:00.000Z",
    ...overrides,
  };
}
