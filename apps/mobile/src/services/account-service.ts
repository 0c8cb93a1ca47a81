import { readBody, type ApiClient } from "@/lib/api-client";
import type { AccountDeletion, User, UserUpdate } from "@/types/api.generated";

export function fetchCurrentUser(api: ApiClient): Promise<User> {
  return readBody(api.GET("/me"));
}

export function updateCurrentUser(api: ApiClient, body: UserUpdate): Promise<User> {
  return readBody(api.PATCH("/me", { body }));
}

export function deleteAccount(api: ApiClient, body: AccountDeletion): Promise<void> {
  return readBody(api.DELETE("/me", { body }));
}
