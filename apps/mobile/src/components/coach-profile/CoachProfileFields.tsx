import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SportsField } from "@/components/fields/SportsField";
import { WhatsappField } from "@/components/fields/WhatsappField";
import { FormTextField } from "@/components/ui/FormTextField";
import { type CoachProfileValues, MAX_BIO_LENGTH } from "@/domain/forms/coach-forms";
import type { CoachProfileInput } from "@/types/api.generated";

interface CoachProfileFieldsProps {
  control: Control<CoachProfileValues, unknown, CoachProfileInput>;
}

export function CoachProfileFields({ control }: CoachProfileFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("coachProfile.editor.name")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="sports"
        render={({ field, fieldState }) => (
          <SportsField
            label={t("coachProfile.editor.sports")}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="experienceYears"
        label={t("coachProfile.editor.experienceYears")}
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="bio"
        label={t("coachProfile.editor.bio")}
        placeholder={t("coachProfile.editor.bioPlaceholder")}
        characterLimit={MAX_BIO_LENGTH}
        multiline
      />
      <WhatsappField
        control={control}
        name="whatsapp"
        hint={t("coachProfile.editor.whatsappHint")}
      />
    </>
  );
}
