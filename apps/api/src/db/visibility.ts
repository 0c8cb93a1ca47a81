import { type SQL, sql } from "drizzle-orm";
import { coaches } from "./schema/coaches.js";
import { gyms, matchPublicGym } from "./schema/gyms.js";

/** The condition on `gyms` of every public response: neither draft, hidden nor suspended. */
export const isGymPublic: SQL = matchPublicGym(gyms);

/** A coach with an account is always public; one added by name only while the gym is. */
export const isCoachPublic: SQL = sql`(${coaches.managingGymId} is null or exists (
  select from ${gyms} where ${gyms.id} = ${coaches.managingGymId} and ${isGymPublic}
))`;
