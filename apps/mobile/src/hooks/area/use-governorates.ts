import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useLanguage } from "@/i18n/use-language";
import { queryKeys } from "@/lib/query-keys";
import { fetchGovernorates } from "@/services/reference-service";
import type { Governorate } from "@/types/api.generated";
import { getAreaNames, type Area } from "@/domain/area";

export function useGovernorates(): UseQueryResult<Governorate[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.reference.governorates,
    queryFn: () => fetchGovernorates(api),
  });
}

/** Returns the names of the district and the governorate in the interface language. */
export function useAreaNames(area: Area): string[] {
  return getAreaNames(area, useGovernorates().data ?? [], useLanguage());
}
