import { type ApiClient, readBody } from "@/lib/api-client";
import type { Visit, VisitInput } from "@/types/api.generated";

export function verifyVisit(api: ApiClient, id: string, body: VisitInput): Promise<Visit> {
  return readBody(api.POST("/gyms/{id}/visits", { params: { path: { id } }, body }));
}

export async function fetchUnusedVisits(api: ApiClient): Promise<Visit[]> {
  return (await readBody(api.GET("/me/visits"))).items;
}
