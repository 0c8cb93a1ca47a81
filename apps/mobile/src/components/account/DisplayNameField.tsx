import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/FormTextField";
import type { DisplayNameForm } from "@/hooks/account/use-display-name-form";

interface DisplayNameFieldProps {
  form: DisplayNameForm;
  autoFocus?: boolean;
}

export function DisplayNameField({ form, autoFocus }: DisplayNameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label={t("account.displayName")}
      hint={t("account.displayNameHint")}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      autoFocus={autoFocus}
      onSubmitEditing={form.submitForm}
    />
  );
}
