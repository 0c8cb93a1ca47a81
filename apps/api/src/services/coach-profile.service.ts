import { eq, sql } from "drizzle-orm";
import { runTransaction, type Transaction } from "../db/database.js";
import { COACH_LINK_FIELDS } from "../db/json/coach-link-json.js";
import { buildCoachSummaryFields, buildGymSummaryFields } from "../db/json/gym-json.js";
import { buildJsonArray, buildJsonObject } from "../db/json/json-builders.js";
import { type CoachRow, coaches, gymCoaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import { isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { SPORTS } from "../domain/enums.js";
import { normalizeSearchText } from "../domain/search-text.js";
import { createNotFoundError } from "../lib/api-error.js";
import type {
  CoachProfile,
  CoachProfileInput,
  LinkedGym,
} from "../schemas/coach-profile.schema.js";
import { deletePhotoFiles, storePhoto } from "./photo-file.service.js";

/** Locks the user's coach profile until `transaction` ends; 404 without one. */
export async function lockOwnCoach(transaction: Transaction, userId: string): Promise<CoachRow> {
  const [coach] = await transaction
    .select()
    .from(coaches)
    .where(eq(coaches.userId, userId))
    .for("no key update");
  if (!coach) throw createNotFoundError("coach profile");
  return coach;
}

/** `gyms` includes gyms that are not public, so that the coach can still leave them. */
export async function getCoachProfile(
  { database, config }: ServerDependencies,
  userId: string,
): Promise<CoachProfile> {
  const [row] = await database
    .select({
      profile: buildJsonObject<CoachProfile>({
        ...buildCoachSummaryFields(config.publicBaseUrl),
        bio: coaches.bio,
        experienceYears: coaches.experienceYears,
        sports: coaches.sports,
        whatsapp: coaches.whatsapp,
        gyms: buildJsonArray<LinkedGym>(
          {
            ...buildGymSummaryFields(config.publicBaseUrl),
            ...COACH_LINK_FIELDS,
            isPublic: isGymPublic,
          },
          sql`from ${gymCoaches} join ${gyms} on ${gyms.id} = ${gymCoaches.gymId}
            where ${gymCoaches.coachId} = ${coaches.id}
            order by ${gymCoaches.createdAt}, ${gyms.id}`,
        ),
      }),
    })
    .from(coaches)
    .where(eq(coaches.userId, userId));
  if (!row) throw createNotFoundError("coach profile");
  return row.profile;
}

export async function saveCoachProfile(
  dependencies: ServerDependencies,
  userId: string,
  input: CoachProfileInput,
): Promise<CoachProfile> {
  const values = {
    ...input,
    searchName: normalizeSearchText(input.name),
    sports: SPORTS.filter((sport) => input.sports.includes(sport)),
  };
  await dependencies.database
    .insert(coaches)
    .values({ ...values, userId, createdAt: dependencies.clock.getCurrentTime() })
    .onConflictDoUpdate({ target: coaches.userId, set: values });
  return getCoachProfile(dependencies, userId);
}

/** Returns the previous photo id. The lock gives each of several concurrent calls its own. */
async function swapPhotoId(
  transaction: Transaction,
  userId: string,
  photoId: string | null,
): Promise<string | null> {
  const coach = await lockOwnCoach(transaction, userId);
  await transaction.update(coaches).set({ photoId }).where(eq(coaches.id, coach.id));
  return coach.photoId;
}

export async function replaceCoachPhoto(
  dependencies: ServerDependencies,
  userId: string,
  bytes: Uint8Array,
): Promise<CoachProfile> {
  // Answers 404 before the photo is decoded, which is the expensive step.
  await getCoachProfile(dependencies, userId);
  const previousPhotoId = await storePhoto(dependencies, bytes, (transaction, photoId) =>
    swapPhotoId(transaction, userId, photoId),
  );
  await deletePhotoFiles(dependencies, [previousPhotoId]);
  return getCoachProfile(dependencies, userId);
}

export async function removeCoachPhoto(
  dependencies: ServerDependencies,
  userId: string,
): Promise<CoachProfile> {
  const previousPhotoId = await runTransaction(dependencies.database, (transaction) =>
    swapPhotoId(transaction, userId, null),
  );
  await deletePhotoFiles(dependencies, [previousPhotoId]);
  return getCoachProfile(dependencies, userId);
}
