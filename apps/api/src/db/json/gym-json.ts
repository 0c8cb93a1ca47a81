import { and, eq, type SQL, sql } from "drizzle-orm";
import type { CoachSummary, Gym, GymClosure, GymSummary } from "../../schemas/gym.schema.js";
import { coaches, gymCoaches } from "../schema/coaches.js";
import { gymPhotos, gyms } from "../schema/gyms.js";
import { classSessions, gymClosures } from "../schema/timetables.js";
import {
  buildJsonArray,
  buildJsonObject,
  buildPhotoFields,
  type JsonFields,
  type TextParameter,
} from "./json-builders.js";

export interface GymJsonOptions {
  publicBaseUrl: TextParameter;
  /** The Cairo date. Closures that ended before it are left out. */
  today: TextParameter;
}

export const CLASS_ORDER_WITHIN_DAY: SQL = sql`${classSessions.startMin}, ${classSessions.level},
  ${classSessions.title}, ${classSessions.id}`;

const FROM_GYM_PHOTOS = sql`from ${gymPhotos} where ${gymPhotos.gymId} = ${gyms.id}
  order by ${gymPhotos.sortIndex}`;

export function buildCoachSummaryFields(publicBaseUrl: TextParameter): JsonFields<CoachSummary> {
  return {
    id: coaches.id,
    name: coaches.name,
    photo: buildJsonObject(
      buildPhotoFields(publicBaseUrl, coaches.photoId),
      sql`where ${coaches.photoId} is not null`,
    ),
    ratingAvg: coaches.ratingAvg,
    ratingCount: coaches.ratingCount,
  };
}

export function buildGymSummaryFields(publicBaseUrl: TextParameter): JsonFields<GymSummary> {
  return {
    id: gyms.id,
    name: gyms.name,
    sports: gyms.sports,
    governorate: gyms.governorate,
    district: gyms.district,
    photo: buildJsonObject(
      buildPhotoFields(publicBaseUrl, gymPhotos.id),
      sql`${FROM_GYM_PHOTOS} limit 1`,
    ),
    ratingAvg: gyms.ratingAvg,
    ratingCount: gyms.ratingCount,
  };
}

/** What a device needs to find the timetable in effect, with the classes that meet `condition`. */
export function buildTimetableFields(
  today: TextParameter,
  condition?: SQL,
): JsonFields<Pick<Gym, "classSessions" | "ramadanStartDate" | "ramadanEndDate" | "closures">> {
  return {
    classSessions: sql`array_to_json(array(
      select ${classSessions.json} from ${classSessions}
      where ${and(eq(classSessions.gymId, gyms.id), condition)}
      order by ${classSessions.dayOfWeek}, ${CLASS_ORDER_WITHIN_DAY}))`,
    ramadanStartDate: gyms.ramadanStartDate,
    ramadanEndDate: gyms.ramadanEndDate,
    closures: buildJsonArray<GymClosure>(
      {
        id: gymClosures.id,
        startDate: gymClosures.startDate,
        endDate: gymClosures.endDate,
        note: gymClosures.note,
      },
      sql`from ${gymClosures}
        where ${gymClosures.gymId} = ${gyms.id} and ${gymClosures.endDate} >= ${today}
        order by ${gymClosures.startDate}`,
    ),
  };
}

export function buildGymFields({ publicBaseUrl, today }: GymJsonOptions): JsonFields<Gym> {
  return {
    id: gyms.id,
    name: gyms.name,
    description: gyms.description,
    sports: gyms.sports,
    governorate: gyms.governorate,
    district: gyms.district,
    address: gyms.address,
    lat: gyms.lat,
    lng: gyms.lng,
    whatsapp: gyms.whatsapp,
    photos: buildJsonArray(buildPhotoFields(publicBaseUrl, gymPhotos.id), FROM_GYM_PHOTOS),
    ratingAvg: gyms.ratingAvg,
    ratingCount: gyms.ratingCount,
    ratingDistribution: gyms.ratingDistribution,
    coaches: buildJsonArray(
      buildCoachSummaryFields(publicBaseUrl),
      sql`from ${gymCoaches} join ${coaches} on ${coaches.id} = ${gymCoaches.coachId}
        where ${gymCoaches.gymId} = ${gyms.id} and ${gymCoaches.status} = 'active'
        order by ${gymCoaches.createdAt}, ${coaches.id}`,
    ),
    ...buildTimetableFields(today),
    timetableConfirmedAt: sql`to_char(
      ${gyms.timetableConfirmedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  };
}

/** The `Gym` of the enclosing query's `gyms` row, whatever its status. */
export function buildGymJson(options: GymJsonOptions): SQL<Gym> {
  return buildJsonObject(buildGymFields(options));
}

export function buildGymSummaryJson(publicBaseUrl: TextParameter): SQL<GymSummary> {
  return buildJsonObject(buildGymSummaryFields(publicBaseUrl));
}
