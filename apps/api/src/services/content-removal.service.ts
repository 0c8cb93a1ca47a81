import { eq } from "drizzle-orm";
import type { Transaction } from "../db/database.js";
import { coaches } from "../db/schema/coaches.js";
import { gymPhotos } from "../db/schema/gyms.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";
import type { ReportTargetType } from "../domain/enums.js";
import { lockCoachGyms } from "./gym-lock.service.js";
import {
  type ModerationScope,
  recordAction,
  resolveTargetReports,
} from "./moderation-action.service.js";
import { removeReview } from "./review.service.js";

interface ContentRemoval {
  targetType: Exclude<ReportTargetType, "gym">;
  targetId: string;
  /** The author. */
  targetUserId: string;
  reportId?: string;
  reason: string;
}

/** A photo or reply is in one of two tables, and `targetId` matches a row in only one. */
async function deleteContent(
  transaction: Transaction,
  { targetType, targetId }: ContentRemoval,
): Promise<string | null> {
  switch (targetType) {
    case "photo":
      await transaction.delete(gymPhotos).where(eq(gymPhotos.id, targetId));
      await transaction.update(coaches).set({ photoId: null }).where(eq(coaches.photoId, targetId));
      return targetId;
    case "coach": {
      await lockCoachGyms(transaction, targetId);
      const [coach] = await transaction.delete(coaches).where(eq(coaches.id, targetId)).returning();
      return coach?.photoId ?? null;
    }
    case "review": {
      const [review] = await transaction.select().from(reviews).where(eq(reviews.id, targetId));
      if (review) await removeReview(transaction, review);
      return null;
    }
    case "reply":
      await transaction
        .update(reviews)
        .set({ reply: null, replyAt: null })
        .where(eq(reviews.id, targetId));
      await transaction
        .update(coachRatings)
        .set({ reply: null })
        .where(eq(coachRatings.id, targetId));
      return null;
  }
}

/** Returns the id of a photo whose files the caller must delete after the commit, or null. */
export async function removeContent(
  scope: ModerationScope,
  removal: ContentRemoval,
): Promise<string | null> {
  const photoId = await deleteContent(scope.transaction, removal);
  await resolveTargetReports(scope, removal);
  await recordAction(scope, { kind: "remove_content", ...removal });
  return photoId;
}
