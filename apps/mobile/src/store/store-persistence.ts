import type { AppDependencies } from "@/adapters/app-dependencies";
import { getDirection } from "@/domain/language";
import { readStoredValue, STORAGE_KEYS, writeStoredValue } from "@/lib/stored-value";
import type { Store, StoreState } from "./create-store";
import { filtersSlice, filtersStateSchema } from "./filters-slice";
import { preferencesSchema, preferencesSlice } from "./preferences-slice";

export async function loadStoreState(dependencies: AppDependencies): Promise<StoreState> {
  const { storage, tokenStorage, localization } = dependencies;
  const [token, filters, preferences] = await Promise.all([
    tokenStorage.getToken(),
    readStoredValue(storage, STORAGE_KEYS.filters, filtersStateSchema),
    readStoredValue(storage, STORAGE_KEYS.preferences, preferencesSchema),
  ]);
  return {
    authSession: { token, isExpired: false },
    filters: filters ?? filtersSlice.getInitialState(),
    preferences: preferences ?? {
      ...preferencesSlice.getInitialState(),
      language: localization.getDeviceLanguage(),
    },
  };
}

/** Writes each slice to the device when it changes. */
export function persistStore(store: Store, dependencies: AppDependencies): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    void saveChanges(previousState, state, dependencies);
    previousState = state;
  });
}

async function saveChanges(
  previousState: StoreState,
  { authSession, filters, preferences }: StoreState,
  { storage, tokenStorage, localization }: AppDependencies,
): Promise<void> {
  const { token } = authSession;
  if (token !== previousState.authSession.token) {
    await (token === null ? tokenStorage.removeToken() : tokenStorage.setToken(token));
  }
  if (filters !== previousState.filters) {
    await writeStoredValue(storage, STORAGE_KEYS.filters, filters);
  }
  if (preferences !== previousState.preferences) {
    await writeStoredValue(storage, STORAGE_KEYS.preferences, preferences);
    // A new direction reloads the app, so the language has to be stored first.
    await localization.applyLayoutDirection(getDirection(preferences.language));
  }
}
