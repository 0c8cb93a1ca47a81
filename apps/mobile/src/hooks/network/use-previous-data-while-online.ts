import { keepPreviousData } from "@tanstack/react-query";
import { useIsOffline } from "@/hooks/ui/use-is-offline";

/**
 * The `placeholderData` that keeps the previous results on screen while new ones load. Offline it
 * keeps none, because they would be read as the results of the new filters.
 */
export function usePreviousDataWhileOnline(): typeof keepPreviousData | undefined {
  return useIsOffline() ? undefined : keepPreviousData;
}
