import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useSavedGyms } from "@/hooks/saved/use-saved-gyms";
import { useIsOffline } from "@/hooks/ui/use-is-offline";
import { useLanguage } from "@/i18n/use-language";
import { queryKeys } from "@/lib/query-keys";
import { useCurrentUser, useUpdateCurrentUser } from "./use-current-user";
import { useIsSignedIn } from "./use-is-signed-in";

/** Synchronizes the device with the account on the server, whichever screen is open. */
export function useAccountSynchronization(): void {
  // This makes Saved readable offline even if the tab was never opened.
  useSavedGyms();
  useLocaleSynchronization();
  useReviewReset();
}

/** The server writes emails in the user's `locale`. */
function useLocaleSynchronization(): void {
  const serverLocale = useCurrentUser()?.locale;
  const locale = useLanguage();
  const isOffline = useIsOffline();
  const { mutate: updateUser } = useUpdateCurrentUser({ isAutomatic: true });

  useEffect(() => {
    if (serverLocale !== undefined && serverLocale !== locale && !isOffline) updateUser({ locale });
  }, [serverLocale, locale, isOffline, updateUser]);
}

/** Review lists depend on the token: they omit blocked users, and fail when it has expired. */
function useReviewReset(): void {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const wasSignedInRef = useRef(isSignedIn);

  useEffect(() => {
    if (wasSignedInRef.current === isSignedIn) return;
    wasSignedInRef.current = isSignedIn;
    void queryClient.resetQueries({ queryKey: queryKeys.public.reviews });
  }, [isSignedIn, queryClient]);
}
