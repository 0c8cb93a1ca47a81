import { and, eq, or } from "drizzle-orm";
import { gyms } from "../db/schema/gyms.js";
import { blocks } from "../db/schema/moderation.js";
import { reviews } from "../db/schema/reviews.js";
import { users } from "../db/schema/users.js";
import { buildTimePaging } from "../db/time-cursor.js";
import { isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import { buildPage, type Page } from "../lib/pagination.js";
import type { Block } from "../schemas/block.schema.js";
import type { PageQuery } from "../schemas/common.schema.js";

export async function blockReviewer(
  { database, clock }: ServerDependencies,
  { blockerId, reviewId }: { blockerId: string; reviewId: string },
): Promise<void> {
  const [review] = await database
    .select({ userId: reviews.userId })
    .from(reviews)
    .innerJoin(gyms, eq(gyms.id, reviews.gymId))
    .where(and(eq(reviews.id, reviewId), or(isGymPublic, eq(gyms.ownerId, blockerId))));
  if (!review) throw createNotFoundError("review");
  if (review.userId === blockerId) {
    throw new ApiError(409, "cannot_block_self", "You cannot block yourself.");
  }
  await database
    .insert(blocks)
    .values({ blockerId, blockedUserId: review.userId, createdAt: clock.getCurrentTime() })
    .onConflictDoNothing();
}

export async function listBlocks(
  { database }: ServerDependencies,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Block>> {
  const { isAfterCursor, order } = buildTimePaging(
    { time: blocks.createdAt, id: blocks.id, direction: "desc" },
    cursor,
  );
  const rows = await database
    .select({ id: blocks.id, createdAt: blocks.createdAt, displayName: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(and(eq(blocks.blockerId, blockerId), isAfterCursor))
    .orderBy(order)
    .limit(limit + 1);
  return buildPage(rows, limit, {
    getItem: ({ id, displayName }) => ({ id, displayName: displayName ?? "" }),
    getSortKey: ({ createdAt, id }) => [createdAt.getTime(), id],
  });
}

export async function deleteBlock(
  { database }: ServerDependencies,
  { blockerId, blockId }: { blockerId: string; blockId: string },
): Promise<void> {
  const { rowCount } = await database
    .delete(blocks)
    .where(and(eq(blocks.id, blockId), eq(blocks.blockerId, blockerId)));
  if (rowCount === 0) throw createNotFoundError("block");
}
