import { useNavigation } from "@react-navigation/native";
import {
  type MutationCacheNotifyEvent,
  partialMatchKey,
  type QueryCacheNotifyEvent,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "react-redux";
import { hasErrorCode } from "@/lib/api-error";
import { queryKeys } from "@/lib/query-keys";
import type { StackRoutes } from "@/navigation/routes";
import type { StoreState } from "@/store/create-store";

/** The screens that work without an account. */
const BROWSING_ROUTES: string[] = [
  "Tabs",
  "GymDetail",
  "GymPhotos",
  "GymReviews",
  "CoachDetail",
] satisfies (keyof StackRoutes)[];

function isRejectedWrite(event: MutationCacheNotifyEvent): boolean {
  if (event.type !== "updated" || event.action.type !== "error") return false;
  return hasErrorCode(event.action.error, "unauthorized") && !event.mutation.meta?.isAutomatic;
}

/** True when an account query fails, or mounts with nothing to show. */
function isBlockedRead({ query, ...event }: QueryCacheNotifyEvent): boolean {
  if (!partialMatchKey(query.queryKey, queryKeys.account.all)) return false;
  if (event.type === "observerAdded") return query.state.data === undefined;
  return event.type === "updated" && event.action.type === "error";
}

/**
 * After the token has expired, calls `openSignIn` for every write, and for a read on a screen that
 * needs the account. The screen stays mounted under Sign in, so its form keeps its values.
 */
export function useReauthentication(openSignIn: () => void): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const store = useStore<StoreState>();

  useEffect(() => {
    function requestSignIn(exemptRoutes: string[]): void {
      if (!store.getState().authSession.isExpired) return;
      // The state is undefined until the first navigation.
      const routeName = navigation.getState()?.routes.at(-1)?.name ?? "Tabs";
      if (routeName !== "SignIn" && !exemptRoutes.includes(routeName)) openSignIn();
    }

    const unsubscribeFromWrites = queryClient.getMutationCache().subscribe((event) => {
      if (isRejectedWrite(event)) requestSignIn([]);
    });
    const unsubscribeFromReads = queryClient.getQueryCache().subscribe((event) => {
      if (isBlockedRead(event)) requestSignIn(BROWSING_ROUTES);
    });
    return () => {
      unsubscribeFromWrites();
      unsubscribeFromReads();
    };
  }, [navigation, queryClient, store, openSignIn]);
}
