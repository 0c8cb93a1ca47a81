import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/ui/Stack";
import { TextLink } from "@/components/ui/TextLink";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import { CODE_LENGTH } from "@/domain/sign-in-code";
import { isolateLeftToRight } from "@/domain/text-script";
import { useRemainingSeconds } from "@/hooks/auth/use-remaining-seconds";
import { type SentCode, useRequestCode, useVerifyCode } from "@/hooks/auth/use-sign-in";
import { useErrorTranslator } from "@/hooks/ui/use-error-translator";
import { hasErrorCode } from "@/lib/api-error";
import { SPACING } from "@/theme/metrics";
import type { User } from "@/types/api.generated";
import { CodeInput } from "./CodeInput";
import { SignInStepLayout } from "./SignInStepLayout";
import { SignInErrorNotice, SignInSubmitButton } from "./SignInSubmitButton";

interface CodeStepProps {
  sentCode: SentCode;
  onChangeEmail: () => void;
  onSignedIn: (user: User) => void;
}

/** True for an error after which the same code cannot succeed. */
function isCodeRejection(error: Error | null): boolean {
  return hasErrorCode(error, "code_incorrect", "code_expired", "account_banned");
}

export function CodeStep({ sentCode, onChangeEmail, onSignedIn }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { translateError } = useErrorTranslator();
  const { haptics } = useDependencies();
  const { showSuccess } = useToasts();
  const [code, setCode] = useState("");
  const verification = useVerifyCode();
  const resend = useRequestCode();
  const { email, resendTime } = resend.data ?? sentCode;
  const resendSeconds = useRemainingSeconds(resendTime);
  const isCodeRejected = isCodeRejection(verification.error);

  function submitCode(completeCode: string): void {
    verification.mutate(
      { email, code: completeCode },
      {
        onSuccess: ({ user }) => onSignedIn(user),
        onError: (error) => {
          if (isCodeRejection(error)) setCode("");
        },
        onSettled: (_result, error) => haptics.playOutcome(error ? "error" : "success"),
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else verification.reset();
  }

  function resendCode(): void {
    setCode("");
    verification.reset();
    resend.mutate(email, { onSuccess: () => showSuccess(t("auth.codeResent")) });
  }

  return (
    <SignInStepLayout
      title={t("auth.codeTitle")}
      message={t("auth.codeMessage", { email: isolateLeftToRight(email) })}
      footer={
        <SignInSubmitButton
          label={t("auth.verifyCode")}
          error={isCodeRejected ? null : verification.error}
          isLoading={verification.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Column gap="sm">
        <CodeInput
          code={code}
          error={isCodeRejected ? translateError(verification.error) : undefined}
          onChange={changeCode}
        />
        <Row wrap justify="space-between" style={{ columnGap: SPACING.lg }}>
          <TextLink
            label={
              resendSeconds > 0 ? t("auth.resendIn", { count: resendSeconds }) : t("auth.resend")
            }
            isDisabled={resendSeconds > 0 || resend.isPending || verification.isPending}
            onPress={resendCode}
          />
          <TextLink
            label={t("auth.changeEmail")}
            isDisabled={verification.isPending}
            onPress={onChangeEmail}
          />
        </Row>
        <SignInErrorNotice error={resend.error} />
      </Column>
    </SignInStepLayout>
  );
}
