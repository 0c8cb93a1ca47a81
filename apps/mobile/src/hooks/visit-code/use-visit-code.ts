import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { queryKeys } from "@/lib/query-keys";
import { fetchVisitCode, regenerateVisitCode } from "@/services/visit-code-service";
import type { VisitCode } from "@/types/api.generated";

export function useVisitCode(gymId: string): UseQueryResult<VisitCode> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.account.visitCode(gymId),
    queryFn: () => fetchVisitCode(api, gymId),
    enabled: useIsSignedIn(),
    // A cached code may have been regenerated on another phone, and must not be printed.
    gcTime: 0,
    staleTime: 0,
  });
}

export function useRegenerateVisitCode(gymId: string): UseMutationResult<VisitCode, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.account.visitCode(gymId);
  return useMutation({
    mutationFn: () => regenerateVisitCode(api, gymId),
    // Unlike `setQueryData`, this creates no cache entry while no screen shows the code.
    onSuccess: (visitCode) => queryClient.setQueriesData({ queryKey }, visitCode),
    // The server may have replaced the code although its response was lost.
    onError: () => void queryClient.resetQueries({ queryKey }),
  });
}
