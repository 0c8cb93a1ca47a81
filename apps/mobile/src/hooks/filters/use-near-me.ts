import { onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useConfirmation } from "@/context/confirmation-context";
import { useDependencies } from "@/context/dependencies-context";
import { roundCoordinates } from "@/domain/coordinates";
import { usePositionReader } from "@/hooks/location/use-position-reader";
import { useStableCallback } from "@/hooks/ui/use-stable-callback";
import { setPosition } from "@/store/filters-slice";
import { useStoreSelector } from "@/store/use-store-selector";

interface NearMe {
  isOn: boolean;
  isLocating: boolean;
  toggleNearMe: () => void;
}

export function useNearMe(): NearMe {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { links } = useDependencies();
  const requestConfirmation = useConfirmation();
  const { readPosition, cancelReading, isReading } = usePositionReader("nearbyGyms");
  const isOn = useStoreSelector((state) => state.filters.position !== null);

  async function enableNearMe(): Promise<void> {
    const result = await readPosition();
    if (result.status === "found") dispatch(setPosition(roundCoordinates(result.position)));
    if (result.status !== "failed") return;
    const { title, message, needsSettings } = result.failure;
    const confirmLabel = t(needsSettings ? "common.openSettings" : "common.retry");
    if (await requestConfirmation({ title, message, confirmLabel })) {
      await (needsSettings ? links.openSettings() : enableNearMe());
    }
  }

  function disableNearMe(): void {
    cancelReading();
    dispatch(setPosition(null));
  }

  // The user may have moved since the last start. Offline the stored position stays, because it is
  // part of the cached list's key.
  const refreshStoredPosition = useStableCallback(async () => {
    if (!isOn) return;
    const result = await readPosition();
    if (result.status === "cancelled" || !onlineManager.isOnline()) return;
    dispatch(setPosition(result.status === "found" ? roundCoordinates(result.position) : null));
  });
  useEffect(refreshStoredPosition, [refreshStoredPosition]);

  return {
    isOn,
    isLocating: isReading,
    toggleNearMe: isOn || isReading ? disableNearMe : enableNearMe,
  };
}
