import { and, desc, eq, isNotNull, sql } from "drizzle-orm";
import type { Transaction } from "../db/database.js";
import { authSessions } from "../db/schema/auth.js";
import { coaches } from "../db/schema/coaches.js";
import { moderationActions } from "../db/schema/moderation.js";
import { reviews } from "../db/schema/reviews.js";
import { type UserRow, users } from "../db/schema/users.js";
import { buildTimePaging } from "../db/time-cursor.js";
import type { ServerDependencies } from "../dependencies.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import { buildPage, type Page } from "../lib/pagination.js";
import type { PageQuery } from "../schemas/common.schema.js";
import type { BanInput, BannedUser } from "../schemas/moderation.schema.js";
import { lockGymCoaches } from "./coach-lock.service.js";
import { removeContent } from "./content-removal.service.js";
import { lockUserGyms } from "./gym-lock.service.js";
import { applySuspension } from "./gym-suspension.service.js";
import { type ModerationScope, recordAction, runModeration } from "./moderation-action.service.js";
import { deletePhotoFiles } from "./photo-file.service.js";

interface UserRequest {
  moderatorId: string;
  userId: string;
}

async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  if (!user) throw createNotFoundError("user");
  return user;
}

/** Returns the id of the deleted coach photo, or null. */
async function applyBanToContent(
  scope: ModerationScope,
  userId: string,
  { reason, shouldRemoveContent }: BanInput,
): Promise<string | null> {
  const { transaction } = scope;
  const ownReviews = await transaction.select().from(reviews).where(eq(reviews.userId, userId));
  const affectedGyms = await lockUserGyms(transaction, userId);
  for (const gym of affectedGyms) {
    if (gym.ownerId === userId && !gym.suspendedAt) await applySuspension(scope, gym, reason);
  }
  if (!shouldRemoveContent) return null;

  // Each removal locks its coaches in id order, but a series of removals would not.
  const [coach] = await transaction.select().from(coaches).where(eq(coaches.userId, userId));
  const reviewedGymIds = ownReviews.map(({ gymId }) => gymId);
  await lockGymCoaches(transaction, reviewedGymIds, coach ? [coach.id] : []);

  const removal = { targetUserId: userId, reason };
  for (const { id } of ownReviews) {
    await removeContent(scope, { ...removal, targetType: "review", targetId: id });
  }
  if (!coach) return null;
  return removeContent(scope, { ...removal, targetType: "coach", targetId: coach.id });
}

/** Ends the user's auth sessions and suspends their gyms, which nobody could keep correct. */
export async function banUser(
  dependencies: ServerDependencies,
  { moderatorId, userId }: UserRequest,
  input: BanInput,
): Promise<void> {
  const photoId = await runModeration(dependencies, moderatorId, async (scope) => {
    const { transaction, now } = scope;
    const user = await lockUser(transaction, userId);
    if (user.role === "moderator") {
      throw new ApiError(409, "cannot_ban_moderator", "A moderator cannot be banned.");
    }
    if (!user.bannedAt) {
      await transaction.update(users).set({ bannedAt: now }).where(eq(users.id, userId));
      await transaction.delete(authSessions).where(eq(authSessions.userId, userId));
      await recordAction(scope, { kind: "ban_user", targetUserId: userId, reason: input.reason });
    }
    return applyBanToContent(scope, userId, input);
  });
  await deletePhotoFiles(dependencies, [photoId]);
}

/** The user's gyms stay suspended until a moderator restores each one. */
export function unbanUser(
  dependencies: ServerDependencies,
  { moderatorId, userId }: UserRequest,
): Promise<void> {
  return runModeration(dependencies, moderatorId, async (scope) => {
    const user = await lockUser(scope.transaction, userId);
    if (!user.bannedAt) return;
    await scope.transaction.update(users).set({ bannedAt: null }).where(eq(users.id, userId));
    await recordAction(scope, { kind: "unban_user", targetUserId: userId });
  });
}

export async function listBannedUsers(
  { database }: ServerDependencies,
  { cursor, limit }: PageQuery,
): Promise<Page<BannedUser>> {
  const { isAfterCursor, order } = buildTimePaging(
    { time: users.bannedAt, id: users.id, direction: "desc" },
    cursor,
  );
  const latestBanReason = database
    .select({ reason: moderationActions.reason })
    .from(moderationActions)
    .where(
      and(eq(moderationActions.targetUserId, users.id), eq(moderationActions.kind, "ban_user")),
    )
    .orderBy(desc(moderationActions.createdAt))
    .limit(1);
  const rows = await database
    .select({
      id: users.id,
      displayName: users.displayName,
      reason: sql<string | null>`${latestBanReason}`,
      bannedAt: sql`${users.bannedAt}`.mapWith(users.bannedAt),
    })
    .from(users)
    .where(and(isNotNull(users.bannedAt), isAfterCursor))
    .orderBy(order)
    .limit(limit + 1);
  return buildPage(rows, limit, {
    getItem: (row) => ({ ...row, bannedAt: row.bannedAt.toISOString() }),
    getSortKey: ({ bannedAt, id }) => [bannedAt.getTime(), id],
  });
}
