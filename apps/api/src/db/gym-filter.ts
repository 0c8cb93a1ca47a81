import { and, type SQL, sql } from "drizzle-orm";
import { getDayOfWeek } from "../domain/cairo-time.js";
import { LEVELS } from "../domain/enums.js";
import { NUMBER_RANGES } from "../domain/limits.js";
import type { GymFilters } from "../schemas/gym-filter.schema.js";
import { getNameSearchValues, matchName } from "./name-search.js";
import { coaches, gymCoaches } from "./schema/coaches.js";
import { gyms } from "./schema/gyms.js";
import { classSessions, gymClosures } from "./schema/timetables.js";
import { isGymPublic } from "./visibility.js";

// The filter rules of the list, the map and Now. They serve prepared statements: a `FilterVariant`
// selects the SQL conditions, and `getFilterValues` fills their placeholders.

const { placeholder } = sql;

export interface FilterVariant {
  hasSport: boolean;
  hasGovernorate: boolean;
  hasDistrict: boolean;
  hasQuery: boolean;
  hasDay: boolean;
  /** Sport alone is no class filter: the gym's `sports` decide it. */
  hasClassFilter: boolean;
}

export function getFilterVariant(filters: GymFilters): FilterVariant {
  const { dayOfWeek, rangeStartMin, rangeEndMin, level, isWomenOnly, isForKids } = filters;
  const classFilters = [dayOfWeek, rangeStartMin, rangeEndMin, level, isWomenOnly, isForKids];
  return {
    hasSport: filters.sport !== undefined,
    hasGovernorate: filters.governorate !== undefined,
    hasDistrict: filters.district !== undefined,
    hasQuery: Boolean(filters.query),
    hasDay: dayOfWeek !== undefined,
    hasClassFilter: classFilters.some((value) => value !== undefined && value !== false),
  };
}

/** The filters cover the seven Cairo dates that start with `firstDate`. */
export function getFilterValues(filters: GymFilters, firstDate: string): Record<string, unknown> {
  return {
    firstDate,
    firstDayOfWeek: getDayOfWeek(firstDate),
    sports: filters.sport,
    governorate: filters.governorate,
    district: filters.district,
    dayOfWeek: filters.dayOfWeek,
    rangeStartMin: filters.rangeStartMin ?? NUMBER_RANGES.startMin.min,
    rangeEndMin: filters.rangeEndMin ?? NUMBER_RANGES.endMin.max,
    levels: filters.level ? [filters.level, "all"] : LEVELS,
    isWomenOnly: filters.isWomenOnly ?? false,
    isForKids: filters.isForKids ?? false,
    ...getNameSearchValues(filters.query ?? ""),
  };
}

/** The date, among the seven, that falls on the class session's weekday. */
export const classSessionDate: SQL<string> = sql`(${placeholder("firstDate")}::date
  + (${classSessions.dayOfWeek} - ${placeholder("firstDayOfWeek")} + 7) % 7)`;

const isRamadan = sql`(${classSessionDate}
  between ${gyms.ramadanStartDate} and ${gyms.ramadanEndDate}) is true`;

// The first test is evaluated from one hash table, and spares most gyms the second's index lookup.
const isGymOpen = sql`(
  ${classSessions.gymId} not in (
    select ${gymClosures.gymId} from ${gymClosures}
    where ${gymClosures.endDate} >= ${placeholder("firstDate")})
  or not exists (
    select from ${gymClosures} where ${gymClosures.gymId} = ${classSessions.gymId}
      and ${classSessionDate} between ${gymClosures.startDate} and ${gymClosures.endDate}))`;

/** The condition on a `classSessions` row, joined to its gym, that meets every class filter. */
export function matchClassSession(variant: FilterVariant): SQL | undefined {
  return and(
    variant.hasDay ? sql`${classSessions.dayOfWeek} = ${placeholder("dayOfWeek")}` : undefined,
    variant.hasSport ? sql`${classSessions.sport} = any(${placeholder("sports")})` : undefined,
    sql`${classSessions.level} = any(${placeholder("levels")})`,
    sql`${classSessions.startMin} < ${placeholder("rangeEndMin")}`,
    sql`${classSessions.endMin} > ${placeholder("rangeStartMin")}`,
    sql`(${classSessions.isWomenOnly} or not ${placeholder("isWomenOnly")})`,
    sql`(${classSessions.isForKids} or not ${placeholder("isForKids")})`,
    sql`(${classSessions.timetableKind} = 'ramadan') = (${isRamadan})`,
    isGymOpen,
  );
}

/** FROM and WHERE for the matching class sessions of the enclosing query's gym. */
export function fromMatchingClassSessions(variant: FilterVariant): SQL {
  return sql`from ${classSessions}
    where ${classSessions.gymId} = ${gyms.id} and ${matchClassSession(variant)}`;
}

// Under OR, PostgreSQL runs the subquery once. As a join, it can be planned to run once per gym.
const hasMatchingName = sql`(${matchName(gyms.searchName)} or ${gyms.id} in (
  select ${gymCoaches.gymId}
  from ${coaches} join ${gymCoaches} on ${gymCoaches.coachId} = ${coaches.id}
  where ${gymCoaches.status} = 'active' and ${matchName(coaches.searchName)}))`;

/** The condition on a `gyms` row that is public and meets the area and search filters. */
export function matchGymAreaAndName(variant: FilterVariant): SQL | undefined {
  return and(
    isGymPublic,
    variant.hasGovernorate ? sql`${gyms.governorate} = ${placeholder("governorate")}` : undefined,
    variant.hasDistrict ? sql`${gyms.district} = ${placeholder("district")}` : undefined,
    variant.hasQuery ? hasMatchingName : undefined,
  );
}

/** The condition on a `gyms` row that is public and meets every filter. */
export function matchGym(variant: FilterVariant): SQL | undefined {
  // A class's sport is always one of its gym's, so with class filters `gyms.sports` only guides the
  // planner: with it, the query starts from an area's gyms; without it, from the sport's classes.
  const hasArea = variant.hasGovernorate || variant.hasDistrict;
  const usesGymSports = variant.hasSport && (hasArea || !variant.hasClassFilter);
  return and(
    matchGymAreaAndName(variant),
    usesGymSports ? sql`${gyms.sports} && ${placeholder("sports")}` : undefined,
    variant.hasClassFilter ? sql`exists (select ${fromMatchingClassSessions(variant)})` : undefined,
  );
}
