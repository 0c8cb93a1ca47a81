import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useUpdateGym } from "@/hooks/listing/use-gym-editing";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";

export function HideGymButton({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const updateGym = useUpdateGym(gymId);

  function confirmHiding(): Promise<void> {
    return runConfirmedAction({
      isDestructive: false,
      title: t("listing.hub.hideTitle"),
      message: t("listing.hub.hideMessage"),
      confirmLabel: t("listing.hub.hideConfirm"),
      successMessage: t("listing.hub.hidden"),
      action: () => updateGym.mutateAsync({ status: "hidden" }),
    });
  }

  return (
    <Button
      variant="secondary"
      size="medium"
      icon="eye-off-outline"
      label={t("listing.hub.hide")}
      isLoading={updateGym.isPending}
      onPress={confirmHiding}
    />
  );
}
