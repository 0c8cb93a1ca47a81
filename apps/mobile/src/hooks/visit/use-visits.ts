import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { isVisitReviewable } from "@/domain/visit";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { queryKeys } from "@/lib/query-keys";
import { fetchUnusedVisits, verifyVisit } from "@/services/visit-service";
import type { Visit, VisitInput } from "@/types/api.generated";

/** The visits that the user can still review, soonest deadline first. */
export function useUnusedVisits(): UseQueryResult<Visit[]> {
  const api = useApi();
  const { instant } = useCurrentTime();
  return useQuery({
    queryKey: queryKeys.account.visits,
    queryFn: () => fetchUnusedVisits(api),
    enabled: useIsSignedIn(),
    select: (visits) => visits.filter((visit) => new Date(visit.reviewDeadline) >= instant),
  });
}

export function useVerifyVisit(gymId: string): UseMutationResult<Visit, Error, VisitInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => verifyVisit(api, gymId, input),
    onSuccess: (visit) => {
      // Write review opens before the refetch ends, and shows this visit's deadline.
      if (isVisitReviewable(visit)) {
        queryClient.setQueryData<Visit[]>(queryKeys.account.visits, (visits = []) => [
          ...visits.filter(({ id }) => id !== visit.id),
          visit,
        ]);
      }
      void queryClient.invalidateQueries({ queryKey: queryKeys.account.visits });
    },
  });
}
