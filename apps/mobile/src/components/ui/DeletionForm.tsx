import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  CONFIRMATION_WORD,
  createDeletionSchema,
  type DeletionInput,
} from "@/domain/forms/deletion-form";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import { FormTextField } from "./FormTextField";
import { SheetLayout } from "./SheetLayout";
import { SubmitButton } from "./SubmitButton";

interface DeletionFormProps {
  title: string;
  submitLabel: string;
  onDelete: (input: DeletionInput) => Promise<void>;
  /** Says what is deleted, and offers an alternative if there is one. */
  children: ReactNode;
}

/** The content of a `Sheet` that deletes something permanently once the user has typed DELETE. */
export function DeletionForm({
  title,
  submitLabel,
  onDelete,
  children,
}: DeletionFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createDeletionSchema(t)),
    defaultValues: { confirmation: "" },
  });
  const submission = useFormSubmission(form, onDelete);

  return (
    <SheetLayout
      title={title}
      footer={<SubmitButton submission={submission} label={submitLabel} variant="destructive" />}
    >
      {children}
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t("common.deletionLabel", { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoCorrect={false}
        isLeftToRight
      />
    </SheetLayout>
  );
}
