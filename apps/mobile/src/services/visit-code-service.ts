import { type ApiClient, readBody } from "@/lib/api-client";
import type { VisitCode } from "@/types/api.generated";

export function fetchVisitCode(api: ApiClient, id: string): Promise<VisitCode> {
  return readBody(api.GET("/gyms/{id}/visit-code", { params: { path: { id } } }));
}

export function regenerateVisitCode(api: ApiClient, id: string): Promise<VisitCode> {
  return readBody(api.POST("/gyms/{id}/visit-code", { params: { path: { id } } }));
}
