import { eq } from "drizzle-orm";
import type { Queryable } from "../db/database.js";
import { coaches } from "../db/schema/coaches.js";
import { gymPhotos, gyms } from "../db/schema/gyms.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";
import type { ReportTargetType } from "../domain/enums.js";

export interface TargetKey {
  targetType: ReportTargetType;
  targetId: string;
}

export interface ReportTarget {
  gymId?: string | null;
  coachId?: string;
  reviewerId?: string;
  /** The review that a reply answers. */
  reviewText?: string;
  /** What the author can edit. */
  values: {
    name?: string;
    paragraphs?: string[];
    whatsapp?: string | null;
    rating?: number;
    photoId?: string | null;
  };
}

async function findGym(database: Queryable, id: string): Promise<ReportTarget | undefined> {
  const [gym] = await database.select().from(gyms).where(eq(gyms.id, id));
  if (!gym) return undefined;
  const { name, address, description, whatsapp } = gym;
  return { gymId: id, values: { name, paragraphs: [description, address], whatsapp } };
}

/** A gym's photo or a coach's. */
async function findPhoto(database: Queryable, id: string): Promise<ReportTarget | undefined> {
  const values = { photoId: id };
  const [gymPhoto] = await database.select().from(gymPhotos).where(eq(gymPhotos.id, id));
  if (gymPhoto) return { gymId: gymPhoto.gymId, values };
  const [coach] = await database.select().from(coaches).where(eq(coaches.photoId, id));
  return coach && { gymId: coach.managingGymId, coachId: coach.id, values };
}

async function findCoach(database: Queryable, id: string): Promise<ReportTarget | undefined> {
  const [coach] = await database.select().from(coaches).where(eq(coaches.id, id));
  if (!coach) return undefined;
  const { name, bio, whatsapp, photoId } = coach;
  const values = { name, paragraphs: [bio], whatsapp, photoId };
  return { gymId: coach.managingGymId, coachId: id, values };
}

async function findReview(database: Queryable, id: string): Promise<ReportTarget | undefined> {
  const [review] = await database.select().from(reviews).where(eq(reviews.id, id));
  if (!review) return undefined;
  const { gymId, userId, text, rating } = review;
  return { gymId, reviewerId: userId, values: { paragraphs: [text], rating } };
}

/** `id` is a review's for the owner's reply, and a coach rating's for the coach's. */
async function findReply(database: Queryable, id: string): Promise<ReportTarget | undefined> {
  const reviewFields = { gymId: reviews.gymId, reviewText: reviews.text };
  const ownerReplies = await database
    .select({ ...reviewFields, reply: reviews.reply })
    .from(reviews)
    .where(eq(reviews.id, id));
  const coachReplies = await database
    .select({ ...reviewFields, reply: coachRatings.reply, coachId: coachRatings.coachId })
    .from(coachRatings)
    .innerJoin(reviews, eq(reviews.id, coachRatings.reviewId))
    .where(eq(coachRatings.id, id));
  const row = ownerReplies[0] ?? coachReplies[0];
  return row?.reply ? { ...row, values: { paragraphs: [row.reply] } } : undefined;
}

const FINDERS = {
  gym: findGym,
  photo: findPhoto,
  coach: findCoach,
  review: findReview,
  reply: findReply,
};

/** Returns the target whether or not it is public. */
export function findReportTarget(
  database: Queryable,
  { targetType, targetId }: TargetKey,
): Promise<ReportTarget | undefined> {
  return FINDERS[targetType](database, targetId);
}
