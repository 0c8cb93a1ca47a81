import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/FormTextField";
import { createEmailSchema } from "@/domain/forms/account-forms";
import { useCurrentUserQuery } from "@/hooks/auth/use-current-user";
import { type SentCode, useRequestCode } from "@/hooks/auth/use-sign-in";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import { useStoreSelector } from "@/store/use-store-selector";
import { SignInStepLayout } from "./SignInStepLayout";
import { SignInSubmitButton } from "./SignInSubmitButton";
import { TermsNotice } from "./TermsNotice";

interface EmailStepProps {
  /** The address that the user came back to correct. */
  previousEmail?: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailStep({ previousEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const isExpired = useStoreSelector((state) => state.authSession.isExpired);
  const { data: cachedUser } = useCurrentUserQuery();
  const expiredEmail = isExpired ? cachedUser?.email : undefined;
  const { mutateAsync: requestCode } = useRequestCode();
  const form = useForm({
    resolver: zodResolver(createEmailSchema(t)),
    defaultValues: { email: previousEmail ?? expiredEmail ?? "" },
  });
  const { submitForm, isSubmitting, formError } = useFormSubmission(form, ({ email }) =>
    requestCode(email, { onSuccess: onCodeSent }),
  );

  return (
    <SignInStepLayout
      title={t(isExpired ? "auth.signInAgain" : "auth.signIn")}
      message={t(isExpired ? "auth.expiredMessage" : "auth.emailMessage")}
      footer={
        <SignInSubmitButton
          label={t("auth.sendCode")}
          error={formError}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t("auth.email")}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
        isLeftToRight
        onSubmitEditing={submitForm}
      />
      <TermsNotice />
    </SignInStepLayout>
  );
}
