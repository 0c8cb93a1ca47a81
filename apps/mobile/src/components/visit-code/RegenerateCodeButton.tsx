import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useConfirmation } from "@/context/confirmation-context";
import { useToasts } from "@/context/toast-context";
import { useRegenerateVisitCode } from "@/hooks/dashboard/use-visit-code";

export function RegenerateCodeButton({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const { showError, showSuccess } = useToasts();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: regenerateCode, isPending } = useRegenerateVisitCode(gymId);

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("dashboard.visitCode.regenerateTitle"),
      message: t("dashboard.visitCode.regenerateMessage"),
      confirmLabel: t("dashboard.visitCode.regenerateConfirm"),
      isDestructive: true,
    });
    if (isConfirmed)
      await regenerateCode().then(
        () => showSuccess(t("dashboard.visitCode.regenerated")),
        showError,
      );
  }

  return (
    <Button
      variant="destructiveText"
      size="small"
      icon="refresh"
      label={t("dashboard.visitCode.regenerate")}
      isLoading={isPending}
      onPress={confirmRegeneration}
    />
  );
}
