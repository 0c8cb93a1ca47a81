import { useState } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { useDependencies } from "@/context/dependencies-context";
import { ApiError } from "@/lib/api-error";
import { useErrorTranslator } from "./use-error-translator";

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field, for an `ErrorNotice` above the submit button. */
  formError: Error | null;
}

/**
 * Validates `form` and passes its values to `save`. When `save` rejects, the values stay and each of
 * the server's field errors goes to the form field of the same name.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): FormSubmission {
  const { haptics } = useDependencies();
  const { translateFieldError } = useErrorTranslator();
  const [formError, setFormError] = useState<Error | null>(null);
  const { isSubmitting } = form.formState;

  function isFormField(field: string): field is Path<Values> {
    return field in form.getValues();
  }

  function showFailure(error: Error): void {
    haptics.playOutcome("error");
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
    for (const fieldError of fieldErrors) {
      if (!isFormField(fieldError.field)) continue;
      const message = translateFieldError(fieldError);
      form.setError(fieldError.field, { message }, { shouldFocus: true });
    }
    if (!fieldErrors.some(({ field }) => isFormField(field))) setFormError(error);
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setFormError(null);
    void form.handleSubmit(
      (values) => save(values).catch(showFailure),
      () => haptics.playOutcome("error"),
    )();
  }

  return { submitForm, isSubmitting, formError };
}
