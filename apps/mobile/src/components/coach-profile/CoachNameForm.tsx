import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/FormTextField";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { createCoachNameSchema } from "@/domain/forms/coach-forms";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import type { CoachNameInput } from "@/types/api.generated";

interface CoachNameFormProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  onSave: (input: CoachNameInput) => Promise<void>;
}

/** The content of a `Sheet` that adds or renames a coach without an account. */
export function CoachNameForm({
  title,
  submitLabel,
  initialName = "",
  onSave,
}: CoachNameFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createCoachNameSchema(t)),
    defaultValues: { name: initialName },
  });
  const submission = useFormSubmission(form, onSave);

  return (
    <SheetLayout
      title={title}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<SubmitButton submission={submission} label={submitLabel} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("coachProfile.nameForm.label")}
        hint={t("coachProfile.nameForm.hint")}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
    </SheetLayout>
  );
}
