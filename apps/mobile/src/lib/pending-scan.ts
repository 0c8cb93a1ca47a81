import { z } from "zod";
import type { AppDependencies } from "@/adapters/app-dependencies";
import { readStoredValue, STORAGE_KEYS, writeStoredValue } from "./stored-value";

const PENDING_SCAN_LIFETIME_MS = 10 * 60 * 1000;

const pendingScanSchema = z.object({ gymId: z.string(), expiresAtMs: z.number() });
type Device = Pick<AppDependencies, "storage" | "clock">;

/** iOS terminates the app when its camera permission changes in Settings. */
export function storePendingScan({ storage, clock }: Device, gymId: string): Promise<void> {
  const expiresAtMs = clock.getCurrentTime().getTime() + PENDING_SCAN_LIFETIME_MS;
  return writeStoredValue(storage, STORAGE_KEYS.pendingScan, { gymId, expiresAtMs });
}

export function clearPendingScan({ storage }: Device): Promise<void> {
  return storage.removeItem(STORAGE_KEYS.pendingScan);
}

/** Removes the pending scan, and resolves to its gym id unless it has expired. */
export async function takePendingScan(device: Device): Promise<string | null> {
  const scan = await readStoredValue(device.storage, STORAGE_KEYS.pendingScan, pendingScanSchema);
  if (!scan) return null;
  await clearPendingScan(device);
  return device.clock.getCurrentTime().getTime() <= scan.expiresAtMs ? scan.gymId : null;
}
