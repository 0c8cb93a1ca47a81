import { useApi } from "@/context/api-context";
import {
  type AffectedQueries,
  useInvalidatingMutation,
} from "@/hooks/network/use-invalidating-mutation";
import { queryKeys } from "@/lib/query-keys";
import {
  banUser,
  dismissReport,
  removeContent,
  restoreGym,
  suspendGym,
  unbanUser,
} from "@/services/moderation-service";
import type { BanInput } from "@/types/api.generated";

const AFFECTED_QUERIES: AffectedQueries = {
  awaitedKeys: [queryKeys.account.all],
  backgroundKeys: [queryKeys.public.all],
};

interface ModeratorActions {
  dismissReport: (reportId: string) => Promise<void>;
  removeContent: (reportId: string, contentHash: string) => Promise<void>;
  suspendGym: (gymId: string, reason: string) => Promise<void>;
  restoreGym: (gymId: string) => Promise<void>;
  banUser: (userId: string, input: BanInput) => Promise<void>;
  unbanUser: (userId: string) => Promise<void>;
  isPending: boolean;
}

/** Each action settles when the moderation lists are current. */
export function useModeratorActions(): ModeratorActions {
  const api = useApi();
  const { mutateAsync, isPending } = useInvalidatingMutation(AFFECTED_QUERIES, {
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
  });

  return {
    dismissReport: (reportId) => mutateAsync(() => dismissReport(api, reportId)),
    removeContent: (reportId, contentHash) =>
      mutateAsync(() => removeContent(api, reportId, contentHash)),
    suspendGym: (gymId, reason) => mutateAsync(() => suspendGym(api, gymId, reason)),
    restoreGym: (gymId) => mutateAsync(() => restoreGym(api, gymId)),
    banUser: (userId, input) => mutateAsync(() => banUser(api, userId, input)),
    unbanUser: (userId) => mutateAsync(() => unbanUser(api, userId)),
    isPending,
  };
}
