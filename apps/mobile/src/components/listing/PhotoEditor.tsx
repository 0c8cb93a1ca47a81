import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Footer } from "@/components/ui/Footer";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Column, Row } from "@/components/ui/Stack";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { useToasts } from "@/context/toast-context";
import { MAX_PHOTO_COUNT, moveItem } from "@/domain/listing";
import { useDeleteGymPhoto, useReorderGymPhotos } from "@/hooks/listing/use-gym-photos";
import { usePhotoSelection } from "@/hooks/listing/use-photo-selection";
import { usePhotoUploader, usePhotoUploads } from "@/hooks/listing/use-photo-uploads";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import type { Listing } from "@/types/api.generated";
import { AddPhotoTile, PhotoGrid, SavedPhotoTile, UploadTile } from "./PhotoTiles";

export function PhotoEditor({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const { showError } = useToasts();
  const reordering = useReorderGymPhotos(listing.id);
  const deletion = useDeleteGymPhoto(listing.id);
  const uploads = usePhotoUploads(listing.id);
  const { startUpload, discardUpload } = usePhotoUploader(listing.id);
  const { selectPhotos, isSelecting } = usePhotoSelection(listing.id, (uris) =>
    uris.forEach(startUpload),
  );

  // A new order shows at once, and reverts by itself when saving it fails.
  const photos = reordering.isPending ? reordering.variables : listing.photos;
  const photoCount = photos.length + uploads.length;
  const freeSlotCount = MAX_PHOTO_COUNT - photoCount;
  const failedUploads = uploads.filter(({ status }) => status === "failed");
  const addAction = { isLoading: isSelecting, onPress: () => selectPhotos(freeSlotCount) };

  function removePhoto(photoId: string): Promise<void> {
    return runConfirmedAction({
      title: t("listing.photos.removeTitle"),
      message: t("listing.photos.removeMessage"),
      confirmLabel: t("listing.photos.remove"),
      successMessage: t("listing.photos.removed"),
      action: () => deletion.mutateAsync(photoId),
    });
  }

  if (photoCount === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="images-outline"
          title={t("listing.photos.emptyTitle")}
          message={t("listing.photos.emptyMessage", { max: MAX_PHOTO_COUNT })}
          action={{ ...addAction, icon: "add", label: t("listing.photos.add") }}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <ScrollContent gap="md">
        <Row gap="md">
          <Column fill>
            <Text variant="caption" color="secondaryText">
              {t(freeSlotCount > 0 ? "listing.photos.hint" : "listing.photos.fullHint")}
            </Text>
          </Column>
          <Tag label={t("listing.photos.count", { photoCount, max: MAX_PHOTO_COUNT })} />
        </Row>
        <PhotoGrid>
          {photos.map((photo, index) => (
            <SavedPhotoTile
              key={photo.id}
              photo={photo}
              index={index}
              isLast={index === photos.length - 1}
              onMove={(toIndex) =>
                reordering.mutate(moveItem(photos, index, toIndex), { onError: showError })
              }
              onRemove={() => removePhoto(photo.id)}
            />
          ))}
          {uploads.map((upload, index) => (
            <UploadTile
              key={upload.uri}
              upload={upload}
              index={photos.length + index}
              onRetry={() => startUpload(upload.uri)}
              onDiscard={() => discardUpload(upload.uri)}
            />
          ))}
          {freeSlotCount > 0 && <AddPhotoTile {...addAction} />}
        </PhotoGrid>
      </ScrollContent>
      <Footer>
        <ErrorNotice error={failedUploads[0]?.error ?? null} />
        {failedUploads.length > 0 ? (
          <Button
            icon="refresh"
            label={t("listing.photos.retryAll")}
            onPress={() => failedUploads.forEach(({ uri }) => startUpload(uri))}
          />
        ) : (
          <Button label={t("common.done")} onPress={() => navigation.goBack()} />
        )}
      </Footer>
    </>
  );
}
