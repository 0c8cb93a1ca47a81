import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { PAGING_OPTIONS, type PagedQuery } from "@/lib/paging";
import { queryKeys } from "@/lib/query-keys";
import { blockReviewer, deleteBlock, fetchBlocks } from "@/services/block-service";
import type { BlockPage, ReviewPage } from "@/types/api.generated";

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
  return useMutation({
    mutationFn: ({ reviewId }) => blockReviewer(api, reviewId),
    onSuccess: (_result, { displayName }) => removeCachedReviews(queryClient, displayName),
    onSettled: () => void invalidateBlockQueries(queryClient),
  });
}

export function useDeleteBlock(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (blockId) => deleteBlock(api, blockId),
    onSettled: () => invalidateBlockQueries(queryClient),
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

function invalidateBlockQueries(queryClient: QueryClient): Promise<unknown> {
  const affectedKeys = [
    queryKeys.account.blockedUsers,
    queryKeys.public.reviews,
    queryKeys.account.listings,
    queryKeys.account.coachProfileReviews,
  ];
  return Promise.all(affectedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
