// Reads the tab-separated files in data/. Every gym, person and review in them is fictional.
import { readFileSync } from "node:fs";
import { z } from "zod";
import { LEVELS, PRICE_UNITS, SPORTS } from "../../src/domain/enums.js";

const DAY_NAMES = ["sat", "sun", "mon", "tue", "wed", "thu", "fri"];

/** The first line names the columns. An empty cell is parsed as undefined. */
function readRecords<Shape extends z.ZodRawShape>(
  fileName: string,
  columnSchemas: Shape,
): z.output<z.ZodObject<Shape>>[] {
  const fileText = readFileSync(new URL(`data/${fileName}`, import.meta.url), "utf8");
  const [columnNames = [], ...rows] = fileText
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split("\t"));
  const recordSchema = z.object(columnSchemas);
  return rows.map((cells, rowIndex) => {
    const entries = columnNames.map((name, columnIndex) => [name, cells[columnIndex] || undefined]);
    const result = recordSchema.safeParse(Object.fromEntries(entries));
    if (result.success) return result.data;
    throw new Error(`${fileName} line ${rowIndex + 2}: ${z.prettifyError(result.error)}`);
  });
}

const wordsSchema = z.string().transform((cell) => cell.split(" "));
const sportsSchema = wordsSchema.pipe(z.array(z.enum(SPORTS)));
const dayOfWeekSchema = z.enum(DAY_NAMES).transform((dayName) => DAY_NAMES.indexOf(dayName));
const minuteOfDaySchema = z
  .string()
  .regex(/^\d\d:\d\d$/)
  .transform((time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));

export const GYM_RECORDS = readRecords("gyms.tsv", {
  /** The `gym` column of the other files refers to this. */
  key: z.string(),
  name: z.string(),
  /** The owner's display name. */
  owner: z.string(),
  sports: sportsSchema,
  district: z.string(),
  address: z.string(),
  /** A gym without coordinates is seeded as a draft. */
  lat: z.coerce.number().optional(),
  lng: z.coerce.number().optional(),
  photos: wordsSchema.default([]),
  /** How many rows of shared-reviews.tsv the gym receives for each rating, 5 stars first. */
  sharedReviewCounts: wordsSchema.transform((counts) => counts.map(Number)),
  description: z.string(),
});

export type GymRecord = (typeof GYM_RECORDS)[number];

const classColumnSchemas = {
  gym: z.string(),
  days: wordsSchema.pipe(z.array(dayOfWeekSchema)),
  start: minuteOfDaySchema,
  end: minuteOfDaySchema,
  sport: z.enum(SPORTS),
  level: z.enum(LEVELS),
  priceEgp: z.coerce.number().optional(),
  priceUnit: z.enum(PRICE_UNITS),
  audience: wordsSchema.pipe(z.array(z.enum(["women", "kids"]))).default([]),
  /** A name that is absent from coach-profiles.tsv is seeded as a coach without an account. */
  coach: z.string().optional(),
  title: z.string(),
};

export const CLASS_RECORDS = {
  regular: readRecords("classes.tsv", classColumnSchemas),
  ramadan: readRecords("ramadan-classes.tsv", classColumnSchemas),
};

export const COACH_PROFILE_RECORDS = readRecords("coach-profiles.tsv", {
  /** The part of the account's email address before "@gawla.test". */
  account: z.string(),
  experienceYears: z.coerce.number(),
  sports: sportsSchema,
  name: z.string(),
  bio: z.string(),
});

const reviewColumnSchemas = {
  rating: z.coerce.number(),
  text: z.string(),
  reply: z.string().optional(),
};

/** Reviews written for one gym. */
export const GYM_REVIEW_RECORDS = readRecords("gym-reviews.tsv", {
  ...reviewColumnSchemas,
  gym: z.string(),
  daysAgo: z.coerce.number(),
  author: z.string(),
  coach: z.string().optional(),
  coachReply: z.string().optional(),
});

export type GymReviewRecord = (typeof GYM_REVIEW_RECORDS)[number];

/** Reviews that fit any gym. Their authors come from `REVIEWER_RECORDS`. */
export const SHARED_REVIEW_RECORDS = readRecords("shared-reviews.tsv", reviewColumnSchemas);

export const REVIEWER_RECORDS = readRecords("reviewers.tsv", {
  gender: z.enum(["female", "male"]),
  name: z.string(),
});

export function getCoachNames(gymKey: string): string[] {
  const classRecords = CLASS_RECORDS.regular.filter((record) => record.gym === gymKey);
  return [...new Set(classRecords.flatMap((record) => record.coach ?? []))];
}
