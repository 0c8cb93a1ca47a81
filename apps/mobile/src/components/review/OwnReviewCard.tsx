import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GymThumbnail } from "@/components/gym/GymThumbnail";
import { Stars } from "@/components/rating/Stars";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { QuoteBlock } from "@/components/ui/QuoteBlock";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/i18n/use-formatters";
import type { OwnCoachRating, OwnReview } from "@/types/api.generated";
import { OwnReviewActions } from "./OwnReviewActions";

export function OwnReviewCard({ review }: { review: OwnReview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDetails, formatMonth } = useFormatters();
  const { gym } = review;
  const gymName = gym?.name ?? t("review.mine.unlistedGym");

  const header = (
    <Row gap="md">
      {gym ? (
        <GymThumbnail photo={gym.photo} sport={gym.sports[0]} size={44} />
      ) : (
        <IconTile icon="eye-off-outline" tone="neutral" />
      )}
      <Column fill>
        <Text weight="semibold" numberOfLines={2}>
          {gymName}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatDetails([
            formatMonth(review.visitMonth),
            review.isEdited && t("gym.reviews.edited"),
          ])}
        </Text>
      </Column>
      {gym && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Row>
  );

  return (
    <Card>
      {gym ? (
        <ScalePressable onPress={() => navigation.navigate("GymDetail", { gymId: gym.id })}>
          {header}
        </ScalePressable>
      ) : (
        header
      )}
      <Column gap="sm">
        <Stars rating={review.rating} />
        <Text align="script">{review.text}</Text>
      </Column>
      {review.reply !== null && (
        <QuoteBlock title={t("gym.reviews.ownerReply")} text={review.reply} />
      )}
      {review.coachRatings.map((coachRating) => (
        <CoachRatingSummary key={coachRating.coach.id} {...coachRating} />
      ))}
      <Divider />
      <OwnReviewActions review={review} gymName={gymName} />
    </Card>
  );
}

function CoachRatingSummary({ coach, rating, reply }: OwnCoachRating): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Icon name="person-circle-outline" size={18} color="secondaryText" />
        <Column fill>
          <Text variant="caption" weight="medium" color="secondaryText" numberOfLines={1}>
            {coach.name}
          </Text>
        </Column>
        <Stars rating={rating} size={13} />
      </Row>
      {reply !== null && (
        <QuoteBlock title={t("review.mine.coachReply", { name: coach.name })} text={reply} />
      )}
    </Column>
  );
}
