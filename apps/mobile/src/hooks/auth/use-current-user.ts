import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { queryKeys } from "@/lib/query-keys";
import { fetchCurrentUser, updateCurrentUser } from "@/services/account-service";
import type { User, UserUpdate } from "@/types/api.generated";
import { useIsSignedIn } from "./use-is-signed-in";

/** Its data outlives an expired token, so that the next sign-in recognises the same account. */
export function useCurrentUserQuery(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.account.user,
    queryFn: () => fetchCurrentUser(api),
    enabled: useIsSignedIn(),
  });
}

/** Returns null while signed out, and until the user has loaded for the first time. */
export function useCurrentUser(): User | null {
  const { data: user = null } = useCurrentUserQuery();
  return useIsSignedIn() ? user : null;
}

/** A 401 opens Sign in unless `isAutomatic`, which marks a write that the user did not ask for. */
export function useUpdateCurrentUser({
  isAutomatic = false,
}: { isAutomatic?: boolean } = {}): UseMutationResult<User, Error, UserUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update) => updateCurrentUser(api, update),
    meta: { isAutomatic },
    onSuccess: (user, update) => {
      // A response that arrives after a sign-out must not cache the user again.
      queryClient.setQueryData<User>(queryKeys.account.user, (cachedUser) =>
        cachedUser?.id === user.id ? user : cachedUser,
      );
      // Public reviews hold the display name.
      if (update.displayName !== undefined) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.public.reviews });
      }
    },
  });
}
