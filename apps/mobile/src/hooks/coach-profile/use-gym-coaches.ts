import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { useListingMutation } from "@/hooks/listing/use-listing-mutation";
import { queryKeys } from "@/lib/query-keys";
import {
  acceptInvitation,
  addCoachByName,
  declineInvitation,
  fetchGymCoaches,
  removeGymCoach,
  renameCoach,
} from "@/services/gym-coach-service";
import type { CoachClaimInput, CoachNameInput, GymCoach } from "@/types/api.generated";

/** The active and invited coaches of a gym that the user owns. */
export function useGymCoaches(gymId: string): UseQueryResult<GymCoach[]> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.account.listingCoaches(gymId),
    queryFn: () => fetchGymCoaches(api, gymId),
    enabled: useIsSignedIn(),
    // An invitation can arrive at any time.
    refetchOnMount: "always",
  });
}

export function useAddCoachByName(
  gymId: string,
): UseMutationResult<GymCoach, Error, CoachNameInput> {
  const api = useApi();
  return useListingMutation({ mutationFn: (input) => addCoachByName(api, gymId, input) });
}

export function useRenameCoach(
  gymId: string,
  coachId: string,
): UseMutationResult<GymCoach, Error, CoachNameInput> {
  const api = useApi();
  return useListingMutation({ mutationFn: (input) => renameCoach(api, gymId, coachId, input) });
}

export function useRemoveGymCoach(
  gymId: string,
  coachId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useListingMutation({ mutationFn: () => removeGymCoach(api, gymId, coachId) });
}

export function useAcceptInvitation(
  gymId: string,
  coachId: string,
): UseMutationResult<void, Error, CoachClaimInput> {
  const api = useApi();
  return useListingMutation({
    mutationFn: (claim) => acceptInvitation(api, gymId, coachId, claim),
  });
}

export function useDeclineInvitation(
  gymId: string,
  coachId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useListingMutation({ mutationFn: () => declineInvitation(api, gymId, coachId) });
}
