import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Selectable } from "@/components/ui/Selectable";
import { Row } from "@/components/ui/Stack";
import { RATINGS } from "@/domain/rating";
import { SIZE, SPACING } from "@/theme/metrics";

interface RatingInputProps {
  /** Names what is rated, for screen readers. */
  label: string;
  rating: number;
  starSize: number;
  onSelect: (rating: number) => void;
}

export function RatingInput({ label, rating, starSize, onSelect }: RatingInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label}>
      {RATINGS.map((starRating) => (
        <Selectable
          key={starRating}
          role="radio"
          label={t("review.starCount", { count: starRating })}
          isSelected={starRating === rating}
          onPress={() => onSelect(starRating)}
          style={styles.star}
        >
          {starRating <= rating ? (
            <Icon name="star" size={starSize} color="star" />
          ) : (
            <Icon name="star-outline" size={starSize} color="secondaryText" />
          )}
        </Selectable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
  },
});
