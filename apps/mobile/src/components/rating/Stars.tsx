import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Stack";
import { RATINGS } from "@/domain/rating";

export function Stars({ rating, size = 15 }: { rating: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t("gym.ratingLabel", { rating })}>
      {RATINGS.map((starRating) => (
        <Icon key={starRating} name={getStarIcon(starRating, rating)} size={size} color="star" />
      ))}
    </Row>
  );
}

function getStarIcon(starRating: number, rating: number): IconName {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= starRating) return "star";
  return nearestHalf === starRating - 0.5 ? "star-half" : "star-outline";
}
