import { useNavigation } from "@react-navigation/native";
import type { ParseKeys } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { useErrorTranslator } from "@/hooks/ui/use-error-translator";
import type { ScanFailure } from "@/hooks/visit/use-visit-scan";
import { ApiError, hasErrorCode } from "@/lib/api-error";
import type { LocationFailureReason } from "@/lib/position-reading";
import { ScanMessage, type ScanMessageContent } from "./ScanMessage";

const LOCATION_ICONS: Record<LocationFailureReason, IconName> = {
  servicesOff: "navigate-circle-outline",
  permissionDenied: "location-outline",
  approximateOnly: "locate-outline",
  mocked: "warning-outline",
  imprecise: "radio-outline",
  unavailable: "compass-outline",
};

const ADVICE_BY_ERROR_CODE: Record<string, { icon: IconName; messageKey: ParseKeys }> = {
  visit_code_invalid: { icon: "qr-code-outline", messageKey: "visit.failure.invalidCode" },
  visit_code_outdated: { icon: "time-outline", messageKey: "visit.failure.outdatedCode" },
  location_imprecise: { icon: LOCATION_ICONS.imprecise, messageKey: "visit.failure.imprecise" },
  location_too_far: { icon: "walk-outline", messageKey: "visit.failure.tooFar" },
  owner_cannot_review: { icon: "storefront-outline", messageKey: "visit.failure.owner" },
  offline: { icon: "cloud-offline-outline", messageKey: "visit.failure.offline" },
};

function useFailureContent(failure: ScanFailure): ScanMessageContent {
  const { t } = useTranslation();
  const { translateError } = useErrorTranslator();

  if (failure.source === "camera") {
    return {
      icon: "videocam-off-outline",
      title: t("visit.camera.failedTitle"),
      message: t("visit.camera.failedMessage"),
    };
  }
  if (failure.source === "location") {
    const { reason, title, message } = failure.details;
    return { icon: LOCATION_ICONS[reason], title, message };
  }
  const { error } = failure;
  const advice = error instanceof ApiError ? ADVICE_BY_ERROR_CODE[error.code] : undefined;
  if (advice)
    return { icon: advice.icon, title: translateError(error), message: t(advice.messageKey) };
  return {
    icon: "alert-circle-outline",
    title: t("visit.failure.title"),
    message: translateError(error),
  };
}

interface ScanFailureMessageProps {
  gymId: string;
  failure: ScanFailure;
  onRetry: () => void;
  onOpenSettings: () => void;
}

export function ScanFailureMessage({
  gymId,
  failure,
  onRetry,
  onOpenSettings,
}: ScanFailureMessageProps): ReactNode {
  const { t } = useTranslation();
  const content = useFailureContent(failure);
  const needsSettings = failure.source === "location" && failure.details.needsSettings;
  const navigation = useNavigation();
  const isOwner = "error" in failure && hasErrorCode(failure.error, "owner_cannot_review");

  return (
    <ScanMessage gymId={gymId} tone="warning" {...content}>
      {needsSettings && (
        <Button icon="settings-outline" label={t("common.openSettings")} onPress={onOpenSettings} />
      )}
      {isOwner && <Button label={t("visit.backToGym")} onPress={navigation.goBack} />}
      <Button
        variant={needsSettings || isOwner ? "secondary" : "primary"}
        label={t("common.retry")}
        onPress={onRetry}
      />
    </ScanMessage>
  );
}
