import { type ApiClient, readBody } from "@/lib/api-client";
import type { GymStatistics } from "@/types/api.generated";

export function fetchStatistics(
  api: ApiClient,
  id: string,
  dayCount: number,
): Promise<GymStatistics> {
  return readBody(
    api.GET("/gyms/{id}/statistics", { params: { path: { id }, query: { dayCount } } }),
  );
}
