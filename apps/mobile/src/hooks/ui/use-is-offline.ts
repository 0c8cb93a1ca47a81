import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** True when the phone has no network or the last request did not reach the server. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
