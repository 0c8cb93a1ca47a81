import { readBody, type ApiClient } from "@/lib/api-client";
import type { GymStatistics, VisitCode } from "@/types/api.generated";

export function fetchStatistics(
  api: ApiClient,
  id: string,
  dayCount: number,
): Promise<GymStatistics> {
  return readBody(
    api.GET("/gyms/{id}/statistics", { params: { path: { id }, query: { dayCount } } }),
  );
}

export function fetchVisitCode(api: ApiClient, id: string): Promise<VisitCode> {
  return readBody(api.GET("/gyms/{id}/visit-code", { params: { path: { id } } }));
}

export function regenerateVisitCode(api: ApiClient, id: string): Promise<VisitCode> {
  return readBody(api.POST("/gyms/{id}/visit-code", { params: { path: { id } } }));
}
