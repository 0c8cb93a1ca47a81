import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { getCairoTime, type CairoTime } from "@/domain/cairo-time";
import { queryKeys } from "@/lib/query-keys";
import { fetchTimeZone } from "@/services/reference-service";
import { useApi } from "./api-context";
import { createRequiredContext } from "./create-required-context";
import { useDependencies } from "./dependencies-context";

const MINUTE_MS = 60_000;

interface CurrentTime {
  instant: Date;
  now: CairoTime;
  /** Converts an ISO timestamp from the server. */
  toCairoTime: (timestamp: string) => CairoTime;
}

const [CurrentTimeContext, useCurrentTimeContext] =
  createRequiredContext<CurrentTime>("CurrentTimeContext");

/** The caller renders again each minute, so call it in the smallest component that needs it. */
export const useCurrentTime = useCurrentTimeContext;

/** The app's one timer. It ticks at each full minute, and on return to the foreground. */
export function CurrentTimeProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useApi();
  const { clock } = useDependencies();
  const [instant, setInstant] = useState(clock.getCurrentTime);
  const { data: timeZone } = useQuery({
    queryKey: queryKeys.reference.timeZone,
    queryFn: () => fetchTimeZone(api),
  });

  useEffect(() => {
    const readClock = (): void => setInstant(clock.getCurrentTime());
    const timer = setTimeout(readClock, MINUTE_MS - (instant.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener("change", readClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, instant]);

  const currentTime = useMemo<CurrentTime>(
    () => ({
      instant,
      now: getCairoTime(instant, timeZone),
      toCairoTime: (timestamp) => getCairoTime(new Date(timestamp), timeZone),
    }),
    [instant, timeZone],
  );
  return <CurrentTimeContext value={currentTime}>{children}</CurrentTimeContext>;
}
