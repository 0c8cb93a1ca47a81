import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CoachContactFooter } from "@/components/coach/CoachContactFooter";
import { CoachOverview, CoachOverviewSkeleton } from "@/components/coach/CoachOverview";
import { CoachReviewCard } from "@/components/coach/CoachReviewCard";
import { CoachMenu } from "@/components/moderation/CoachMenu";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useCoach, useCoachReviews } from "@/hooks/coach/use-coaches";
import { isNotFoundError } from "@/lib/api-error";
import type { ScreenProps } from "@/navigation/routes";
import type { CoachReview } from "@/types/api.generated";

export function CoachDetailScreen({ route }: ScreenProps<"CoachDetail">): ReactNode {
  const { t } = useTranslation();
  const coachQuery = useCoach(route.params.coachId);
  const reviewsQuery = useCoachReviews(route.params.coachId);
  const coach = isNotFoundError(coachQuery.error) ? undefined : coachQuery.data;

  if (!coach) {
    return (
      <Screen>
        <ScreenHeader title={t("coach.title")} />
        <ScrollContent>
          <QueryView query={coachQuery} skeleton={<CoachOverviewSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t("coach.title")}>
        <CoachMenu coach={coach} />
      </ScreenHeader>
      <PagedList
        query={reviewsQuery}
        renderItem={renderReview}
        header={<CoachOverview coach={coach} />}
        skeleton={<RowsSkeleton rowCount={2} hasParagraph />}
        emptyState={
          <ListRow
            leading={<IconTile icon="star-outline" />}
            title={t("gym.reviews.emptyTitle")}
            subtitle={t("coach.noReviewsMessage")}
          />
        }
        onRefresh={() => {
          void reviewsQuery.refetch();
          return coachQuery.refetch();
        }}
      />
      <CoachContactFooter coach={coach} />
    </Screen>
  );
}

function renderReview({ item }: { item: CoachReview }): ReactElement {
  return <CoachReviewCard review={item} />;
}
