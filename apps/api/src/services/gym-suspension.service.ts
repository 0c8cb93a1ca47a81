import { and, eq, isNotNull, sql } from "drizzle-orm";
import type { Transaction } from "../db/database.js";
import { buildGymSummaryJson } from "../db/json/gym-json.js";
import { type GymRow, gyms } from "../db/schema/gyms.js";
import { type UserRow, users } from "../db/schema/users.js";
import { buildTimePaging } from "../db/time-cursor.js";
import type { ServerDependencies } from "../dependencies.js";
import { buildGymSuspensionEmail } from "../emails/gym-suspension-email.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import { buildPage, type Page } from "../lib/pagination.js";
import type { PageQuery } from "../schemas/common.schema.js";
import type { SuspendedGym } from "../schemas/moderation.schema.js";
import {
  type ModerationScope,
  recordAction,
  resolveTargetReports,
  runModeration,
} from "./moderation-action.service.js";
import { sendNotification } from "./notification.service.js";

interface GymRequest {
  moderatorId: string;
  gymId: string;
}

/** Locks the owner against deletion, because the audit row refers to that account. */
async function getGymWithOwner(
  transaction: Transaction,
  gymId: string,
): Promise<{ gym: GymRow; owner: UserRow }> {
  const [row] = await transaction
    .select({ gym: gyms, owner: users })
    .from(gyms)
    .innerJoin(users, eq(users.id, gyms.ownerId))
    .where(eq(gyms.id, gymId))
    .for("key share", { of: users });
  if (!row) throw createNotFoundError("gym");
  return row;
}

/** Also resolves the reports of the gym itself. A suspended gym only gets the new `reason`. */
export async function applySuspension(
  scope: ModerationScope,
  gym: GymRow,
  reason: string,
): Promise<void> {
  const target = { targetType: "gym", targetId: gym.id, targetUserId: gym.ownerId } as const;
  await scope.transaction
    .update(gyms)
    .set({ suspendedAt: gym.suspendedAt ?? scope.now, suspensionReason: reason })
    .where(eq(gyms.id, gym.id));
  await resolveTargetReports(scope, target);
  await recordAction(scope, { kind: "suspend_gym", ...target, reason });
}

export async function suspendGym(
  dependencies: ServerDependencies,
  { moderatorId, gymId, reason }: GymRequest & { reason: string },
): Promise<void> {
  const suspension = await runModeration(dependencies, moderatorId, async (scope) => {
    const { gym, owner } = await getGymWithOwner(scope.transaction, gymId);
    if (gym.suspensionReason === reason) return null;
    await applySuspension(scope, gym, reason);
    return { gymName: gym.name, owner };
  });
  if (!suspension) return;

  const { supportEmail } = dependencies.config;
  const email = buildGymSuspensionEmail({ gymName: suspension.gymName, reason, supportEmail });
  sendNotification(dependencies, suspension.owner, email);
}

/** The gym returns to the `status` that its owner last chose. */
export function restoreGym(
  dependencies: ServerDependencies,
  { moderatorId, gymId }: GymRequest,
): Promise<void> {
  return runModeration(dependencies, moderatorId, async (scope) => {
    const { gym, owner } = await getGymWithOwner(scope.transaction, gymId);
    if (!gym.suspendedAt) return;
    if (owner.bannedAt) {
      throw new ApiError(409, "owner_banned", "Unban the owner before restoring the gym.");
    }
    await scope.transaction
      .update(gyms)
      .set({ suspendedAt: null, suspensionReason: null })
      .where(eq(gyms.id, gymId));
    await recordAction(scope, {
      kind: "restore_gym",
      targetType: "gym",
      targetId: gymId,
      targetUserId: owner.id,
    });
  });
}

export async function listSuspendedGyms(
  { database, config }: ServerDependencies,
  { cursor, limit }: PageQuery,
): Promise<Page<SuspendedGym>> {
  const { isAfterCursor, order } = buildTimePaging(
    { time: gyms.suspendedAt, id: gyms.id, direction: "desc" },
    cursor,
  );
  const rows = await database
    .select({
      summary: buildGymSummaryJson(config.publicBaseUrl),
      reason: sql<string>`${gyms.suspensionReason}`,
      suspendedAt: sql`${gyms.suspendedAt}`.mapWith(gyms.suspendedAt),
      isOwnerBanned: isNotNull(users.bannedAt).mapWith(Boolean),
    })
    .from(gyms)
    .innerJoin(users, eq(users.id, gyms.ownerId))
    .where(and(isNotNull(gyms.suspendedAt), isAfterCursor))
    .orderBy(order)
    .limit(limit + 1);
  return buildPage(rows, limit, {
    getItem: ({ summary, suspendedAt, ...row }) => ({
      ...summary,
      ...row,
      suspendedAt: suspendedAt.toISOString(),
    }),
    getSortKey: ({ suspendedAt, summary }) => [suspendedAt.getTime(), summary.id],
  });
}
