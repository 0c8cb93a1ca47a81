import { and, eq, isNull, sql } from "drizzle-orm";
import { runTransaction, type Transaction } from "../db/database.js";
import { moderationActions, reports } from "../db/schema/moderation.js";
import type { ServerDependencies } from "../dependencies.js";
import type { TargetKey } from "./report-target.service.js";

export interface ModerationScope {
  transaction: Transaction;
  moderatorId: string;
  now: Date;
}

type ModerationAction = Omit<typeof moderationActions.$inferInsert, "moderatorId" | "createdAt">;

/** Moderators' transactions run one at a time, so two moderators cannot resolve one report. */
export function runModeration<Result>(
  { database, clock }: ServerDependencies,
  moderatorId: string,
  operation: (scope: ModerationScope) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('moderation'))`);
    return operation({ transaction, moderatorId, now: clock.getCurrentTime() });
  });
}

export async function recordAction(
  { transaction, moderatorId, now }: ModerationScope,
  action: ModerationAction,
): Promise<void> {
  await transaction.insert(moderationActions).values({ ...action, moderatorId, createdAt: now });
}

/** Removes every user's report of the target from the queue. */
export async function resolveTargetReports(
  { transaction, now }: ModerationScope,
  { targetType, targetId }: TargetKey,
): Promise<void> {
  const isTarget = and(eq(reports.targetType, targetType), eq(reports.targetId, targetId));
  await transaction
    .update(reports)
    .set({ resolvedAt: now })
    .where(and(isTarget, isNull(reports.resolvedAt)));
}
