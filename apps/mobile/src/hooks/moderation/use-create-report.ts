import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { queryKeys } from "@/lib/query-keys";
import { createReport } from "@/services/report-service";
import type { ReportInput } from "@/types/api.generated";

export function useCreateReport(): UseMutationResult<void, Error, ReportInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => createReport(api, input),
    // A moderator reports content in order to act on it in the queue.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.account.moderation }),
  });
}
