import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { isConnectionError } from "@/lib/api-error";
import { queryKeys } from "@/lib/query-keys";

/** A mutation that refreshes every query which can hold a coach or a link to a gym. */
export function useCoachMutation<Result, Variables = void>(
  options: Pick<UseMutationOptions<Result, Error, Variables>, "mutationFn" | "onSuccess">,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    // A refusal also refreshes: it often means that the other side has changed the link.
    onSettled: async (_result, error) => {
      if (isConnectionError(error)) return;
      void queryClient.invalidateQueries({ queryKey: queryKeys.public.all });
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.account.listings }),
        queryClient.invalidateQueries({ queryKey: queryKeys.account.coachProfile }),
      ]);
    },
  });
}
