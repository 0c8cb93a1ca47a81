import { createHash } from "node:crypto";
import { eq, isNotNull, sql } from "drizzle-orm";
import type { Queryable } from "../db/database.js";
import { coaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import { users } from "../db/schema/users.js";
import { isGymPublic } from "../db/visibility.js";
import { buildPhoto } from "../domain/photo-keys.js";
import type { ReportedContent } from "../schemas/moderation.schema.js";
import { findReportTarget, type ReportTarget, type TargetKey } from "./report-target.service.js";

type Attribution = Pick<ReportedContent, "author" | "gym" | "coach">;

const GYM_FIELDS = {
  ownerId: gyms.ownerId,
  gym: {
    id: gyms.id,
    name: gyms.name,
    isPublic: sql<boolean>`${isGymPublic}`,
    isSuspended: isNotNull(gyms.suspendedAt).mapWith(Boolean),
  },
};
const COACH_FIELDS = { userId: coaches.userId, coach: { id: coaches.id, name: coaches.name } };
const AUTHOR_FIELDS = {
  id: users.id,
  displayName: users.displayName,
  isBanned: isNotNull(users.bannedAt).mapWith(Boolean),
  isModerator: eq(users.role, "moderator").mapWith(Boolean),
};

/** The author is the reviewer, else the coach if they have an account, else the gym's owner. */
async function findAttribution(
  database: Queryable,
  { gymId, coachId, reviewerId }: ReportTarget,
): Promise<Attribution | undefined> {
  const [gymRow] = gymId
    ? await database.select(GYM_FIELDS).from(gyms).where(eq(gyms.id, gymId))
    : [];
  const [coachRow] = coachId
    ? await database.select(COACH_FIELDS).from(coaches).where(eq(coaches.id, coachId))
    : [];
  const authorId = reviewerId ?? coachRow?.userId ?? gymRow?.ownerId;
  if (!authorId) return undefined;
  const [author] = await database.select(AUTHOR_FIELDS).from(users).where(eq(users.id, authorId));
  return author && { author, gym: gymRow?.gym ?? null, coach: coachRow?.coach ?? null };
}

/** Returns the target's current content, public or not, or null when it does not exist. */
export async function findReportedContent(
  database: Queryable,
  targetKey: TargetKey,
  publicBaseUrl: string,
): Promise<ReportedContent | null> {
  const target = await findReportTarget(database, targetKey);
  const attribution = target && (await findAttribution(database, target));
  if (!attribution) return null;

  const { paragraphs = [], whatsapp = null, rating = null, photoId } = target.values;
  return {
    ...attribution,
    paragraphs: paragraphs.filter((paragraph) => paragraph !== ""),
    whatsapp,
    rating,
    photo: photoId ? buildPhoto(publicBaseUrl, photoId) : null,
    reviewText: target.reviewText ?? null,
    contentHash: createHash("sha256").update(JSON.stringify(target.values)).digest("hex"),
  };
}
