import type { QueryClient } from "@tanstack/react-query";
import type { KeyValueStorage } from "@/adapters/storage";
import { queryKeys } from "./query-keys";
import { STORAGE_KEYS } from "./stored-value";

/** Every other storage key belongs to the account, so a new key is removed by default. */
const DEVICE_KEYS: string[] = [
  STORAGE_KEYS.preferences,
  STORAGE_KEYS.filters,
  STORAGE_KEYS.queryCache,
  STORAGE_KEYS.viewLog,
];

/** Removes the account's cached responses at once, and resolves when its drafts are removed too. */
export async function removeAccountData(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  queryClient.removeQueries({ queryKey: queryKeys.account.all });
  const accountKeys = Object.values(STORAGE_KEYS).filter((key) => !DEVICE_KEYS.includes(key));
  await Promise.all(accountKeys.map((key) => storage.removeItem(key)));
}
