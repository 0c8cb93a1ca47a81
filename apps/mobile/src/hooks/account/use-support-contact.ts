import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { queryKeys } from "@/lib/query-keys";
import { fetchSupportContact } from "@/services/reference-service";
import type { SupportContact } from "@/types/api.generated";

export function useSupportContact(): UseQueryResult<SupportContact> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.reference.support,
    queryFn: () => fetchSupportContact(api),
  });
}
