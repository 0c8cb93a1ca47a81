import type { TFunction } from "i18next";
import type { ClaimableCoach, GymCoach } from "@/types/api.generated";

/** The owner has yet to answer: the coach is new, or is active and claims a coach added by name. */
export function hasOpenInvitation(link: Pick<GymCoach, "status" | "claimedCoach">): boolean {
  return link.status === "invited" || link.claimedCoach !== null;
}

/** What a merge would move: "3 classes · 2 ratings". */
export function describeClaimableCoach(t: TFunction, coach: ClaimableCoach): string {
  const classes = t("coachProfile.classCount", { count: coach.classCount });
  if (coach.ratingCount === 0) return classes;
  return `${classes} · ${t("coachProfile.ratingCount", { count: coach.ratingCount })}`;
}
