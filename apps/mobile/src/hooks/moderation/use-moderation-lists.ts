import { useInfiniteQuery } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import type { ApiClient } from "@/lib/api-client";
import { PAGING_OPTIONS, type Cursor, type Page, type PagedQuery } from "@/lib/paging";
import { queryKeys } from "@/lib/query-keys";
import {
  fetchBannedUsers,
  fetchOpenReports,
  fetchSuspendedGyms,
} from "@/services/moderation-service";
import type { BannedUserPage, ReportPage, SuspendedGymPage } from "@/types/api.generated";

export function useOpenReports(): PagedQuery<ReportPage> {
  return useModerationList("reports", fetchOpenReports);
}

export function useSuspendedGyms(): PagedQuery<SuspendedGymPage> {
  return useModerationList("suspendedGyms", fetchSuspendedGyms);
}

export function useBannedUsers(): PagedQuery<BannedUserPage> {
  return useModerationList("bannedUsers", fetchBannedUsers);
}

function useModerationList<Item>(
  listName: string,
  fetchPage: (api: ApiClient, cursor: Cursor) => Promise<Page<Item>>,
): PagedQuery<Page<Item>> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.account.moderationList(listName),
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    enabled: useIsSignedIn(),
    // Other moderators change the same lists.
    staleTime: 0,
  });
}
