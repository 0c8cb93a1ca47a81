import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useConfirmation } from "@/context/confirmation-context";
import { useToasts } from "@/context/toast-context";
import { useSignOut } from "@/hooks/auth/use-sign-out";

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showSuccess } = useToasts();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("account.signOut.title"),
      message: t("account.signOut.message"),
      confirmLabel: t("account.signOut.action"),
    });
    if (!isConfirmed) return;
    signOut();
    showSuccess(t("account.signOut.done"));
  }

  return (
    <Button
      variant="secondary"
      size="medium"
      icon="log-out-outline"
      label={t("account.signOut.action")}
      onPress={confirmSignOut}
    />
  );
}
