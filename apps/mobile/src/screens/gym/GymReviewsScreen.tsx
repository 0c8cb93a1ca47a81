import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GymReviewCard } from "@/components/gym/GymReviewCard";
import { GymReviewSummary } from "@/components/gym/GymReviewSummary";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useGym, useGymReviews } from "@/hooks/gym/use-gyms";
import type { ScreenProps } from "@/navigation/routes";
import { SPACING } from "@/theme/metrics";
import type { Review } from "@/types/api.generated";

export function GymReviewsScreen({ route }: ScreenProps<"GymReviews">): ReactNode {
  const { t } = useTranslation();
  const gym = useGym(route.params.gymId).data;
  const reviewsQuery = useGymReviews(route.params.gymId);
  return (
    <Screen>
      <ScreenHeader title={t("gym.reviews.title")} subtitle={gym?.name} />
      <PagedList
        query={reviewsQuery}
        renderItem={renderReview}
        header={<View style={styles.summary}>{gym && <GymReviewSummary gym={gym} />}</View>}
        skeleton={<RowsSkeleton hasParagraph />}
        emptyState={null}
      />
    </Screen>
  );
}

function renderReview({ item }: { item: Review }): ReactElement {
  return <GymReviewCard review={item} />;
}

const styles = StyleSheet.create({ summary: { paddingBottom: SPACING.md } });
