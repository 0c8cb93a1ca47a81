import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ReviewForm } from "@/components/review/ReviewForm";
import { ReviewFormFallback } from "@/components/review/ReviewFormFallback";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useToasts } from "@/context/toast-context";
import { getEditableCoaches, getReviewValues } from "@/domain/forms/review-form";
import { useGym } from "@/hooks/gym/use-gyms";
import { useOwnReviews, useUpdateReview } from "@/hooks/review/use-own-reviews";
import { flattenPages } from "@/lib/paging";
import type { ScreenProps } from "@/navigation/routes";
import type { OwnReview } from "@/types/api.generated";

export function EditReviewScreen({ route }: ScreenProps<"EditReview">): ReactNode {
  const { t } = useTranslation();
  const reviews = flattenPages(useOwnReviews().data);
  // My reviews has loaded the review. It is read once, so that no refetch can unmount the form.
  const [review] = useState(() => reviews.find(({ id }) => id === route.params.reviewId));

  return (
    <Screen>
      <ScreenHeader backKind="close" title={t("review.editTitle")} />
      {review?.gym ? (
        <ReviewEditor review={review} gymId={review.gym.id} />
      ) : (
        <EmptyState
          icon="star-outline"
          title={t("common.notFoundTitle")}
          message={t("common.notFoundMessage")}
        />
      )}
    </Screen>
  );
}

function ReviewEditor({ review, gymId }: { review: OwnReview; gymId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const gymQuery = useGym(gymId);
  const update = useUpdateReview(review.id);

  function handleSaved(): void {
    showSuccess(t("review.updated"));
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!gymQuery.data) return <ReviewFormFallback query={gymQuery} />;
  return (
    <ReviewForm
      gymName={gymQuery.data.name}
      coaches={getEditableCoaches(gymQuery.data, review)}
      initialValues={getReviewValues(review)}
      submitLabel={t("review.saveChanges")}
      onSave={update.mutateAsync}
      onSaved={handleSaved}
    />
  );
}
