import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ScanMessage } from "./ScanMessage";

interface CameraPermissionMessageProps {
  gymId: string;
  canAskAgain: boolean;
  onRequest: () => void;
  onOpenSettings: () => void;
}

export function CameraPermissionMessage({
  gymId,
  canAskAgain,
  onRequest,
  onOpenSettings,
}: CameraPermissionMessageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScanMessage
      gymId={gymId}
      tone="accent"
      icon="camera-outline"
      title={t("visit.camera.deniedTitle")}
      message={t("visit.camera.deniedMessage")}
    >
      {canAskAgain && <Button label={t("visit.camera.allow")} onPress={onRequest} />}
      <Button
        variant={canAskAgain ? "secondary" : "primary"}
        icon="settings-outline"
        label={t("common.openSettings")}
        onPress={onOpenSettings}
      />
    </ScanMessage>
  );
}
