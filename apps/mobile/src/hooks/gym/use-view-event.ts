import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useApi } from "@/context/api-context";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { useDependencies } from "@/context/dependencies-context";
import { addViewedGymId, readViewedGymIds } from "@/lib/view-log";
import { sendGymEvent } from "@/services/gym-service";
import { useIsOffline } from "@/hooks/ui/use-is-offline";

/** Counts a view at most once for this device, gym and Cairo date. */
export function useViewEvent(gymId: string): void {
  const api = useApi();
  const { storage } = useDependencies();
  const today = useCurrentTime().now.date;
  const isOffline = useIsOffline();

  const { mutate: sendView } = useMutation({
    // Mutations of one scope run one after another, so two screens cannot both find the log empty.
    scope: { id: "viewLog" },
    mutationFn: async (view: { gymId: string; date: string }) => {
      if ((await readViewedGymIds(storage, view.date)).includes(view.gymId)) return;
      // The log is written first: a request whose response is lost may have been counted.
      await addViewedGymId(storage, view.date, view.gymId);
      await sendGymEvent(api, view.gymId, { kind: "view" });
    },
  });

  useEffect(() => {
    if (!isOffline) sendView({ gymId, date: today });
  }, [gymId, today, isOffline, sendView]);
}
