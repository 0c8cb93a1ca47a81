import type { gyms } from "../../src/db/schema/gyms.js";
import type { Gym } from "../../src/schemas/gym.schema.js";
import type { TestApp } from "./test-app.js";

/** A published gym with one coach, its owner's requests, and the gym as a visitor reads it. */
export async function createTimetableOwner(
  { client, createOwnedGym, createCoach }: TestApp,
  gymValues: Partial<typeof gyms.$inferInsert> = {},
) {
  const { gym, token } = await createOwnedGym(gymValues);
  const gymId = gym.id;
  const { id: coachId } = await createCoach({ gymId });
  return {
    gymId,
    coachId,
    sendRequest: (method: string, path: string, body?: object) =>
      client.sendRequest(method, path, { token, body }),
    getPublicGym: async (): Promise<Gym> => (await client.get(`/gyms/${gymId}`)).body,
  };
}

export type TimetableOwner = Awaited<ReturnType<typeof createTimetableOwner>>;
