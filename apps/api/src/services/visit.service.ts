import { and, eq, gte, isNull, type SQL } from "drizzle-orm";
import { getOnlyRow, type Queryable, runTransaction } from "../db/database.js";
import { buildGymSummaryJson } from "../db/json/gym-json.js";
import { type GymRow, gyms } from "../db/schema/gyms.js";
import { visits } from "../db/schema/visits.js";
import { isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { getCairoDate } from "../domain/cairo-time.js";
import {
  getNextReviewTime,
  getReviewDeadline,
  getReviewWindowStart,
} from "../domain/review-windows.js";
import { verifyVisitCode } from "../domain/visit-code.js";
import { isWithinVisitRadius, MAX_ACCURACY_M, type Position } from "../domain/visit-location.js";
import { ApiError } from "../lib/api-error.js";
import type { Visit, VisitInput } from "../schemas/visit.schema.js";
import { recordEvent } from "./event.service.js";
import {
  lockVisitedGym,
  type Reviewer,
  selectIsCoachAtGym,
  selectLastReviewTime,
} from "./reviewer.service.js";

const FAILURE_MESSAGES = {
  visit_code_invalid: "This is not the visit code of this gym.",
  visit_code_outdated: "Code is old, ask the gym for the current one.",
  location_required: "Location permission needed.",
  location_imprecise: "Location too imprecise, move near a window.",
  location_too_far: "You seem to be away from this gym.",
};

function createVisitError(code: keyof typeof FAILURE_MESSAGES): ApiError {
  return new ApiError(422, code, FAILURE_MESSAGES[code]);
}

/** Returns the verified position, or throws the failure of the first check that does not pass. */
function verifyScan(gym: GymRow, { payload, lat, lng, accuracyM }: VisitInput): Position {
  const codeStatus = verifyVisitCode(payload, gym);
  if (codeStatus === "invalid") throw createVisitError("visit_code_invalid");
  if (codeStatus === "outdated") throw createVisitError("visit_code_outdated");
  if (lat == null || lng == null) throw createVisitError("location_required");
  if (accuracyM == null || accuracyM > MAX_ACCURACY_M) throw createVisitError("location_imprecise");
  if (gym.lat === null || gym.lng === null) {
    throw new Error(`Public gym ${gym.id} has no coordinates.`);
  }
  const position = { lat, lng, accuracyM };
  if (!isWithinVisitRadius(position, { lat: gym.lat, lng: gym.lng })) {
    throw createVisitError("location_too_far");
  }
  return position;
}

/** The visits of `userId` at public gyms that meet `condition`, oldest first. */
async function findVisits(
  database: Queryable,
  { userId, publicBaseUrl, now }: { userId: string; publicBaseUrl: string; now: Date },
  condition: SQL | undefined,
): Promise<Visit[]> {
  const rows = await database
    .select({
      id: visits.id,
      gym: buildGymSummaryJson(publicBaseUrl),
      isCoachAtGym: selectIsCoachAtGym(userId),
      verifiedAt: visits.verifiedAt,
      reviewedAt: visits.reviewedAt,
      lastReviewedAt: selectLastReviewTime(userId),
    })
    .from(visits)
    .innerJoin(gyms, eq(gyms.id, visits.gymId))
    .where(and(eq(visits.userId, userId), isGymPublic, condition))
    .orderBy(visits.verifiedAt, visits.id);
  return rows.map(({ verifiedAt, reviewedAt, lastReviewedAt, ...fields }) => ({
    ...fields,
    verifiedAt: verifiedAt.toISOString(),
    usedForReview: reviewedAt !== null,
    reviewDeadline: getReviewDeadline(verifiedAt).toISOString(),
    nextReviewAt: getNextReviewTime(lastReviewedAt, now)?.toISOString() ?? null,
  }));
}

/** A second valid scan on one Cairo date returns the first visit and counts no event. */
export function verifyVisit(
  { database, clock, config }: ServerDependencies,
  reviewer: Reviewer,
  input: VisitInput,
): Promise<{ visit: Visit; isNew: boolean }> {
  return runTransaction(database, async (transaction) => {
    const gym = await lockVisitedGym(transaction, reviewer);
    const position = verifyScan(gym, input);
    const now = clock.getCurrentTime();
    const day = getCairoDate(now);

    const { rowCount } = await transaction
      .insert(visits)
      .values({ ...reviewer, ...position, codeVersion: gym.visitCodeVersion, verifiedAt: now, day })
      .onConflictDoNothing({ target: [visits.userId, visits.gymId, visits.day] });
    const isNew = rowCount === 1;
    if (isNew) await recordEvent(transaction, { gymId: gym.id, kind: "visit", occurredAt: now });

    const visitsToday = await findVisits(
      transaction,
      { userId: reviewer.userId, publicBaseUrl: config.publicBaseUrl, now },
      and(eq(visits.gymId, gym.id), eq(visits.day, day)),
    );
    return { visit: getOnlyRow(visitsToday), isNew };
  });
}

/** The visits that `userId` can review now, soonest deadline first. */
export async function listUnusedVisits(
  { database, clock, config }: ServerDependencies,
  userId: string,
): Promise<Visit[]> {
  const now = clock.getCurrentTime();
  const recentVisits = await findVisits(
    database,
    { userId, publicBaseUrl: config.publicBaseUrl, now },
    and(isNull(visits.reviewedAt), gte(visits.verifiedAt, getReviewWindowStart(now))),
  );
  return recentVisits.filter((visit) => visit.nextReviewAt === null && !visit.isCoachAtGym);
}
