import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AccountPagedList } from "@/components/auth/AccountPagedList";
import { OwnReviewCard } from "@/components/review/OwnReviewCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";
import { UnusedVisitRow } from "@/components/visit/UnusedVisitRow";
import { useOwnReviews } from "@/hooks/review/use-own-reviews";
import { useUnusedVisits } from "@/hooks/visit/use-visits";
import { flattenPages } from "@/lib/paging";
import type { ScreenProps } from "@/navigation/routes";
import { SPACING } from "@/theme/metrics";
import type { OwnReview } from "@/types/api.generated";

export function MyReviewsScreen({ navigation }: ScreenProps<"MyReviews">): ReactNode {
  const { t } = useTranslation();
  const reviewsQuery = useOwnReviews();
  const visitsQuery = useUnusedVisits();
  const visits = visitsQuery.data ?? [];
  const hasVisits = visits.length > 0;
  const hasReviews = flattenPages(reviewsQuery.data).length > 0;

  const header = (
    <Column gap="xl" style={styles.header}>
      {visitsQuery.isLoadingError && reviewsQuery.data && (
        <Notice tone="warning" icon="alert-circle" title={t("review.mine.visitsFailed")}>
          <Button
            variant="outlined"
            size="small"
            label={t("common.retry")}
            onPress={() => void visitsQuery.refetch()}
          />
        </Notice>
      )}
      {hasVisits && (
        <Section variant="quiet" title={t("review.mine.waitingTitle")}>
          {visits.map((visit) => (
            <UnusedVisitRow
              key={visit.id}
              visit={visit}
              title={visit.gym.name}
              onPress={() =>
                navigation.navigate("WriteReview", { gymId: visit.gym.id, visitId: visit.id })
              }
            />
          ))}
        </Section>
      )}
      {hasVisits && hasReviews && (
        <Section variant="quiet" title={t("review.mine.publishedTitle")} />
      )}
    </Column>
  );

  const emptyState = (
    <EmptyState
      icon="star-outline"
      title={t("review.mine.emptyTitle")}
      message={t("review.mine.emptyMessage")}
      action={{
        label: t("gym.exploreGyms"),
        onPress: () => navigation.popTo("Tabs", { screen: "Explore" }),
      }}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t("review.mine.title")} />
      <AccountPagedList
        query={reviewsQuery}
        renderItem={renderReview}
        header={header}
        skeleton={<RowsSkeleton rowCount={3} hasParagraph />}
        emptyState={hasVisits ? null : emptyState}
        onRefresh={() => {
          void visitsQuery.refetch();
          return reviewsQuery.refetch();
        }}
      />
    </Screen>
  );
}

function renderReview({ item }: { item: OwnReview }): ReactElement {
  return <OwnReviewCard review={item} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
