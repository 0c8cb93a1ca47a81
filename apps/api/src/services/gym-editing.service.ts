import { isDeepStrictEqual } from "node:util";
import { and, count, eq, notInArray } from "drizzle-orm";
import { getOnlyRow, runTransaction, type Transaction } from "../db/database.js";
import { type GymRow, gyms } from "../db/schema/gyms.js";
import { classSessions } from "../db/schema/timetables.js";
import { users } from "../db/schema/users.js";
import type { ServerDependencies } from "../dependencies.js";
import type { Sport } from "../domain/enums.js";
import { findArea } from "../domain/governorates.js";
import { getMissingRequirements } from "../domain/listing.js";
import { normalizeSearchText } from "../domain/search-text.js";
import { generateVisitCodeSecret } from "../domain/visit-code.js";
import { ApiError, createValidationError } from "../lib/api-error.js";
import type { GymChanges, GymInput, Listing } from "../schemas/listing.schema.js";
import { lockOwnedGym } from "./gym-ownership.service.js";
import { getListing } from "./listing.service.js";

const MAX_GYMS_PER_OWNER = 20;

function assertDistrictInGovernorate(gym: Pick<GymRow, "governorate" | "district">): void {
  if (!findArea(gym)) throw createValidationError({ field: "district", code: "invalid" });
}

function assertCoordinatesPaired({ lat, lng }: GymChanges): void {
  if ((lat === undefined) === (lng === undefined)) return;
  throw createValidationError({ field: lat === undefined ? "lat" : "lng", code: "required" });
}

function assertPublishable(gym: GymRow): void {
  const requirements = getMissingRequirements(gym);
  if (requirements.length === 0) return;
  throw new ApiError(422, "gym_incomplete", `A published gym needs: ${requirements.join(", ")}.`, {
    fieldErrors: requirements.map((field) => ({ field, code: "required_to_publish" })),
  });
}

function assertNotSuspended({ suspensionReason }: GymRow): void {
  if (suspensionReason === null) return;
  throw new ApiError(403, "gym_suspended", "A suspended gym cannot be published.", {
    params: { reason: suspensionReason },
  });
}

async function assertSportsCoverClasses(
  transaction: Transaction,
  gymId: string,
  sports: Sport[],
): Promise<void> {
  const [usage] = await transaction
    .select({ sport: classSessions.sport, count: count() })
    .from(classSessions)
    .where(and(eq(classSessions.gymId, gymId), notInArray(classSessions.sport, sports)))
    .groupBy(classSessions.sport)
    .orderBy(classSessions.sport);
  if (!usage) return;
  const message = `The timetable has ${usage.sport} classes. Change or delete them first.`;
  throw new ApiError(409, "sport_in_use", message, { params: usage });
}

async function assertBelowGymLimit(transaction: Transaction, userId: string): Promise<void> {
  if ((await transaction.$count(gyms, eq(gyms.ownerId, userId))) < MAX_GYMS_PER_OWNER) return;
  const message = `An account can list at most ${MAX_GYMS_PER_OWNER} gyms.`;
  throw new ApiError(422, "gym_limit_reached", message, { params: { max: MAX_GYMS_PER_OWNER } });
}

async function findIdenticalDraft(
  transaction: Transaction,
  userId: string,
  input: GymInput,
): Promise<GymRow | undefined> {
  const drafts = await transaction
    .select()
    .from(gyms)
    .where(and(eq(gyms.ownerId, userId), eq(gyms.status, "draft")));
  return drafts.find((draft) => isDeepStrictEqual(draft, { ...draft, ...input }));
}

/** Creates a draft. A request that is repeated after a lost response returns the same draft. */
export async function createGym(
  dependencies: ServerDependencies,
  userId: string,
  input: GymInput,
): Promise<Listing> {
  assertDistrictInGovernorate(input);
  assertCoordinatesPaired(input);
  const now = dependencies.clock.getCurrentTime();
  const { id } = await runTransaction(dependencies.database, async (transaction) => {
    // The lock makes concurrent requests of one owner run one after another.
    await transaction.select().from(users).where(eq(users.id, userId)).for("no key update");
    const identicalDraft = await findIdenticalDraft(transaction, userId, input);
    if (identicalDraft) return identicalDraft;
    await assertBelowGymLimit(transaction, userId);
    return transaction
      .insert(gyms)
      .values({
        ...input,
        sports: input.sports ?? [],
        ownerId: userId,
        searchName: normalizeSearchText(input.name),
        visitCodeSecret: generateVisitCodeSecret(),
        timetableConfirmedAt: now,
        createdAt: now,
      })
      .returning()
      .then(getOnlyRow);
  });
  return getListing(dependencies, id, userId);
}

export async function updateGym(
  dependencies: ServerDependencies,
  gymId: string,
  userId: string,
  changes: GymChanges,
): Promise<Listing> {
  await runTransaction(dependencies.database, async (transaction) => {
    const changedGym = { ...(await lockOwnedGym(transaction, gymId, userId)), ...changes };
    assertCoordinatesPaired(changes);
    assertDistrictInGovernorate(changedGym);
    if (changes.status === "published") assertNotSuspended(changedGym);
    if (changedGym.status === "published") assertPublishable(changedGym);
    if (changes.sports) await assertSportsCoverClasses(transaction, gymId, changes.sports);
    await transaction
      .update(gyms)
      .set({ ...changes, searchName: normalizeSearchText(changedGym.name) })
      .where(eq(gyms.id, gymId));
  });
  return getListing(dependencies, gymId, userId);
}
