import type { ReactNode } from "react";
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import { SheetLayout } from "./SheetLayout";
import { SubmitButton, type SubmitButtonProps } from "./SubmitButton";

interface SheetFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  submitLabel: string;
  submitVariant?: SubmitButtonProps["variant"];
  onSave: (values: Output) => Promise<void>;
  /** Returns a second line for an error of `onSave`. */
  getErrorDetail?: (error: Error | null) => string | undefined;
  children: ReactNode;
}

/** The layout and submission of a form inside a `Sheet`. Its fields can read `form` from context. */
export function SheetForm<Values extends FieldValues, Output>({
  form,
  title,
  submitLabel,
  submitVariant,
  onSave,
  getErrorDetail,
  children,
}: SheetFormProps<Values, Output>): ReactNode {
  const submission = useFormSubmission(form, onSave);

  return (
    <SheetLayout
      title={title}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <SubmitButton
          submission={submission}
          label={submitLabel}
          variant={submitVariant}
          errorDetail={getErrorDetail?.(submission.formError)}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </SheetLayout>
  );
}
