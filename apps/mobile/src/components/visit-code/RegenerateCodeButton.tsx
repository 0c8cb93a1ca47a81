import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import { useRegenerateVisitCode } from "@/hooks/visit-code/use-visit-code";

export function RegenerateCodeButton({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const { mutateAsync: regenerateCode, isPending } = useRegenerateVisitCode(gymId);

  function confirmRegeneration(): Promise<void> {
    return runConfirmedAction({
      title: t("dashboard.visitCode.regenerateTitle"),
      message: t("dashboard.visitCode.regenerateMessage"),
      confirmLabel: t("dashboard.visitCode.regenerateConfirm"),
      successMessage: t("dashboard.visitCode.regenerated"),
      action: regenerateCode,
    });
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
