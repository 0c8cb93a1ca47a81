import { use, useEffect, type ReactNode } from "react";
import type { FormSubmission } from "@/hooks/ui/use-form-submission";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { SheetContext } from "./sheet-context";

export interface SubmitButtonProps {
  submission: FormSubmission;
  label: string;
  variant?: "primary" | "destructive";
  /** A second line for the error. */
  errorDetail?: string;
}

/** A form's main button, under the failure that belongs to none of its fields. */
export function SubmitButton({
  submission,
  errorDetail,
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  const { isSubmitting } = submission;
  const sheetState = use(SheetContext);
  useEffect(() => {
    sheetState?.setIsSubmitting(isSubmitting);
    return () => sheetState?.setIsSubmitting(false);
  }, [sheetState, isSubmitting]);

  return (
    <>
      <ErrorNotice error={submission.formError} detail={errorDetail} />
      <Button {...buttonProps} isLoading={isSubmitting} onPress={submission.submitForm} />
    </>
  );
}
