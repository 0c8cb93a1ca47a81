import { combineSlices, configureStore, type EnhancedStore } from "@reduxjs/toolkit";
import { authSessionSlice } from "./auth-session-slice";
import { filtersSlice } from "./filters-slice";
import { preferencesSlice } from "./preferences-slice";

const rootReducer = combineSlices(authSessionSlice, filtersSlice, preferencesSlice);

export type StoreState = ReturnType<typeof rootReducer>;
export type Store = EnhancedStore<StoreState>;

export function createStore(preloadedState: StoreState): Store {
  return configureStore({ reducer: rootReducer, preloadedState });
}
