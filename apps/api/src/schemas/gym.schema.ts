import { z } from "@hono/zod-openapi";
import { PRICE_UNITS, TIMETABLE_KINDS } from "../domain/enums.js";
import {
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  levelSchema,
  nullablePhotoSchema,
  photoSchema,
  ratingFields,
  sportSchema,
} from "./common.schema.js";

export const priceUnitSchema = z.enum(PRICE_UNITS).openapi("PriceUnit");
export const timetableKindSchema = z.enum(TIMETABLE_KINDS).openapi("TimetableKind");

export const classSessionSchema = z
  .object({
    id: idSchema,
    coachId: idSchema.nullable(),
    title: z.string(),
    sport: sportSchema,
    dayOfWeek: z.int().openapi({ description: "0 is Saturday." }),
    startMin: z.int().openapi({ description: "Minutes after midnight in Cairo." }),
    endMin: z.int().openapi({ description: "Exclusive; 1440 is midnight." }),
    level: levelSchema,
    priceEgp: z.int().nullable(),
    priceUnit: priceUnitSchema,
    isWomenOnly: z.boolean(),
    isForKids: z.boolean(),
    timetableKind: timetableKindSchema,
  })
  .openapi("ClassSession");
export type ClassSession = z.infer<typeof classSessionSchema>;

export const gymClosureSchema = z
  .object({ id: idSchema, startDate: dateSchema, endDate: dateSchema, note: z.string().nullable() })
  .openapi("GymClosure");
export type GymClosure = z.infer<typeof gymClosureSchema>;

export const coachSummarySchema = z
  .object({ id: idSchema, name: z.string(), photo: nullablePhotoSchema, ...ratingFields })
  .openapi("CoachSummary");
export type CoachSummary = z.infer<typeof coachSummarySchema>;

export const gymSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    description: z.string(),
    sports: z.array(sportSchema),
    governorate: z.string(),
    district: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    whatsapp: z.string(),
    photos: z.array(photoSchema),
    ...ratingFields,
    ratingDistribution: z
      .array(z.int())
      .length(5)
      .openapi({ description: "Review counts by rating, 1 star first." }),
    classSessions: z
      .array(classSessionSchema)
      .openapi({ description: "Both timetables, by day, start time, level and title." }),
    coaches: z.array(coachSummarySchema),
    ramadanStartDate: dateSchema.nullable(),
    ramadanEndDate: dateSchema.nullable(),
    closures: z
      .array(gymClosureSchema)
      .openapi({ description: "Current and future closures, by start date." }),
    timetableConfirmedAt: instantSchema,
  })
  .openapi("Gym");
export type Gym = z.infer<typeof gymSchema>;

export const gymSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    sports: z.array(sportSchema),
    governorate: z.string(),
    district: z.string(),
    photo: nullablePhotoSchema,
    ...ratingFields,
  })
  .openapi("GymSummary");
export type GymSummary = z.infer<typeof gymSummarySchema>;

const gymListItemSchema = z
  .object({
    ...gymSchema.shape,
    matchingClassSessionIds: z
      .array(idSchema)
      .openapi({ description: "Soonest date first; empty without a sport or class filter." }),
    distanceM: z.int().nullable().openapi({ description: "Null without `lat` and `lng`." }),
  })
  .openapi("GymListItem");
export type GymListItem = z.infer<typeof gymListItemSchema>;

export const gymPageSchema = createPageSchema(gymListItemSchema)
  .extend({ totalCount: z.int() })
  .openapi("GymPage");
export type GymPage = z.infer<typeof gymPageSchema>;

const gymMarkerSchema = z
  .object({ id: idSchema, lat: z.number(), lng: z.number() })
  .openapi("GymMarker");
export type GymMarker = z.infer<typeof gymMarkerSchema>;

export const gymMarkerPageSchema = createPageSchema(gymMarkerSchema).openapi("GymMarkerPage");
