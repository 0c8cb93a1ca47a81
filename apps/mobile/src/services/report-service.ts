import { readBody, type ApiClient } from "@/lib/api-client";
import type { ReportInput, SupportContact } from "@/types/api.generated";

export function createReport(api: ApiClient, body: ReportInput): Promise<void> {
  return readBody(api.POST("/reports", { body }));
}

export function fetchSupportContact(api: ApiClient): Promise<SupportContact> {
  return readBody(api.GET("/support-contact"));
}
