import { and } from "drizzle-orm";
import { isLinkActive, matchCoachLink } from "../db/coach-links.js";
import type { Transaction } from "../db/database.js";
import { gymCoaches } from "../db/schema/coaches.js";
import type { GymRow } from "../db/schema/gyms.js";
import { ApiError, createValidationError } from "../lib/api-error.js";
import type { ErrorBody } from "../schemas/error.schema.js";
import type { ClassSession } from "../schemas/gym.schema.js";

type ClassSlot = Pick<ClassSession, "coachId" | "dayOfWeek" | "startMin" | "endMin">;

/** The `params` with which an error names a class session. */
export function getClassSessionParams({
  id,
  title,
  dayOfWeek,
  startMin,
  endMin,
}: ClassSession): ErrorBody["params"] {
  return { classSessionId: id, title, dayOfWeek, startMin, endMin };
}

function hasCoachOverlap(slot: ClassSlot, other: ClassSlot): boolean {
  return (
    slot.coachId !== null &&
    slot.coachId === other.coachId &&
    slot.dayOfWeek === other.dayOfWeek &&
    slot.startMin < other.endMin &&
    other.startMin < slot.endMin
  );
}

/** Checks the times of `slot`, and that its coach teaches none of `otherClassSessions` then. */
export function assertValidSlot(slot: ClassSlot, otherClassSessions: ClassSession[]): void {
  if (slot.endMin <= slot.startMin) {
    throw createValidationError({ field: "endMin", code: "end_not_after_start" });
  }
  const overlapping = otherClassSessions.find((other) => hasCoachOverlap(slot, other));
  if (overlapping) {
    const message = `The coach already teaches "${overlapping.title}" at this time.`;
    const params = getClassSessionParams(overlapping);
    throw new ApiError(409, "coach_overlap", message, { params });
  }
}

/** Checks that `gym` teaches `sport` and that `coachId` is active there, where they are given. */
export async function assertSportAndCoachAtGym(
  transaction: Transaction,
  gym: GymRow,
  { sport, coachId }: Partial<Pick<ClassSession, "sport" | "coachId">>,
): Promise<void> {
  if (sport && !gym.sports.includes(sport)) {
    throw createValidationError({ field: "sport", code: "sport_not_at_gym" });
  }
  if (!coachId) return;
  const linkCount = await transaction.$count(
    gymCoaches,
    and(matchCoachLink({ gymId: gym.id, coachId }), isLinkActive),
  );
  if (linkCount === 0) throw createValidationError({ field: "coachId", code: "coach_not_at_gym" });
}
