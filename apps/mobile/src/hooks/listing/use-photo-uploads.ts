import { type MutationState, useMutationState, useQueryClient } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useDependencies } from "@/context/dependencies-context";
import { queryKeys } from "@/lib/query-keys";
import { uploadGymPhoto } from "@/services/photo-service";
import type { Listing, Photo } from "@/types/api.generated";
import { useListingMutation } from "./use-listing-mutation";

/** A selected photo that the server does not have yet. */
export interface PhotoUpload {
  uri: string;
  status: "waiting" | "uploading" | "failed";
  error: Error | null;
}

interface PhotoUploader {
  /** Also retries a failed upload. */
  startUpload: (uri: string) => void;
  discardUpload: (uri: string) => void;
}

function getUploadKey(gymId: string): string[] {
  return ["gymPhotoUpload", gymId];
}

function getUploadStatus({ error, isPaused }: MutationState): PhotoUpload["status"] {
  if (error) return "failed";
  return isPaused ? "waiting" : "uploading";
}

/** Uploads are kept in the mutation cache, so they outlive the screen that started them. */
export function usePhotoUploads(gymId: string): PhotoUpload[] {
  return useMutationState({
    filters: { mutationKey: getUploadKey(gymId) },
    select: ({ state }) => ({
      uri: String(state.variables),
      status: getUploadStatus(state),
      error: state.error,
    }),
  });
}

export function usePhotoUploader(gymId: string): PhotoUploader {
  const api = useApi();
  const queryClient = useQueryClient();
  const { photoPicker } = useDependencies();
  const mutationKey = getUploadKey(gymId);

  function discardUpload(uri: string): void {
    const mutationCache = queryClient.getMutationCache();
    const upload = mutationCache.find({
      mutationKey,
      predicate: ({ state }) => state.variables === uri,
    });
    if (upload) mutationCache.remove(upload);
  }

  function replaceUploadWithPhoto(photo: Photo, uri: string): void {
    queryClient.setQueryData<Listing>(queryKeys.account.listing(gymId), (listing) => {
      if (!listing || listing.photos.some(({ id }) => id === photo.id)) return listing;
      return { ...listing, photos: [...listing.photos, photo] };
    });
    discardUpload(uri);
  }

  const { mutate } = useListingMutation({
    mutationKey,
    // One upload at a time keeps the photos in the order of selection.
    scope: { id: mutationKey.join() },
    // A failed upload stays until the owner retries or discards it.
    gcTime: Infinity,
    mutationFn: async (uri: string) => uploadGymPhoto(api, gymId, await photoPicker.readBytes(uri)),
    onSuccess: replaceUploadWithPhoto,
  });

  function startUpload(uri: string): void {
    discardUpload(uri);
    mutate(uri);
  }

  return { startUpload, discardUpload };
}
