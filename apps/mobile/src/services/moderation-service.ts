import { readBody, type ApiClient } from "@/lib/api-client";
import type { Cursor } from "@/lib/paging";
import type { BanInput, BannedUserPage, ReportPage, SuspendedGymPage } from "@/types/api.generated";

export function fetchOpenReports(api: ApiClient, cursor: Cursor): Promise<ReportPage> {
  return readBody(api.GET("/moderation/reports", { params: { query: { cursor } } }));
}

export function dismissReport(api: ApiClient, id: string): Promise<void> {
  return readBody(api.POST("/moderation/reports/{id}/dismiss", { params: { path: { id } } }));
}

export function removeContent(
  api: ApiClient,
  reportId: string,
  contentHash: string,
): Promise<void> {
  const options = { params: { path: { id: reportId } }, body: { contentHash } };
  return readBody(api.POST("/moderation/reports/{id}/remove-content", options));
}

export function fetchSuspendedGyms(api: ApiClient, cursor: Cursor): Promise<SuspendedGymPage> {
  return readBody(api.GET("/moderation/suspended-gyms", { params: { query: { cursor } } }));
}

export function suspendGym(api: ApiClient, id: string, reason: string): Promise<void> {
  const options = { params: { path: { id } }, body: { reason } };
  return readBody(api.PUT("/moderation/suspended-gyms/{id}", options));
}

export function restoreGym(api: ApiClient, id: string): Promise<void> {
  return readBody(api.DELETE("/moderation/suspended-gyms/{id}", { params: { path: { id } } }));
}

export function fetchBannedUsers(api: ApiClient, cursor: Cursor): Promise<BannedUserPage> {
  return readBody(api.GET("/moderation/banned-users", { params: { query: { cursor } } }));
}

export function banUser(api: ApiClient, id: string, body: BanInput): Promise<void> {
  return readBody(api.PUT("/moderation/banned-users/{id}", { params: { path: { id } }, body }));
}

export function unbanUser(api: ApiClient, id: string): Promise<void> {
  return readBody(api.DELETE("/moderation/banned-users/{id}", { params: { path: { id } } }));
}
