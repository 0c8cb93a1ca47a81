import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { Connectivity } from "@/adapters/connectivity";

/** Call it once: `NetInfo.configure` removes existing listeners. */
export function createNativeConnectivity(): Connectivity {
  // The default probe polls Google. The app's own failed requests reveal an unreachable server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) => {
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      // iOS reports no network changes while the app is in the background.
      const appStateSubscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active") void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
