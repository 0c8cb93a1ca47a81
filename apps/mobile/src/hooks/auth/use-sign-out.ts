import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useApi } from "@/context/api-context";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import { removeAccountData } from "@/lib/account-data";
import { queryKeys } from "@/lib/query-keys";
import { deleteAccount } from "@/services/account-service";
import { revokeToken } from "@/services/auth-service";
import { endAuthSession } from "@/store/auth-session-slice";
import { useStoreSelector } from "@/store/use-store-selector";
import type { AccountDeletion } from "@/types/api.generated";

function useLocalSignOut(): () => void {
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const { storage } = useDependencies();
  return () => {
    void removeAccountData(queryClient, storage);
    dispatch(endAuthSession());
  };
}

/** Returns the function that signs out. It does not wait for the server, so it works offline. */
export function useSignOut(): () => void {
  const api = useApi();
  const token = useStoreSelector((state) => state.authSession.token);
  const signOutLocally = useLocalSignOut();
  return () => {
    signOutLocally();
    // After a failure no copy of the token remains, and the server lets it expire.
    if (token !== null) revokeToken(api, token).catch(() => {});
  };
}

export function useDeleteAccount(): UseMutationResult<void, Error, AccountDeletion> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { showSuccess } = useToasts();
  const signOutLocally = useLocalSignOut();
  return useMutation({
    mutationFn: (deletion) => deleteAccount(api, deletion),
    onSuccess: () => {
      signOutLocally();
      // The user's gyms, reviews and coach profile are deleted too.
      void queryClient.invalidateQueries({ queryKey: queryKeys.public.all });
      showSuccess(t("account.deletion.done"));
    },
  });
}
