import type { UseMutationResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import type { ReplyTarget } from "@/domain/reply";
import {
  type AffectedQueries,
  useInvalidatingMutation,
} from "@/hooks/network/use-invalidating-mutation";
import { queryKeys } from "@/lib/query-keys";
import { deleteReply, saveReply } from "@/services/reply-service";
import type { Reply } from "@/types/api.generated";

const AFFECTED_QUERIES: AffectedQueries = {
  awaitedKeys: [queryKeys.public.reviews],
  // A gym's statistics hold its number of reviews without a reply.
  backgroundKeys: [queryKeys.account.listings],
};

export function useSaveReply(target: ReplyTarget): UseMutationResult<Reply, Error, Reply> {
  const api = useApi();
  return useInvalidatingMutation(AFFECTED_QUERIES, {
    mutationFn: (reply) => saveReply(api, target, reply),
  });
}

export function useDeleteReply(): UseMutationResult<void, Error, ReplyTarget> {
  const api = useApi();
  return useInvalidatingMutation(AFFECTED_QUERIES, {
    mutationFn: (target) => deleteReply(api, target),
  });
}
