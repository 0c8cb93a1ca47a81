import { useNavigation } from "@react-navigation/native";
import { onlineManager, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useStore } from "react-redux";
import { AccountGateContext, type AccountGate } from "@/context/account-gate-context";
import { useToasts } from "@/context/toast-context";
import { useAccountSynchronization } from "@/hooks/auth/use-account-synchronization";
import { useReauthentication } from "@/hooks/auth/use-reauthentication";
import { queryKeys } from "@/lib/query-keys";
import type { StoreState } from "@/store/create-store";
import type { User } from "@/types/api.generated";

export function AccountGateProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const store = useStore<StoreState>();
  const { showError } = useToasts();
  const pendingActionRef = useRef<(() => void) | null>(null);
  const [discardCount, setDiscardCount] = useState(0);

  // Every opening replaces the action, so one from a cancelled sign-in never runs.
  const openSignInFor = useCallback(
    (action: (() => void) | null) => {
      pendingActionRef.current = action;
      navigation.navigate("SignIn");
    },
    [navigation],
  );

  const accountGate = useMemo<AccountGate>(
    () => ({
      requireAccount: (action) => {
        if (!onlineManager.isOnline()) return showError(t("common.errors.offline"));
        const isSignedIn = store.getState().authSession.token !== null;
        if (isSignedIn && !isDisplayNameMissing(queryClient)) action();
        else openSignInFor(action);
      },
      openSignIn: () => openSignInFor(null),
      completeSignIn: () => {
        Keyboard.dismiss();
        navigation.goBack();
        pendingActionRef.current?.();
      },
      discardOpenScreens: () => setDiscardCount((count) => count + 1),
    }),
    [navigation, openSignInFor, queryClient, showError, store, t],
  );

  // The changed key below has remounted the screens, so no changed form can prevent this reset.
  useEffect(() => {
    if (discardCount === 0) return;
    navigation.reset({ routes: [{ name: "Tabs", params: { screen: "Account" } }] });
    if (isDisplayNameMissing(queryClient)) openSignInFor(null);
  }, [discardCount, navigation, openSignInFor, queryClient]);

  useAccountSynchronization();
  useReauthentication(accountGate.openSignIn);

  return (
    <AccountGateContext key={discardCount} value={accountGate}>
      {children}
    </AccountGateContext>
  );
}

function isDisplayNameMissing(queryClient: QueryClient): boolean {
  return queryClient.getQueryData<User>(queryKeys.account.user)?.displayName === null;
}
