import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useGymReviews } from "@/hooks/gym/use-gyms";
import { flattenPages } from "@/lib/paging";
import type { Gym } from "@/types/api.generated";
import { GymReviewCard } from "./GymReviewCard";
import { GymReviewSummary } from "./GymReviewSummary";

const VISIBLE_REVIEW_COUNT = 3;

export function GymReviewSection({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("gym.reviews.title")}>
      <GymReviewSummary gym={gym} />
      {gym.ratingCount > 0 && <NewestReviews gymId={gym.id} />}
    </Section>
  );
}

function NewestReviews({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewsQuery = useGymReviews(gymId);
  const reviews = flattenPages(reviewsQuery.data);
  return (
    <QueryView query={reviewsQuery} skeleton={<RowsSkeleton rowCount={2} hasParagraph />}>
      {() => (
        <>
          {reviews.slice(0, VISIBLE_REVIEW_COUNT).map((review) => (
            <GymReviewCard key={review.id} review={review} />
          ))}
          {reviews.length > VISIBLE_REVIEW_COUNT && (
            <Button
              variant="secondary"
              size="medium"
              label={t("gym.reviews.showAll")}
              onPress={() => navigation.navigate("GymReviews", { gymId })}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
