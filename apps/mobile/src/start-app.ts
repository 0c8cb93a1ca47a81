import { onlineManager, type QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { loadAsync as loadFonts } from "expo-font";
import type { i18n as I18n } from "i18next";
import type { AppDependencies } from "@/adapters/app-dependencies";
import { getDirection } from "@/domain/language";
import { createI18n } from "@/i18n/create-i18n";
import { createApiClient, type ApiClient } from "@/lib/api-client";
import { createQueryClient } from "@/lib/query-client";
import { queryKeys } from "@/lib/query-keys";
import { createPersistOptions } from "@/lib/query-persistence";
import { expireAuthSession } from "@/store/auth-session-slice";
import { createStore, type Store } from "@/store/create-store";
import { loadStoreState, persistStore } from "@/store/store-persistence";
import { FONT_ASSETS } from "@/theme/fonts";

export interface AppRuntime {
  api: ApiClient;
  i18n: I18n;
  queryClient: QueryClient;
  store: Store;
}

/** Reads everything that the first screen needs from the device, behind the splash screen. */
export async function startApp(dependencies: AppDependencies): Promise<AppRuntime> {
  const store = createStore(await loadStoreState(dependencies));
  persistStore(store, dependencies);

  const initialLanguage = store.getState().preferences.language;
  const i18n = createI18n(initialLanguage);
  store.subscribe(() => {
    const { language } = store.getState().preferences;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  const api = createApiClient({
    baseUrl: dependencies.apiBaseUrl,
    fetch: dependencies.fetch,
    getToken: () => store.getState().authSession.token,
    onTokenRejected: () => store.dispatch(expireAuthSession()),
    onReachabilityChange: (isServerReachable) => onlineManager.setOnline(isServerReachable),
  });

  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions(dependencies.storage, () =>
    queryKeys.public.gymList({ ...store.getState().filters, query: "" }),
  );

  // The app still works with the other direction, system fonts or an empty cache.
  await Promise.allSettled([
    dependencies.localization.applyLayoutDirection(getDirection(initialLanguage)),
    loadFonts(FONT_ASSETS),
    persistQueryClientRestore({ ...persistOptions, queryClient }),
  ]);
  persistQueryClientSubscribe({ ...persistOptions, queryClient });

  return { api, i18n, queryClient, store };
}
