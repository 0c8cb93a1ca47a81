import { focusManager, onlineManager, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useApi } from "@/context/api-context";
import { useDependencies } from "@/context/dependencies-context";
import { useIsOffline } from "@/hooks/ui/use-is-offline";
import { queryKeys } from "@/lib/query-keys";
import { fetchHealth } from "@/services/reference-service";

const PROBE_INTERVAL_MS = 5000;

/** Tells TanStack Query about connectivity and focus, which it cannot detect on a phone. */
export function useNetworkMonitor(): void {
  const api = useApi();
  const { connectivity } = useDependencies();

  useEffect(
    () => connectivity.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState === "active"),
    );
    return () => subscription.remove();
  }, []);

  // No device event says that an unreachable server is back. Any response ends the offline state.
  useQuery({
    queryKey: queryKeys.health,
    queryFn: () => fetchHealth(api),
    enabled: useIsOffline(),
    refetchInterval: PROBE_INTERVAL_MS,
    // With data that is never stale, the first probe waits for the interval too. An immediate one
    // would start a loop with any request that keeps failing while the probe succeeds.
    initialData: null,
    staleTime: Infinity,
  });
}
