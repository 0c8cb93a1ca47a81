import type { GymCoach } from "@/types/api.generated";

/** The owner has yet to answer: the coach is new, or is active and claims a coach added by name. */
export function hasOpenInvitation(link: Pick<GymCoach, "status" | "claimedCoach">): boolean {
  return link.status === "invited" || link.claimedCoach !== null;
}
