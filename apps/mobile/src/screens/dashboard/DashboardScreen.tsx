import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { StatisticsPanel, StatisticsPanelSkeleton } from "@/components/dashboard/StatisticsPanel";
import { VisitCodeRow } from "@/components/dashboard/VisitCodeRow";
import { ShareGymButton } from "@/components/gym/ShareGymButton";
import { ListingStatusTag } from "@/components/listing/ListingStatusTag";
import { ReplyableReviewList } from "@/components/reply/ReplyableReviewList";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column } from "@/components/ui/Stack";
import { RegenerateCodeButton } from "@/components/visit-code/RegenerateCodeButton";
import { getListingState } from "@/domain/listing";
import { DAY_COUNTS } from "@/domain/statistics";
import { useStatistics } from "@/hooks/dashboard/use-statistics";
import { useGymReviews } from "@/hooks/gym/use-gyms";
import { useListing } from "@/hooks/listing/use-listings";
import type { ScreenProps } from "@/navigation/routes";
import { SPACING } from "@/theme/metrics";

export function DashboardScreen({ route }: ScreenProps<"Dashboard">): ReactNode {
  const { t } = useTranslation();
  const { gymId } = route.params;
  const [dayCount, setDayCount] = useState(30);
  const listing = useListing(gymId).data;
  const statisticsQuery = useStatistics(gymId, dayCount);
  const reviewsQuery = useGymReviews(gymId);
  const unansweredCount = statisticsQuery.data?.unansweredReviewCount;

  return (
    <Screen>
      <ScreenHeader title={t("dashboard.title")} subtitle={listing?.name}>
        {listing &&
          (getListingState(listing) === "published" ? (
            <ShareGymButton gym={listing} />
          ) : (
            <ListingStatusTag listing={listing} />
          ))}
      </ScreenHeader>
      <ReplyableReviewList
        query={reviewsQuery}
        author="owner"
        onRefresh={() => {
          void reviewsQuery.refetch();
          return statisticsQuery.refetch();
        }}
        emptyState={
          <ListRow
            leading={<IconTile icon="star-outline" />}
            title={t("gym.reviews.emptyTitle")}
            subtitle={t("dashboard.noReviewsMessage")}
          />
        }
        header={
          <Column gap="sm">
            <SegmentedControl
              label={t("dashboard.period")}
              options={DAY_COUNTS.map((count) => ({
                value: count,
                label: t("dashboard.dayCount", { count }),
              }))}
              value={dayCount}
              onChange={setDayCount}
            />
            <AccountQueryView query={statisticsQuery} skeleton={<StatisticsPanelSkeleton />}>
              {(statistics) => <StatisticsPanel statistics={statistics} />}
            </AccountQueryView>
            <VisitCodeRow gymId={gymId} />
            <RegenerateCodeButton gymId={gymId} />
            <View style={styles.reviewsHeading}>
              <Section
                title={t("gym.reviews.title")}
                detail={
                  unansweredCount
                    ? t("dashboard.unanswered", { reviewCount: unansweredCount })
                    : undefined
                }
              />
            </View>
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ reviewsHeading: { paddingVertical: SPACING.md } });
