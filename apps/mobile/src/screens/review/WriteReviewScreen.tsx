import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReviewForm } from "@/components/review/ReviewForm";
import { ReviewFormFallback } from "@/components/review/ReviewFormFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { VisitConfirmedNotice } from "@/components/visit/VisitConfirmedNotice";
import { useToasts } from "@/context/toast-context";
import { useGym } from "@/hooks/gym/use-gyms";
import { useCreateReview } from "@/hooks/review/use-own-reviews";
import { useReviewDraft } from "@/hooks/review/use-review-draft";
import type { ScreenProps } from "@/navigation/routes";

export function WriteReviewScreen({ route, navigation }: ScreenProps<"WriteReview">): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const { gymId, visitId } = route.params;
  const gymQuery = useGym(gymId);
  const draft = useReviewDraft(visitId);
  const creation = useCreateReview(gymId);

  function handleSaved(): void {
    draft.deleteDraft();
    showSuccess(t("review.published"));
    if (navigation.isFocused()) navigation.popTo("GymDetail", { gymId });
  }

  return (
    <Screen>
      <ScreenHeader backKind="close" title={t("gym.reviews.write")}>
        {draft.isSaved && (
          <Text variant="label" color="secondaryText">
            {t("review.draftSaved")}
          </Text>
        )}
      </ScreenHeader>
      {gymQuery.data && draft.initialValues ? (
        <ReviewForm
          gymName={gymQuery.data.name}
          coaches={gymQuery.data.coaches}
          initialValues={draft.initialValues}
          draft={draft}
          notice={<VisitConfirmedNotice visitId={visitId} />}
          submitLabel={t("review.submit")}
          onSave={(values) => creation.mutateAsync({ ...values, visitId })}
          onSaved={handleSaved}
        />
      ) : (
        <ReviewFormFallback query={gymQuery} />
      )}
    </Screen>
  );
}
