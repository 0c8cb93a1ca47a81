import type { ReactNode } from "react";
import { ReviewCard } from "@/components/review/ReviewCard";
import type { Review } from "@/types/api.generated";

export function GymReviewCard({ review }: { review: Review }): ReactNode {
  return <ReviewCard review={review} />;
}
