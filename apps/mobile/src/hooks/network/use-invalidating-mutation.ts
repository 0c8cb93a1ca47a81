import {
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";
import { isConnectionError } from "@/lib/api-error";

export interface AffectedQueries {
  /** The mutation stays pending until these are refetched, so that its screen shows the result. */
  awaitedKeys: QueryKey[];
  backgroundKeys: QueryKey[];
}

export type InvalidatingMutationOptions<Result, Variables> = Omit<
  UseMutationOptions<Result, Error, Variables>,
  "onSettled"
>;

/**
 * A mutation that invalidates queries after a failure too: a refusal often means that the cached
 * data is outdated, and a request without a response may have been saved.
 */
export function useInvalidatingMutation<Result, Variables = void>(
  { awaitedKeys, backgroundKeys }: AffectedQueries,
  options: InvalidatingMutationOptions<Result, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();

  async function invalidateQueries(keys: QueryKey[]): Promise<void> {
    await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  }

  return useMutation({
    ...options,
    onSettled: async (_result, error) => {
      void invalidateQueries(backgroundKeys);
      const pendingRefetch = invalidateQueries(awaitedKeys);
      // Without a connection, waiting would delay the error message by a second timeout.
      if (!isConnectionError(error)) await pendingRefetch;
    },
  });
}
