import { and, eq, isNull } from "drizzle-orm";
import type { Transaction } from "../db/database.js";
import { type ReportRow, reports } from "../db/schema/moderation.js";
import { users } from "../db/schema/users.js";
import { buildTimePaging } from "../db/time-cursor.js";
import type { ServerDependencies } from "../dependencies.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import { buildPage, type Page } from "../lib/pagination.js";
import type { PageQuery } from "../schemas/common.schema.js";
import type { Report } from "../schemas/moderation.schema.js";
import { removeContent } from "./content-removal.service.js";
import { recordAction, runModeration } from "./moderation-action.service.js";
import { deletePhotoFiles } from "./photo-file.service.js";
import { findReportedContent } from "./reported-content.service.js";

interface ReportRequest {
  moderatorId: string;
  reportId: string;
}

async function buildReport(
  { database, config }: ServerDependencies,
  row: ReportRow,
): Promise<Report> {
  const { id, targetType, targetId, reason, details, contentHash } = row;
  const content = await findReportedContent(database, row, config.publicBaseUrl);
  const hasContentChanged =
    content !== null && contentHash !== null && content.contentHash !== contentHash;
  const createdAt = row.createdAt.toISOString();
  return { id, targetType, targetId, reason, details, createdAt, content, hasContentChanged };
}

export async function listOpenReports(
  dependencies: ServerDependencies,
  { cursor, limit }: PageQuery,
): Promise<Page<Report>> {
  const { isAfterCursor, order } = buildTimePaging(
    { time: reports.createdAt, id: reports.id, direction: "asc" },
    cursor,
  );
  const rows = await dependencies.database
    .select()
    .from(reports)
    .where(and(isNull(reports.resolvedAt), isAfterCursor))
    .orderBy(order)
    .limit(limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, {
    getItem: (row) => buildReport(dependencies, row),
    getSortKey: (row) => [row.createdAt.getTime(), row.id],
  });
  return { items: await Promise.all(items), nextCursor };
}

async function getOpenReport(transaction: Transaction, reportId: string): Promise<ReportRow> {
  const [report] = await transaction.select().from(reports).where(eq(reports.id, reportId));
  if (!report) throw createNotFoundError("report");
  if (report.resolvedAt) {
    throw new ApiError(409, "report_resolved", "The report is already resolved.");
  }
  return report;
}

/** Other users' reports of the same target stay open, because their reasons can differ. */
export function dismissReport(
  dependencies: ServerDependencies,
  { moderatorId, reportId }: ReportRequest,
): Promise<void> {
  return runModeration(dependencies, moderatorId, async (scope) => {
    const { transaction, now } = scope;
    const { targetType, targetId } = await getOpenReport(transaction, reportId);
    await transaction.update(reports).set({ resolvedAt: now }).where(eq(reports.id, reportId));
    await recordAction(scope, { kind: "dismiss_report", reportId, targetType, targetId });
  });
}

/** `contentHash` identifies the version that the moderator saw. No other version is deleted. */
export async function removeReportedContent(
  dependencies: ServerDependencies,
  { moderatorId, reportId, contentHash }: ReportRequest & { contentHash: string },
): Promise<void> {
  const { publicBaseUrl } = dependencies.config;
  const photoId = await runModeration(dependencies, moderatorId, async (scope) => {
    const { transaction } = scope;
    const { targetType, targetId, reason } = await getOpenReport(transaction, reportId);
    if (targetType === "gym") {
      throw new ApiError(409, "gym_not_removable", "A gym cannot be removed. Suspend it instead.");
    }
    const content = await findReportedContent(transaction, { targetType, targetId }, publicBaseUrl);
    if (content?.contentHash !== contentHash) {
      const message = "contentHash is outdated: the content was edited or deleted.";
      throw new ApiError(409, "content_changed", message);
    }

    // The audit row refers to the author, and every transaction locks users before gyms.
    const targetUserId = content.author.id;
    await transaction.select().from(users).where(eq(users.id, targetUserId)).for("key share");
    return removeContent(scope, { targetType, targetId, targetUserId, reportId, reason });
  });
  await deletePhotoFiles(dependencies, [photoId]);
}
