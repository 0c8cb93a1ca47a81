import { type ApiClient, readBody } from "@/lib/api-client";
import type { ReportInput } from "@/types/api.generated";

export function createReport(api: ApiClient, body: ReportInput): Promise<void> {
  return readBody(api.POST("/reports", { body }));
}
