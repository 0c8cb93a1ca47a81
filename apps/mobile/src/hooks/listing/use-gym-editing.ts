import { useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { queryKeys } from "@/lib/query-keys";
import { createGym, deleteGym, updateGym } from "@/services/listing-service";
import type { GymChanges, GymDeletion, GymInput, Listing } from "@/types/api.generated";
import { useListingMutation } from "./use-listing-mutation";

export function useCreateGym(): UseMutationResult<Listing, Error, GymInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useListingMutation({
    mutationFn: (input) => createGym(api, input),
    onSuccess: (listing) =>
      queryClient.setQueryData(queryKeys.account.listing(listing.id), listing),
  });
}

export function useUpdateGym(gymId: string): UseMutationResult<Listing, Error, GymChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useListingMutation({
    mutationFn: (changes) => updateGym(api, gymId, changes),
    onSuccess: (listing) => queryClient.setQueryData(queryKeys.account.listing(gymId), listing),
  });
}

/** `onDeleted` runs before the refresh, which would replace the gym's screen with "not found". */
export function useDeleteGym(
  gymId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, GymDeletion> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useListingMutation({
    mutationFn: (deletion) => deleteGym(api, gymId, deletion),
    onSuccess: () => {
      queryClient.setQueryData<Listing[]>(queryKeys.account.listingList, (listings) =>
        listings?.filter(({ id }) => id !== gymId),
      );
      onDeleted();
    },
  });
}
