import { useNavigation } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { useMemo, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { AccountGateContext, type AccountGate } from "@/context/account-gate-context";
import { useToasts } from "@/context/toast-context";
import type { StoreState } from "@/store/create-store";

export function AccountGateProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore<StoreState>();
  const { showError } = useToasts();
  const pendingActionRef = useRef<(() => void) | null>(null);

  const accountGate = useMemo<AccountGate>(
    () => ({
      requireAccount: (action) => {
        if (!onlineManager.isOnline()) return showError(t("common.errors.offline"));
        if (store.getState().authSession.token !== null) return action();
        pendingActionRef.current = action;
        navigation.navigate("SignIn");
      },
      takePendingAction: () => {
        const action = pendingActionRef.current;
        pendingActionRef.current = null;
        return action;
      },
    }),
    [navigation, showError, store, t],
  );

  return <AccountGateContext value={accountGate}>{children}</AccountGateContext>;
}
