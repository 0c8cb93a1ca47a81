import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { usePreviousDataWhileOnline } from "@/hooks/network/use-previous-data-while-online";
import { queryKeys } from "@/lib/query-keys";
import { fetchStatistics } from "@/services/statistics-service";
import type { GymStatistics } from "@/types/api.generated";

export function useStatistics(gymId: string, dayCount: number): UseQueryResult<GymStatistics> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.account.statistics(gymId, dayCount),
    queryFn: () => fetchStatistics(api, gymId, dayCount),
    enabled: useIsSignedIn(),
    placeholderData: usePreviousDataWhileOnline(),
    // Other people change these counts at any moment.
    staleTime: 0,
  });
}
