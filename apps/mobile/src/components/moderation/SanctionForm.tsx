import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { FormTextField } from "@/components/ui/FormTextField";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { Text } from "@/components/ui/Text";
import { useToasts } from "@/context/toast-context";
import { useModeratorActions } from "@/hooks/moderation/use-moderator-actions";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import { ChoiceGroup } from "./ChoiceGroup";
import { createSanctionSchema, MAX_REASON_LENGTH } from "./moderation-form-schemas";

/** The suspension of a gym or the ban of a user. */
export interface Sanction {
  kind: "suspend" | "ban";
  id: string;
  name: string;
}

interface SanctionFormProps {
  sanction: Sanction;
  onDone: () => void;
}

export function SanctionForm({
  sanction: { kind, id, name },
  onDone,
}: SanctionFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const { suspendGym, banUser } = useModeratorActions();
  const form = useForm({
    resolver: zodResolver(createSanctionSchema(t)),
    defaultValues: { reason: "", shouldRemoveContent: false },
  });
  const { field } = useController({ control: form.control, name: "shouldRemoveContent" });
  const { submitForm, isSubmitting, formError } = useFormSubmission(form, async (values) => {
    await (kind === "ban" ? banUser(id, values) : suspendGym(id, values.reason));
    showSuccess(t(`moderation.${kind}.done`, { name }));
    onDone();
  });

  return (
    <SheetLayout
      title={t(`moderation.${kind}.title`, { name })}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          <ErrorNotice error={formError} />
          <Button
            variant="destructive"
            label={t(`moderation.${kind}.confirm`)}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="secondaryText">{t(`moderation.${kind}.message`)}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        multiline
        label={t("moderation.reason")}
        hint={t(`moderation.${kind}.reasonHint`)}
        characterLimit={MAX_REASON_LENGTH}
      />
      {kind === "ban" && (
        <ChoiceGroup
          label={t("moderation.ban.content")}
          options={(["keep", "remove"] as const).map((choice) => ({
            value: choice === "remove",
            label: t(`moderation.ban.${choice}.label`),
            description: t(`moderation.ban.${choice}.description`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </SheetLayout>
  );
}
