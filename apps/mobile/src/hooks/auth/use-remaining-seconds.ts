import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useSyncExternalStore } from "react";
import { useDependencies } from "@/context/dependencies-context";

const POLL_INTERVAL_MS = 250;

function subscribeToTimer(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Reads the clock instead of counting ticks, because timers stop while the mail app is open. */
export function useRemainingSeconds(endTime: Date): number {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToTimer, () =>
    Math.max(0, differenceInSeconds(endTime, clock.getCurrentTime(), { roundingMethod: "ceil" })),
  );
}
