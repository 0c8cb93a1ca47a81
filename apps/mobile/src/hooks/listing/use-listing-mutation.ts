import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { isConnectionError } from "@/lib/api-error";
import { queryKeys } from "@/lib/query-keys";

/** Refreshes every query that can hold a gym. It waits only for the user's own listings. */
async function refreshListingCaches(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: queryKeys.public.all });
  void queryClient.invalidateQueries({ queryKey: queryKeys.account.savedGyms });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.account.listings }),
    queryClient.invalidateQueries({ queryKey: queryKeys.account.coachProfile }),
  ]);
}

/** A write to a gym or a coach profile. It stays pending until the screens hold its result. */
export function useListingMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, "onSettled">,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    // A refusal also refreshes: it often means that the cached data is out of date.
    onSettled: (_result, error) =>
      isConnectionError(error) ? undefined : refreshListingCaches(queryClient),
  });
}
