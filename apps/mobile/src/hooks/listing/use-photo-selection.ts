import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import { readStoredValue, STORAGE_KEYS, writeStoredValue } from "@/lib/stored-value";

interface PhotoSelection {
  selectPhotos: (maxCount: number) => void;
  /** True while the picker is open and while the selected photos are resized. */
  isSelecting: boolean;
}

/**
 * Opens the photo library and passes the local URIs to `onSelect`. Android can destroy the app
 * behind the picker, so `targetId` is stored, and its screen recovers the selection when it mounts.
 */
export function usePhotoSelection(
  targetId: string,
  onSelect: (uris: string[]) => void,
): PhotoSelection {
  const { t } = useTranslation();
  const { photoPicker, storage } = useDependencies();
  const { showError } = useToasts();

  const { mutate: readSelection, isPending } = useMutation({
    mutationFn: (getUris: () => Promise<string[]>) => getUris(),
    onMutate: () => writeStoredValue(storage, STORAGE_KEYS.pendingPhotoSelection, targetId),
    onSuccess: (uris) => onSelect(uris),
    onError: () => showError(t("listing.errors.photo_unreadable")),
    onSettled: () => storage.removeItem(STORAGE_KEYS.pendingPhotoSelection),
  });

  useEffect(() => {
    void readStoredValue(storage, STORAGE_KEYS.pendingPhotoSelection, z.string()).then(
      (pendingTargetId) => {
        if (pendingTargetId === targetId) readSelection(photoPicker.recoverPendingPhotos);
      },
    );
  }, [photoPicker, readSelection, storage, targetId]);

  return {
    selectPhotos: (maxCount) => readSelection(() => photoPicker.pickPhotos(maxCount)),
    isSelecting: isPending,
  };
}
