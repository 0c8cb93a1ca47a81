import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { addSeconds } from "date-fns/addSeconds";
import { useStore } from "react-redux";
import { useAccountGate } from "@/context/account-gate-context";
import { useApi } from "@/context/api-context";
import { useDependencies } from "@/context/dependencies-context";
import { RESEND_DELAY_SECONDS } from "@/domain/sign-in-code";
import { useLanguage } from "@/i18n/use-language";
import { removeAccountData } from "@/lib/account-data";
import { hasErrorCode } from "@/lib/api-error";
import { queryKeys } from "@/lib/query-keys";
import { requestCode, verifyCode } from "@/services/auth-service";
import { startAuthSession } from "@/store/auth-session-slice";
import type { StoreState } from "@/store/create-store";
import type { CodeVerification, SignInResult, User } from "@/types/api.generated";

export interface SentCode {
  email: string;
  resendTime: Date;
}

/** The mutation takes an email address. */
export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const api = useApi();
  const locale = useLanguage();
  const { clock } = useDependencies();
  return useMutation({
    mutationFn: async (email) => {
      let resendDelaySeconds = RESEND_DELAY_SECONDS;
      try {
        await requestCode(api, { email, locale });
      } catch (error) {
        // An earlier request, perhaps one that timed out here, sent a code that is still valid.
        if (!hasErrorCode(error, "code_already_sent")) throw error;
        resendDelaySeconds = Number(error.params.retryAfterSeconds);
      }
      return { email, resendTime: addSeconds(clock.getCurrentTime(), resendDelaySeconds) };
    },
  });
}

export function useVerifyCode(): UseMutationResult<SignInResult, Error, CodeVerification> {
  const api = useApi();
  const queryClient = useQueryClient();
  const store = useStore<StoreState>();
  const { storage } = useDependencies();
  const { discardOpenScreens } = useAccountGate();
  return useMutation({
    mutationFn: (verification) => verifyCode(api, verification),
    onSuccess: async ({ token, user }) => {
      const { isExpired } = store.getState().authSession;
      const isOtherAccount = queryClient.getQueryData<User>(queryKeys.account.user)?.id !== user.id;
      if (isOtherAccount) await removeAccountData(queryClient, storage);
      queryClient.setQueryData(queryKeys.account.user, user);
      store.dispatch(startAuthSession(token));
      if (isOtherAccount && isExpired) discardOpenScreens();
    },
  });
}
