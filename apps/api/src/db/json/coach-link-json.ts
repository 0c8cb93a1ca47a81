import { type SQL, sql } from "drizzle-orm";
import type { ClaimableCoach, CoachLink } from "../../schemas/coach-link.schema.js";
import { coaches, gymCoaches } from "../schema/coaches.js";
import { classSessions } from "../schema/timetables.js";
import { buildJsonObject, type JsonFields } from "./json-builders.js";

/** The Ramadan timetable repeats the regular one, so only the regular one counts. */
function countWeeklyClasses(condition: SQL): SQL {
  return sql`(select count(*) from ${classSessions}
    where ${classSessions.timetableKind} = 'regular' and ${condition})`;
}

export const CLAIMABLE_COACH_FIELDS = {
  id: coaches.id,
  name: coaches.name,
  ratingCount: coaches.ratingCount,
  classCount: countWeeklyClasses(sql`${classSessions.coachId} = ${coaches.id}`),
} satisfies JsonFields<ClaimableCoach>;

/** The `CoachLink` of the enclosing query's `gymCoaches` row. */
export const COACH_LINK_FIELDS = {
  status: gymCoaches.status,
  classCount: countWeeklyClasses(sql`${classSessions.coachId} = ${gymCoaches.coachId}
    and ${classSessions.gymId} = ${gymCoaches.gymId}`),
  claimedCoach: buildJsonObject<ClaimableCoach>(
    CLAIMABLE_COACH_FIELDS,
    sql`from ${coaches} where ${coaches.id} = ${gymCoaches.claimedCoachId}`,
  ),
} satisfies JsonFields<CoachLink>;
