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
import { blockReviewer, deleteBlock, fetchBlocks } from "@/services/block-service";
import type { BlockPage, ReviewPage } from "@/types/api.generated";

const AFFECTED_QUERIES: AffectedQueries = {
  awaitedKeys: [queryKeys.account.blockedUsers],
  backgroundKeys: [queryKeys.public.reviews, queryKeys.account.listings],
};

interface BlockedReviewer {
  reviewId: string;
  displayName: string;
}

export function useBlocks(): PagedQuery<BlockPage> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.account.blockedUsers,
    queryFn: ({ pageParam }) => fetchBlocks(api, pageParam),
    enabled: useIsSignedIn(),
  });
}

export function useBlockReviewer(): UseMutationResult<void, Error, BlockedReviewer> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useInvalidatingMutation(AFFECTED_QUERIES, {
    mutationFn: ({ reviewId }) => blockReviewer(api, reviewId),
    onSuccess: (_result, { displayName }) => removeCachedReviews(queryClient, displayName),
  });
}

export function useDeleteBlock(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useInvalidatingMutation(AFFECTED_QUERIES, {
    mutationFn: (blockId) => deleteBlock(api, blockId),
  });
}

/** A review has no author id, so this compares names. The refetch restores a namesake's reviews. */
function removeCachedReviews(queryClient: QueryClient, displayName: string): void {
  queryClient.setQueriesData<InfiniteData<ReviewPage>>(
    { queryKey: queryKeys.public.reviews },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter((review) => review.displayName !== displayName),
        })),
      },
  );
}
