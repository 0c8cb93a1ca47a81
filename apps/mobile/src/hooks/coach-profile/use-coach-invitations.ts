import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { useListingMutation } from "@/hooks/listing/use-listing-mutation";
import { queryKeys } from "@/lib/query-keys";
import {
  fetchClaimableCoaches,
  leaveGym,
  sendInvitation,
  withdrawInvitation,
} from "@/services/coach-profile-service";
import type { ClaimableCoach, CoachClaimInput, CoachProfile } from "@/types/api.generated";

export function useClaimableCoaches(gymId: string): UseQueryResult<ClaimableCoach[]> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.account.claimableCoaches(gymId),
    queryFn: () => fetchClaimableCoaches(api, gymId),
    enabled: useIsSignedIn(),
    // A cached list could offer a name that has been merged or removed since.
    gcTime: 0,
  });
}

export function useSendInvitation(
  gymId: string,
): UseMutationResult<CoachProfile, Error, CoachClaimInput> {
  const api = useApi();
  return useListingMutation({ mutationFn: (claim) => sendInvitation(api, gymId, claim) });
}

export function useWithdrawInvitation(gymId: string): UseMutationResult<CoachProfile, Error, void> {
  const api = useApi();
  return useListingMutation({ mutationFn: () => withdrawInvitation(api, gymId) });
}

export function useLeaveGym(gymId: string): UseMutationResult<CoachProfile, Error, void> {
  const api = useApi();
  return useListingMutation({ mutationFn: () => leaveGym(api, gymId) });
}
