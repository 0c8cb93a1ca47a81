import { useCallback, useEffect, useState } from "react";
import { useDependencies } from "@/context/dependencies-context";
import { EMPTY_REVIEW_VALUES, type ReviewValues } from "@/domain/forms/review-form";
import { readReviewDraft, writeReviewDraft } from "@/lib/review-drafts";

export interface ReviewDraft {
  /** Undefined until the device's storage has been read. */
  initialValues: ReviewValues | undefined;
  /** True once the latest change has been written to the device. */
  isSaved: boolean;
  saveDraft: (values: ReviewValues) => void;
  deleteDraft: () => void;
}

export function useReviewDraft(visitId: string): ReviewDraft {
  const dependencies = useDependencies();
  const [initialValues, setInitialValues] = useState<ReviewValues>();
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    void readReviewDraft(dependencies, visitId).then((values) =>
      setInitialValues(values ?? EMPTY_REVIEW_VALUES),
    );
  }, [dependencies, visitId]);

  const saveDraft = useCallback(
    (values: ReviewValues | null): void => {
      writeReviewDraft(dependencies, visitId, values).then(
        () => setIsSaved(true),
        () => setIsSaved(false),
      );
    },
    [dependencies, visitId],
  );

  return { initialValues, isSaved, saveDraft, deleteDraft: () => saveDraft(null) };
}
