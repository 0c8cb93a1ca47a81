import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { useDeleteReview } from "@/hooks/review/use-own-reviews";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import { useFormatters } from "@/i18n/use-formatters";
import type { OwnReview } from "@/types/api.generated";

interface OwnReviewActionsProps {
  review: OwnReview;
  gymName: string;
}

export function OwnReviewActions({ review, gymName }: OwnReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const { instant, toCairoTime } = useCurrentTime();
  const { formatDate } = useFormatters();
  const deletion = useDeleteReview();
  // The edit window and the limit of one review per gym both end 30 days after `createdAt`.
  const isWithin30Days = instant <= new Date(review.editDeadline);
  const date = formatDate(toCairoTime(review.editDeadline).date);
  const isEditable = isWithin30Days && review.gym !== null;

  function confirmDeletion(): Promise<void> {
    return runConfirmedAction({
      title: t("review.mine.deleteTitle"),
      message: isWithin30Days
        ? t("review.mine.deleteMessageWithLimit", { date })
        : t("review.mine.deleteMessage"),
      confirmLabel: t("common.delete"),
      successMessage: t("review.deleted"),
      action: () => deletion.mutateAsync(review.id),
    });
  }

  return (
    <Row gap="sm" justify="flex-end" wrap>
      <Column fill style={styles.status}>
        {review.gym && (
          <Text variant="caption" color="secondaryText">
            {isEditable ? t("review.mine.editableUntil", { date }) : t("review.mine.editClosed")}
          </Text>
        )}
      </Column>
      <Row gap="sm">
        {isEditable && (
          <Button
            variant="secondary"
            size="small"
            icon="pencil"
            label={t("common.edit")}
            accessibilityLabel={t("review.mine.editLabel", { name: gymName })}
            onPress={() => navigation.navigate("EditReview", { reviewId: review.id })}
          />
        )}
        <Button
          variant="destructiveText"
          size="small"
          label={t("common.delete")}
          accessibilityLabel={t("review.mine.deleteLabel", { name: gymName })}
          // The list recycles this component, so the pending deletion can be another review's.
          isLoading={deletion.isPending && deletion.variables === review.id}
          onPress={confirmDeletion}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { minWidth: 80 } });
