import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { usePreviousDataWhileOnline } from "@/hooks/network/use-previous-data-while-online";
import { PAGING_OPTIONS, type PagedQuery } from "@/lib/paging";
import { queryKeys } from "@/lib/query-keys";
import { fetchCoach, fetchCoachReviews, searchCoaches } from "@/services/coach-service";
import type { Coach, CoachPage, CoachReviewPage } from "@/types/api.generated";

export function useCoachSearch(query: string): PagedQuery<CoachPage> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.public.coachSearch(query),
    queryFn: ({ pageParam }) => searchCoaches(api, query, pageParam),
    placeholderData: usePreviousDataWhileOnline(),
  });
}

export function useCoach(coachId: string): UseQueryResult<Coach> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.public.coach(coachId),
    queryFn: () => fetchCoach(api, coachId),
  });
}

export function useCoachReviews(coachId: string): PagedQuery<CoachReviewPage> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.public.coachReviews(coachId),
    queryFn: ({ pageParam }) => fetchCoachReviews(api, coachId, pageParam),
  });
}
