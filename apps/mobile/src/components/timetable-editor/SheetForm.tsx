import type { ReactNode } from "react";
import { FormProvider, type FieldValues, type UseFormReturn } from "react-hook-form";
import { Button } from "@/components/ui/Button";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import { SaveErrorNotice } from "./SaveErrorNotice";

interface SheetFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  submitLabel: string;
  onSave: (values: Output) => Promise<void>;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The layout and submission of the editor's forms. Its fields read `form` from context. */
export function SheetForm<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSave,
  children,
  ...layoutProps
}: SheetFormProps<Values, Output>): ReactNode {
  const { submitForm, isSubmitting, formError } = useFormSubmission(form, onSave);
  return (
    <SheetLayout
      {...layoutProps}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          <SaveErrorNotice error={formError} />
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </SheetLayout>
  );
}
