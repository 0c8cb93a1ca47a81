import { type SQL, sql } from "drizzle-orm";
import type { ClaimableCoach, CoachLink } from "../../schemas/coach-link.schema.js";
import { coaches, gymCoaches } from "../schema/coaches.js";
import { classSessions } from "../schema/timetables.js";
import { buildJsonObject, type JsonFields } from "./json-builders.js";

export const CLAIMABLE_COACH_FIELDS = {
  id: coaches.id,
  name: coaches.name,
  ratingCount: coaches.ratingCount,
  classCount: sql`(select count(*) from ${classSessions}
    where ${classSessions.coachId} = ${coaches.id})`,
} satisfies JsonFields<ClaimableCoach>;

const LINK_CLASS_COUNT: SQL = sql`(select count(*) from ${classSessions}
  where ${classSessions.coachId} = ${gymCoaches.coachId}
  and ${classSessions.gymId} = ${gymCoaches.gymId})`;

/** The `CoachLink` of the enclosing query's `gymCoaches` row. */
export const COACH_LINK_FIELDS = {
  status: gymCoaches.status,
  classCount: LINK_CLASS_COUNT,
  claimedCoach: buildJsonObject<ClaimableCoach>(
    CLAIMABLE_COACH_FIELDS,
    sql`from ${coaches} where ${coaches.id} = ${gymCoaches.claimedCoachId}`,
  ),
} satisfies JsonFields<CoachLink>;
