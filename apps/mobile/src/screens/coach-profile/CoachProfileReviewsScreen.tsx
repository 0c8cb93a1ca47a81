import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReplyableReviewList } from "@/components/reply/ReplyableReviewList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useCoachProfile } from "@/hooks/coach-profile/use-coach-profile";
import { useCoachReviews } from "@/hooks/coach/use-coaches";

export function CoachProfileReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  // This screen opens from the profile, so the profile is cached.
  const coachId = useCoachProfile().data?.id;
  return (
    <Screen>
      <ScreenHeader title={t("coachProfile.reviews")} />
      {coachId !== undefined && <CoachReviewList coachId={coachId} />}
    </Screen>
  );
}

function CoachReviewList({ coachId }: { coachId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ReplyableReviewList
      query={useCoachReviews(coachId)}
      author="coach"
      emptyState={
        <EmptyState
          icon="star-outline"
          title={t("gym.reviews.emptyTitle")}
          message={t("coach.noReviewsMessage")}
        />
      }
    />
  );
}
