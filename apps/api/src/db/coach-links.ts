import { type SQL, sql } from "drizzle-orm";
import { gymCoaches } from "./schema/coaches.js";

/** The primary key of `gymCoaches`. */
export interface CoachLinkKey {
  gymId: string;
  coachId: string;
}

export function matchCoachLink({ gymId, coachId }: CoachLinkKey): SQL {
  return sql`(${gymCoaches.gymId} = ${gymId} and ${gymCoaches.coachId} = ${coachId})`;
}

export const isLinkActive: SQL = sql`(${gymCoaches.status} = 'active')`;

/** The owner has yet to answer: the coach is new, or is active and claims a coach added by name. */
export const hasOpenInvitation: SQL = sql`(${gymCoaches.status} = 'invited'
  or ${gymCoaches.claimedCoachId} is not null)`;
