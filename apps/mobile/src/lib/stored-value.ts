import type { z } from "zod";
import type { KeyValueStorage } from "@/adapters/storage";

/** Every key in the device's key-value storage. */
export const STORAGE_KEYS = {
  preferences: "gawla.preferences",
  filters: "gawla.filters",
  queryCache: "gawla.queryCache",
  viewLog: "gawla.viewLog",
  coachProfileDraft: "gawla.coachProfileDraft",
  reviewDrafts: "gawla.reviewDrafts",
  pendingScan: "gawla.pendingScan",
  pendingPhotoSelection: "gawla.pendingPhotoSelection",
} as const;

type StorageKey = (typeof STORAGE_KEYS)[keyof typeof STORAGE_KEYS];

/** Resolves to null when the entry is missing, unreadable or does not match `schema`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: StorageKey,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await storage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: StorageKey,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
