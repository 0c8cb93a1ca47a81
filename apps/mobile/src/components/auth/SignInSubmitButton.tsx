import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useFormatters } from "@/i18n/use-formatters";
import { hasErrorCode, isConnectionError, isServerError } from "@/lib/api-error";

interface SignInSubmitButtonProps {
  label: string;
  error: Error | null;
  isLoading: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A step's main button under its `error`. It reads Retry when the same input can still succeed. */
export function SignInSubmitButton({
  label,
  error,
  ...buttonProps
}: SignInSubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const canRetry = isConnectionError(error) || isServerError(error);
  return (
    <>
      <SignInErrorNotice error={error} />
      <Button {...buttonProps} label={canRetry ? t("common.retry") : label} />
    </>
  );
}

export function SignInErrorNotice({ error }: { error: Error | null }): ReactNode {
  if (!hasErrorCode(error, "rate_limited")) return <ErrorNotice error={error} />;
  return <RateLimitNotice retryAfterSeconds={Number(error.params.retryAfterSeconds)} />;
}

/** The limits on codes last for up to a day, so the message names the duration. */
function RateLimitNotice({ retryAfterSeconds }: { retryAfterSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const duration = useFormatters().formatDuration(Math.ceil(retryAfterSeconds / 60));
  const message = t("auth.rateLimited", { duration });
  useAnnouncement(message);
  return <Notice tone="danger" icon="time" title={message} />;
}
