import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { RATINGS } from "@/domain/rating";
import type { Gym } from "@/types/api.generated";
import { Stars } from "./Stars";

const RATINGS_HIGHEST_FIRST = [...RATINGS].reverse();

/** The mean beside one bar for each rating. The gym must have a review. */
export function RatingDistribution({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xl">
      <Column align="center">
        <Text variant="display">{gym.ratingAvg.toFixed(1)}</Text>
        <Stars rating={gym.ratingAvg} />
        <Text variant="caption" color="secondaryText">
          {t("gym.reviews.count", { count: gym.ratingCount })}
        </Text>
      </Column>
      <Column fill>
        {RATINGS_HIGHEST_FIRST.map((rating) => {
          const count = gym.ratingDistribution[rating - 1] ?? 0;
          const reviews = t("gym.reviews.count", { count });
          const label = t("gym.reviews.distributionLabel", { rating, reviews });
          return (
            <Row key={rating} accessible role="img" aria-label={label} gap="sm">
              <Text variant="caption" color="secondaryText" align="center" style={styles.rating}>
                {rating}
              </Text>
              <Column fill>
                <ProgressBar fraction={count / gym.ratingCount} color="star" />
              </Column>
            </Row>
          );
        })}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ rating: { minWidth: 12 } });
