import type { UseMutationResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { deleteGymPhoto, reorderGymPhotos } from "@/services/photo-service";
import type { Photo } from "@/types/api.generated";
import { useListingMutation } from "./use-listing-mutation";

export function useReorderGymPhotos(gymId: string): UseMutationResult<void, Error, Photo[]> {
  const api = useApi();
  return useListingMutation({
    mutationFn: (photos) =>
      reorderGymPhotos(
        api,
        gymId,
        photos.map(({ id }) => id),
      ),
  });
}

export function useDeleteGymPhoto(gymId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useListingMutation({ mutationFn: (photoId) => deleteGymPhoto(api, gymId, photoId) });
}
