import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { queryKeys } from "@/lib/query-keys";
import { fetchListing, fetchListings } from "@/services/listing-service";
import type { Listing } from "@/types/api.generated";

export function useListings(): UseQueryResult<Listing[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.account.listingList,
    queryFn: () => fetchListings(api),
    enabled: useIsSignedIn(),
  });
}

/** A list item is a whole listing, so one from the cached list opens at once. */
export function useListing(gymId: string): UseQueryResult<Listing> {
  const api = useApi();
  const listState = useQueryClient().getQueryState<Listing[]>(queryKeys.account.listingList);
  return useQuery({
    queryKey: queryKeys.account.listing(gymId),
    queryFn: () => fetchListing(api, gymId),
    enabled: useIsSignedIn(),
    initialData: listState?.data?.find(({ id }) => id === gymId),
    initialDataUpdatedAt: listState?.isInvalidated ? 0 : listState?.dataUpdatedAt,
  });
}
