import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { queryKeys } from "@/lib/query-keys";
import { fetchCoachProfile } from "@/services/coach-profile-service";
import type { CoachProfile } from "@/types/api.generated";

/** `data` is null when the user has no coach profile. */
export function useCoachProfile(): UseQueryResult<CoachProfile | null> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.account.coachProfile,
    queryFn: () => fetchCoachProfile(api),
    enabled: useIsSignedIn(),
    // An owner can answer an invitation at any time.
    refetchOnMount: "always",
  });
}
