import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/i18n/formatters";

interface RatingLabelProps {
  ratingAvg: number;
  ratingCount: number;
  /** Writes the count out as "36 verified reviews". */
  isDetailed?: boolean;
}

/** A star, the mean and the count, or "New" when nobody has rated yet. */
export function RatingLabel({ ratingAvg, ratingCount, isDetailed }: RatingLabelProps): ReactNode {
  const { t } = useTranslation();
  if (ratingCount === 0) {
    return (
      <Row gap="xs">
        <Icon name="sparkles" size={15} color="accent" />
        <Text weight="semibold" color="accent">
          {t("gym.unrated")}
        </Text>
      </Row>
    );
  }
  const rating = ratingAvg.toFixed(1);
  const countText = t("gym.reviews.verifiedCount", { count: ratingCount });
  return (
    <Row
      accessible
      role="img"
      aria-label={`${t("gym.ratingLabel", { rating })}, ${countText}`}
      gap="xs"
      wrap={isDetailed}
    >
      <Icon name="star" size={16} color="star" />
      <Text weight="bold">{rating}</Text>
      <Text variant={isDetailed ? "body" : "caption"} color="secondaryText">
        {isDetailed ? `· ${countText}` : `(${formatNumber(ratingCount)})`}
      </Text>
    </Row>
  );
}
