import { isNotNull } from "drizzle-orm";
import type { Database } from "../src/db/database.js";
import { type GymRow, gyms } from "../src/db/schema/gyms.js";
import { signVisitCode } from "../src/domain/visit-code.js";

interface ScannableGym extends Pick<GymRow, "id" | "name" | "lat" | "lng"> {
  currentPayload: string;
  outdatedPayload: string;
}

/** Returns the visit codes and coordinates that the preview's fake scanner and location report. */
export async function listScannableGyms(database: Database): Promise<ScannableGym[]> {
  const gymRows = await database.select().from(gyms).where(isNotNull(gyms.lat)).orderBy(gyms.name);
  return gymRows.map((gym) => ({
    id: gym.id,
    name: gym.name,
    lat: gym.lat,
    lng: gym.lng,
    currentPayload: signVisitCode(gym),
    outdatedPayload: signVisitCode({ ...gym, visitCodeVersion: gym.visitCodeVersion - 1 }),
  }));
}
