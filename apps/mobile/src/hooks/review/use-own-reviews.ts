import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import {
  type AffectedQueries,
  useInvalidatingMutation,
} from "@/hooks/network/use-invalidating-mutation";
import { type PagedQuery, PAGING_OPTIONS } from "@/lib/paging";
import { queryKeys } from "@/lib/query-keys";
import {
  createReview,
  deleteReview,
  fetchOwnReviews,
  updateReview,
} from "@/services/review-service";
import type { OwnReview, OwnReviewPage, ReviewInput, ReviewUpdate } from "@/types/api.generated";

const AFFECTED_QUERIES: AffectedQueries = {
  awaitedKeys: [],
  // Ratings appear in most public queries.
  backgroundKeys: [
    queryKeys.public.all,
    queryKeys.account.savedGymList,
    queryKeys.account.reviews,
    queryKeys.account.visits,
  ],
};

/** Shows a write in My reviews before the refetch ends. A null `review` removes the item. */
function setCachedReview(queryClient: QueryClient, id: string, review: OwnReview | null): void {
  const replaceItem = (page: OwnReviewPage): OwnReviewPage => ({
    ...page,
    items: page.items.flatMap((item) => (item.id === id ? (review ?? []) : item)),
  });
  queryClient.setQueryData<InfiniteData<OwnReviewPage>>(
    queryKeys.account.reviews,
    (data) => data && { ...data, pages: data.pages.map(replaceItem) },
  );
}

export function useOwnReviews(): PagedQuery<OwnReviewPage> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.account.reviews,
    queryFn: ({ pageParam }) => fetchOwnReviews(api, pageParam),
    enabled: useIsSignedIn(),
  });
}

export function useCreateReview(gymId: string): UseMutationResult<OwnReview, Error, ReviewInput> {
  const api = useApi();
  return useInvalidatingMutation(AFFECTED_QUERIES, {
    mutationFn: (input) => createReview(api, gymId, input),
  });
}

export function useUpdateReview(
  reviewId: string,
): UseMutationResult<OwnReview, Error, ReviewUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useInvalidatingMutation(AFFECTED_QUERIES, {
    mutationFn: (update) => updateReview(api, reviewId, update),
    onSuccess: (review) => setCachedReview(queryClient, reviewId, review),
  });
}

export function useDeleteReview(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useInvalidatingMutation(AFFECTED_QUERIES, {
    mutationFn: (reviewId) => deleteReview(api, reviewId),
    onSuccess: (_response, reviewId) => setCachedReview(queryClient, reviewId, null),
  });
}
