import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useLayoutEffect, useMemo } from "react";
import { useApi } from "@/context/api-context";
import { roundCoordinates } from "@/domain/coordinates";
import type { GymSearch } from "@/domain/gym-filters";
import { usePreviousDataWhileOnline } from "@/hooks/network/use-previous-data-while-online";
import { flattenPages, type Page, type PagedQuery, PAGING_OPTIONS } from "@/lib/paging";
import { queryKeys } from "@/lib/query-keys";
import { fetchGym, fetchGymMarkers, fetchGymReviews, fetchGyms } from "@/services/gym-service";
import type { Gym, GymMarker, GymPage, ReviewPage } from "@/types/api.generated";

export function useGymList(search: GymSearch): PagedQuery<GymPage> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.public.gymList(search),
    queryFn: ({ pageParam }) => fetchGyms(api, search, pageParam),
    placeholderData: usePreviousDataWhileOnline(),
  });
}

export function useGymMarkers({ filters, query }: GymSearch): UseQueryResult<GymMarker[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.public.gymMarkers(filters, query),
    queryFn: () => fetchGymMarkers(api, filters, query),
    placeholderData: usePreviousDataWhileOnline(),
  });
}

/** A marker holds no classes, so this reads the list of matches that starts at its gym. */
export function useMatchingClassSessionIds(
  search: GymSearch,
  marker: GymMarker,
): string[] | undefined {
  const { data } = useGymList({ ...search, position: roundCoordinates(marker) });
  return flattenPages(data).find(({ id }) => id === marker.id)?.matchingClassSessionIds;
}

/** A list item is a whole gym, so a gym from any cached list opens at once, and offline. */
export function useGym(gymId: string): UseQueryResult<Gym> {
  const api = useApi();
  const queryClient = useQueryClient();
  const listedGym = useMemo(() => findListedGym(queryClient, gymId), [queryClient, gymId]);

  // `initialData` is ignored for a gym that was opened before, however old that cached copy is.
  useLayoutEffect(() => {
    const queryKey = queryKeys.public.gym(gymId);
    const cachedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (listedGym && listedGym.updatedAt > cachedAt) {
      queryClient.setQueryData(queryKey, listedGym.gym, { updatedAt: listedGym.updatedAt });
    }
  }, [gymId, listedGym, queryClient]);

  return useQuery({
    queryKey: queryKeys.public.gym(gymId),
    queryFn: () => fetchGym(api, gymId),
    initialData: listedGym?.gym,
    initialDataUpdatedAt: listedGym?.updatedAt,
  });
}

export function useGymReviews(gymId: string): PagedQuery<ReviewPage> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.public.gymReviews(gymId),
    queryFn: ({ pageParam }) => fetchGymReviews(api, gymId, pageParam),
  });
}

/** Returns the newest copy of the gym in a cached list. */
function findListedGym(
  queryClient: QueryClient,
  gymId: string,
): { gym: Gym; updatedAt: number } | undefined {
  const listQueries = [queryKeys.public.gymLists, queryKeys.account.savedGymList]
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  for (const { queryKey, state } of listQueries) {
    const gyms = flattenPages(queryClient.getQueryData<InfiniteData<Page<Gym>>>(queryKey));
    const gym = gyms.find(({ id }) => id === gymId);
    // The time 0 makes a copy from an invalidated list stale, so it is fetched again.
    if (gym) return { gym, updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt };
  }
  return undefined;
}
