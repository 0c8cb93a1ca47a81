import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { cleanText } from "@/domain/typed-input";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { FormTextField } from "./FormTextField";
import { SheetLayout } from "./SheetLayout";

const CONFIRMATION_WORD = "DELETE";

interface DeletionFormProps {
  title: string;
  submitLabel: string;
  mutation: { isPending: boolean; error: Error | null };
  onConfirm: (confirmation: typeof CONFIRMATION_WORD) => void;
  /** Says what is deleted, and offers an alternative if there is one. */
  children: ReactNode;
}

/** The content of a `Sheet` that deletes something for good once the user has typed DELETE. */
export function DeletionForm({
  title,
  submitLabel,
  mutation,
  onConfirm,
  children,
}: DeletionFormProps): ReactNode {
  const { t } = useTranslation();
  const schema = z.object({
    confirmation: z
      .string()
      .transform((text) => cleanText(text).toUpperCase())
      .pipe(z.literal(CONFIRMATION_WORD, t("common.deletionError", { word: CONFIRMATION_WORD }))),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { confirmation: "" } });
  const submitForm = form.handleSubmit(({ confirmation }) => onConfirm(confirmation));

  return (
    <SheetLayout
      title={title}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            variant="destructive"
            label={submitLabel}
            isLoading={mutation.isPending}
            onPress={submitForm}
          />
        </>
      }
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
