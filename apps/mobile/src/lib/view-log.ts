import { z } from "zod";
import type { KeyValueStorage } from "@/adapters/storage";
import { readStoredValue, STORAGE_KEYS, writeStoredValue } from "./stored-value";

const viewLogSchema = z.object({ date: z.string(), gymIds: z.array(z.string()) });

/** Returns the gyms whose view this device has reported on the Cairo date `date`. */
export async function readViewedGymIds(storage: KeyValueStorage, date: string): Promise<string[]> {
  const viewLog = await readStoredValue(storage, STORAGE_KEYS.viewLog, viewLogSchema);
  return viewLog?.date === date ? viewLog.gymIds : [];
}

/** The log holds one date, so it never grows past a day's views. */
export async function addViewedGymId(
  storage: KeyValueStorage,
  date: string,
  gymId: string,
): Promise<void> {
  const gymIds = [...(await readViewedGymIds(storage, date)), gymId];
  await writeStoredValue(storage, STORAGE_KEYS.viewLog, { date, gymIds });
}
