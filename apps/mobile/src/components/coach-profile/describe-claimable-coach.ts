import type { TFunction } from "i18next";
import type { ClaimableCoach } from "@/types/api.generated";

/** What a merge would move: "3 classes · 2 ratings". */
export function describeClaimableCoach(t: TFunction, coach: ClaimableCoach): string {
  const classes = t("coachProfile.classCount", { count: coach.classCount });
  if (coach.ratingCount === 0) return classes;
  return `${classes} · ${t("coachProfile.ratingCount", { count: coach.ratingCount })}`;
}
