import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReviewMenu } from "@/components/moderation/ReviewMenu";
import { ReviewCard } from "@/components/review/ReviewCard";
import type { CoachReview } from "@/types/api.generated";

export function CoachReviewCard({ review }: { review: CoachReview }): ReactNode {
  const { t } = useTranslation();
  return (
    <ReviewCard
      review={review}
      subtitle={review.gym.name}
      replyTitle={t("coach.reply")}
      menu={<ReviewMenu review={review} />}
    />
  );
}
