import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormFooter } from "@/components/ui/FormFooter";
import { FormTextField } from "@/components/ui/FormTextField";
import { ScrollContent } from "@/components/ui/ScrollContent";
import {
  createReviewSchema,
  omitUnlistedCoaches,
  REVIEW_TEXT_LENGTH,
  type ReviewValues,
} from "@/domain/forms/review-form";
import type { ReviewDraft } from "@/hooks/review/use-review-draft";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";
import type { CoachSummary } from "@/types/api.generated";
import { CoachRatingsField } from "./CoachRatingsField";
import { GymRatingField } from "./GymRatingField";

interface ReviewFormProps {
  gymName: string;
  coaches: CoachSummary[];
  initialValues: ReviewValues;
  /** Receives every change. Leaving asks no question while it has saved them. */
  draft?: ReviewDraft;
  /** Shown above the fields. */
  notice?: ReactNode;
  submitLabel: string;
  onSave: (values: ReviewValues) => Promise<unknown>;
  onSaved: () => void;
}

export function ReviewForm({
  gymName,
  coaches,
  initialValues,
  draft,
  notice,
  submitLabel,
  onSave,
  onSaved,
}: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createReviewSchema(t)),
    defaultValues: initialValues,
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty && !draft?.isSaved);
  const submission = useFormSubmission(form, async (values) => {
    await onSave(omitUnlistedCoaches(values, coaches));
    allowLeaving();
    onSaved();
  });

  const saveDraft = draft?.saveDraft;
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft?.(values),
      }),
    [form, saveDraft],
  );

  return (
    <>
      <ScrollContent>
        {notice}
        <GymRatingField control={form.control} gymName={gymName} />
        <FormTextField
          control={form.control}
          name="text"
          multiline
          isLabelHidden
          label={t("review.textLabel")}
          placeholder={t("review.textPlaceholder")}
          hint={t("review.textHint", { min: REVIEW_TEXT_LENGTH.min })}
          characterLimit={REVIEW_TEXT_LENGTH.max}
        />
        <CoachRatingsField control={form.control} coaches={coaches} />
      </ScrollContent>
      <FormFooter
        submission={submission}
        submitLabel={submitLabel}
        fieldErrors={form.formState.errors}
      />
    </>
  );
}
