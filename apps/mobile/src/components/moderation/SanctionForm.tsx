import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { FormTextField } from "@/components/ui/FormTextField";
import { SheetForm } from "@/components/ui/SheetForm";
import { Text } from "@/components/ui/Text";
import { useToasts } from "@/context/toast-context";
import { createSanctionSchema, MAX_REASON_LENGTH } from "@/domain/forms/moderation-forms";
import { useModeratorActions } from "@/hooks/moderation/use-moderator-actions";
import type { BanInput } from "@/types/api.generated";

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

  async function applySanction(values: Required<BanInput>): Promise<void> {
    await (kind === "ban" ? banUser(id, values) : suspendGym(id, values.reason));
    showSuccess(t(`moderation.${kind}.done`, { name }));
    onDone();
  }

  return (
    <SheetForm
      form={form}
      title={t(`moderation.${kind}.title`, { name })}
      submitLabel={t(`moderation.${kind}.confirm`)}
      submitVariant="destructive"
      onSave={applySanction}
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
    </SheetForm>
  );
}
