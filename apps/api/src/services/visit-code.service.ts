import { eq } from "drizzle-orm";
import { runTransaction } from "../db/database.js";
import { type GymRow, gyms } from "../db/schema/gyms.js";
import type { ServerDependencies } from "../dependencies.js";
import { signVisitCode } from "../domain/visit-code.js";
import type { VisitCode } from "../schemas/visit.schema.js";
import { getOwnedGym, lockOwnedGym } from "./gym-ownership.service.js";

function buildVisitCode(gym: GymRow): VisitCode {
  return { payload: signVisitCode(gym), codeVersion: gym.visitCodeVersion };
}

export async function getVisitCode(
  { database }: ServerDependencies,
  gymId: string,
  userId: string,
): Promise<VisitCode> {
  return buildVisitCode(await getOwnedGym(database, gymId, userId));
}

/** Invalidates every printed copy. Visits that were already verified stay valid. */
export function regenerateVisitCode(
  { database }: ServerDependencies,
  gymId: string,
  userId: string,
): Promise<VisitCode> {
  return runTransaction(database, async (transaction) => {
    const gym = await lockOwnedGym(transaction, gymId, userId);
    const visitCodeVersion = gym.visitCodeVersion + 1;
    await transaction.update(gyms).set({ visitCodeVersion }).where(eq(gyms.id, gymId));
    return buildVisitCode({ ...gym, visitCodeVersion });
  });
}
