import { and, eq, isNull } from "drizzle-orm";
import type { Queryable } from "../db/database.js";
import { gyms } from "../db/schema/gyms.js";
import { reports } from "../db/schema/moderation.js";
import type { ServerDependencies } from "../dependencies.js";
import { createNotFoundError } from "../lib/api-error.js";
import type { ReportedContent } from "../schemas/moderation.schema.js";
import type { ReportInput } from "../schemas/report.schema.js";
import { consumeRateLimit, type RateLimitPolicy } from "./rate-limit.service.js";
import { findReportedContent } from "./reported-content.service.js";

const REPORT_LIMIT: RateLimitPolicy = { name: "report", maxRequestCount: 30, windowSeconds: 3600 };

/** An owner reads the reviews of their gym also while it is not public. */
async function isVisibleToUser(
  database: Queryable,
  { gym }: ReportedContent,
  userId: string,
): Promise<boolean> {
  if (!gym || gym.isPublic) return true;
  return (await database.$count(gyms, and(eq(gyms.id, gym.id), eq(gyms.ownerId, userId)))) > 0;
}

/** A repeat updates the reporter's open report of that target, which keeps its queue position. */
export async function createReport(
  dependencies: ServerDependencies,
  reporterId: string,
  { reason, details, ...targetKey }: ReportInput,
): Promise<void> {
  const { database, config, clock } = dependencies;
  await consumeRateLimit(dependencies, REPORT_LIMIT, reporterId);
  const content = await findReportedContent(database, targetKey, config.publicBaseUrl);
  if (!content || !(await isVisibleToUser(database, content, reporterId))) {
    throw createNotFoundError(targetKey.targetType);
  }

  // Drizzle skips an undefined value, so a repeat without details keeps the earlier ones.
  const values = { reason, details: details || undefined, contentHash: content.contentHash };
  await database
    .insert(reports)
    .values({ ...values, ...targetKey, reporterId, createdAt: clock.getCurrentTime() })
    .onConflictDoUpdate({
      target: [reports.targetId, reports.targetType, reports.reporterId],
      targetWhere: isNull(reports.resolvedAt),
      set: values,
    });
}
