import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAccountGate } from "@/context/account-gate-context";

/** Replaces data that needs the account, after the token expired and the user closed Sign in. */
export function SignedOutState(): ReactNode {
  const { t } = useTranslation();
  const { openSignIn } = useAccountGate();

  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t("auth.signedOutTitle")}
      message={t("common.errors.unauthorized")}
      action={{ label: t("auth.signIn"), onPress: openSignIn }}
    />
  );
}
