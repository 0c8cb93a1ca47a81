import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { CameraPermissionMessage } from "@/components/visit/CameraPermissionMessage";
import { RecordedVisitMessage } from "@/components/visit/RecordedVisitMessage";
import { ScanFailureMessage } from "@/components/visit/ScanFailureMessage";
import { Viewfinder } from "@/components/visit/Viewfinder";
import { isVisitReviewable } from "@/domain/visit";
import { useCameraPermission } from "@/hooks/visit/use-camera-permission";
import { useOpenScanSettings } from "@/hooks/visit/use-open-scan-settings";
import { useVisitScan } from "@/hooks/visit/use-visit-scan";
import type { ScreenProps } from "@/navigation/routes";

export function ScanVisitCodeScreen({
  route,
  navigation,
}: ScreenProps<"ScanVisitCode">): ReactNode {
  const { t } = useTranslation();
  const { gymId } = route.params;
  const { permission, requestPermission } = useCameraPermission();
  const { state, handleScan, handleCameraError, retryScan } = useVisitScan(gymId);
  const openSettings = useOpenScanSettings(gymId);
  const visit = state.status === "verified" ? state.visit : null;

  useEffect(() => {
    if (visit && isVisitReviewable(visit))
      navigation.replace("WriteReview", { gymId, visitId: visit.id });
  }, [gymId, navigation, visit]);

  if (permission === null) {
    return (
      <Screen>
        <ScreenHeader backKind="close" title={t("visit.title")} />
      </Screen>
    );
  }
  if (permission.status !== "granted") {
    return (
      <CameraPermissionMessage
        gymId={gymId}
        canAskAgain={permission.canAskAgain}
        onRequest={requestPermission}
        onOpenSettings={openSettings}
      />
    );
  }
  if (state.status === "failed") {
    return (
      <ScanFailureMessage
        gymId={gymId}
        failure={state.failure}
        onRetry={retryScan}
        onOpenSettings={openSettings}
      />
    );
  }
  if (visit && !isVisitReviewable(visit)) return <RecordedVisitMessage visit={visit} />;
  return (
    <Viewfinder
      gymId={gymId}
      isChecking={state.status !== "scanning"}
      onScan={handleScan}
      onError={handleCameraError}
    />
  );
}
