import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DisplayNameField } from "@/components/account/DisplayNameField";
import { useDisplayNameForm } from "@/hooks/account/use-display-name-form";
import { SignInStepLayout } from "./SignInStepLayout";
import { SignInSubmitButton } from "./SignInSubmitButton";

export function DisplayNameStep({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useDisplayNameForm(onSaved);
  return (
    <SignInStepLayout
      title={t("auth.displayNameTitle")}
      message={t("auth.displayNameMessage")}
      footer={
        <SignInSubmitButton
          label={t("auth.continue")}
          error={form.formError}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <DisplayNameField form={form} autoFocus />
    </SignInStepLayout>
  );
}
