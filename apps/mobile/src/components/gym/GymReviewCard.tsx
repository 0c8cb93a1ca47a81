import type { ReactNode } from "react";
import { ReviewMenu } from "@/components/moderation/ReviewMenu";
import { ReviewCard } from "@/components/review/ReviewCard";
import type { Review } from "@/types/api.generated";

export function GymReviewCard({ review }: { review: Review }): ReactNode {
  return <ReviewCard review={review} menu={<ReviewMenu review={review} />} />;
}
