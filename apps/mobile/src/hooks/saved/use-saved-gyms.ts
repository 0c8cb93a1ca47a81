import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { PAGING_OPTIONS, type PagedQuery } from "@/lib/paging";
import { queryKeys } from "@/lib/query-keys";
import { fetchSavedGymIds, fetchSavedGyms, saveGym, unsaveGym } from "@/services/saved-gym-service";
import type { SavedGymIds, SavedGymPage } from "@/types/api.generated";

interface SavedGymChange {
  gymId: string;
  isSaved: boolean;
}

export function useSavedGyms(): PagedQuery<SavedGymPage> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.account.savedGymList,
    queryFn: ({ pageParam }) => fetchSavedGyms(api, pageParam),
    enabled: useIsSignedIn(),
  });
}

/** The caller renders again only when the answer for `gymId` changes. */
export function useIsGymSaved(gymId: string): boolean {
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const { data: isSaved = false } = useQuery({
    queryKey: queryKeys.account.savedGymIds,
    queryFn: () => fetchSavedGymIds(api),
    select: ({ gymIds }) => gymIds.includes(gymId),
    enabled: isSignedIn,
  });
  return isSignedIn && isSaved;
}

export function useSetGymSaved(): UseMutationResult<void, Error, SavedGymChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ gymId, isSaved }) => (isSaved ? saveGym(api, gymId) : unsaveGym(api, gymId)),
    // Mutations of one scope run in order, so after quick taps the last one wins.
    scope: { id: "savedGyms" },
    onSuccess: async (_response, { gymId, isSaved }) => {
      // A first load that is still in flight would ignore the invalidation and miss this change.
      await queryClient.cancelQueries({ queryKey: queryKeys.account.savedGyms });
      queryClient.setQueriesData<SavedGymIds>(
        { queryKey: queryKeys.account.savedGymIds },
        (data) => {
          const otherGymIds = data?.gymIds.filter((id) => id !== gymId) ?? [];
          return { gymIds: isSaved ? [...otherGymIds, gymId] : otherGymIds };
        },
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.account.savedGyms });
    },
  });
}
