import { QueryClient } from "@tanstack/react-query";
import { isServerError } from "./api-error";
import { queryKeys } from "./query-keys";

const MINUTE_MS = 60_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        // Cached data never expires by age, because it is what the app shows offline.
        gcTime: Infinity,
        // The default pauses a request while offline. A failure gives the screen a state to show.
        networkMode: "always",
        refetchOnReconnect: true,
        retry: (failureCount, error) => isServerError(error) && failureCount < 1,
      },
      // The default would hold a write while offline and replay it later.
      mutations: { networkMode: "always" },
    },
  });
  queryClient.setQueryDefaults(queryKeys.reference.all, { staleTime: 60 * MINUTE_MS });
  return queryClient;
}
