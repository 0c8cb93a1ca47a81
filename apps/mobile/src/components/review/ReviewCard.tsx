import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Stars } from "@/components/rating/Stars";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { QuoteBlock } from "@/components/ui/QuoteBlock";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/i18n/use-formatters";
import { SPACING } from "@/theme/metrics";
import type { Review } from "@/types/api.generated";

interface ReviewCardProps {
  review: Review;
  /** A line under the name, such as the gym of a coach's review. */
  subtitle?: string;
  /** Replaces "Reply from the owner". */
  replyTitle?: string;
  /** A `MenuButton` in the top corner. */
  menu?: ReactNode;
  /** Actions under the review. */
  children?: ReactNode;
}

export function ReviewCard({
  review,
  subtitle,
  replyTitle,
  menu,
  children,
}: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatMonth } = useFormatters();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={review.displayName} />
        <Column fill>
          <Text weight="semibold" numberOfLines={1}>
            {review.displayName}
          </Text>
          <Row gap="xs">
            <Icon name="shield-checkmark" size={14} color="accent" />
            <Text variant="caption" color="accent" style={styles.shrinkingText}>
              {t("gym.reviews.verifiedVisit", { month: formatMonth(review.visitMonth) })}
            </Text>
          </Row>
        </Column>
        {menu && <View style={styles.menu}>{menu}</View>}
      </Row>
      <Column gap="sm">
        <Row gap="sm">
          <Stars rating={review.rating} />
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            style={styles.shrinkingText}
          >
            {formatDetails([review.isEdited && t("gym.reviews.edited"), subtitle])}
          </Text>
        </Row>
        <Text align="script">{review.text}</Text>
      </Column>
      {review.reply !== null && (
        <QuoteBlock title={replyTitle ?? t("gym.reviews.ownerReply")} text={review.reply} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinkingText: { flexShrink: 1 },
  menu: { marginHorizontal: -SPACING.sm },
});
