import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import type { ReplyTarget } from "@/domain/reply";
import { queryKeys } from "@/lib/query-keys";
import { deleteReply, saveReply } from "@/services/reply-service";
import type { Reply } from "@/types/api.generated";

export function useSaveReply(target: ReplyTarget): UseMutationResult<Reply, Error, Reply> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reply) => saveReply(api, target, reply),
    onSuccess: () => refreshReplies(queryClient),
  });
}

export function useDeleteReply(): UseMutationResult<void, Error, ReplyTarget> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (target) => deleteReply(api, target),
    onSuccess: () => refreshReplies(queryClient),
  });
}

function refreshReplies(queryClient: QueryClient): Promise<void> {
  // A gym's statistics hold its number of reviews without a reply.
  void queryClient.invalidateQueries({ queryKey: queryKeys.account.listings });
  return queryClient.invalidateQueries({ queryKey: queryKeys.public.reviews });
}
