import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { useDependencies } from "@/context/dependencies-context";
import type { CairoTime } from "@/domain/cairo-time";
import type { GymFilters } from "@/domain/gym-filters";
import type { PagedQuery } from "@/lib/paging";
import { queryKeys } from "@/lib/query-keys";
import {
  fetchScheduledClasses,
  type ScheduledClassKind,
  type ScheduledClassPageParam,
} from "@/services/scheduled-class-service";
import type { ScheduledClassPage } from "@/types/api.generated";

const REFETCH_INTERVAL_MS = 5 * 60_000;

export type ScheduledClassesQuery = PagedQuery<ScheduledClassPage & { windowStart: CairoTime }>;

/** Each fetch starts its window at the current time. The key leaves it out, so it works offline. */
export function useScheduledClasses(
  kind: ScheduledClassKind,
  filters: GymFilters,
): ScheduledClassesQuery {
  const api = useApi();
  const { clock } = useDependencies();
  const { toCairoTime } = useCurrentTime();

  return useInfiniteQuery({
    queryKey: queryKeys.public.scheduledClasses(kind, filters),
    initialPageParam: null as ScheduledClassPageParam | null,
    queryFn: async ({ pageParam }) => {
      const windowStart =
        pageParam?.windowStart ?? toCairoTime(clock.getCurrentTime().toISOString());
      const cursor = pageParam?.cursor;
      const page = await fetchScheduledClasses(api, kind, filters, { windowStart, cursor });
      return { ...page, windowStart };
    },
    getNextPageParam: ({ windowStart, nextCursor }) =>
      nextCursor === null ? null : { windowStart, cursor: nextCursor },
    enabled: useIsFocused(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
