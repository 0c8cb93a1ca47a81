import type { UseMutationResult } from "@tanstack/react-query";
import {
  type AffectedQueries,
  type InvalidatingMutationOptions,
  useInvalidatingMutation,
} from "@/hooks/network/use-invalidating-mutation";
import { queryKeys } from "@/lib/query-keys";

const AFFECTED_QUERIES: AffectedQueries = {
  awaitedKeys: [queryKeys.account.listings, queryKeys.account.coachProfile],
  backgroundKeys: [queryKeys.public.all, queryKeys.account.savedGyms],
};

/** A write to a gym or a coach profile, which refreshes every query that can hold either. */
export function useListingMutation<Result, Variables = void>(
  options: InvalidatingMutationOptions<Result, Variables>,
): UseMutationResult<Result, Error, Variables> {
  return useInvalidatingMutation(AFFECTED_QUERIES, options);
}
