import { sql } from "drizzle-orm";
import {
  check,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { REPORT_REASONS, REPORT_TARGET_TYPES } from "../../domain/enums.js";
import { TEXT_LENGTHS } from "../../domain/limits.js";
import { checkLength, createdAtColumn, idColumn, WITH_TIME_ZONE } from "../columns.js";
import { users } from "./users.js";

export const reportTargetTypeEnum = pgEnum("report_target_type", REPORT_TARGET_TYPES);
export const reportReasonEnum = pgEnum("report_reason", REPORT_REASONS);
export const moderationActionKindEnum = pgEnum("moderation_action_kind", [
  "dismiss_report",
  "remove_content",
  "suspend_gym",
  "restore_gym",
  "ban_user",
  "unban_user",
]);

export const reports = pgTable(
  "reports",
  {
    ...idColumn,
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    targetType: reportTargetTypeEnum().notNull(),
    /** Not a foreign key: its table depends on `targetType`, and the target may be deleted. */
    targetId: uuid().notNull(),
    reason: reportReasonEnum().notNull(),
    details: text(),
    /** Detects a later edit. A copy of the content would outlive its author's account. */
    contentHash: text(),
    /** Null while the report is in the moderators' queue. */
    resolvedAt: timestamp(WITH_TIME_ZONE),
    ...createdAtColumn,
  },
  (table) => [
    uniqueIndex("reports_open_target_reporter_unique")
      .on(table.targetId, table.targetType, table.reporterId)
      .where(sql`${table.resolvedAt} is null`),
    index("reports_queue_index")
      .on(table.createdAt, table.id)
      .where(sql`${table.resolvedAt} is null`),
    index("reports_reporter_index").on(table.reporterId),
    checkLength("reports_details_length", table.details, TEXT_LENGTHS.reportDetails),
  ],
);

export type ReportRow = typeof reports.$inferSelect;

/** Unblocking takes `id`, so that the blocker never learns `blockedUserId`. */
export const blocks = pgTable(
  "blocks",
  {
    ...idColumn,
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    ...createdAtColumn,
  },
  (table) => [
    unique("blocks_blocker_blocked_user_unique").on(table.blockerId, table.blockedUserId),
    index("blocks_blocked_user_index").on(table.blockedUserId),
    check("blocks_not_self", sql`${table.blockerId} <> ${table.blockedUserId}`),
  ],
);

/** The audit log. A row outlives the accounts, the report and the content that it refers to. */
export const moderationActions = pgTable(
  "moderation_actions",
  {
    ...idColumn,
    moderatorId: uuid().references(() => users.id, { onDelete: "set null" }),
    kind: moderationActionKindEnum().notNull(),
    reportId: uuid().references(() => reports.id, { onDelete: "set null" }),
    /** Set for an action on content. */
    targetType: reportTargetTypeEnum(),
    targetId: uuid(),
    /** The account that was banned or unbanned, or the author of the content. */
    targetUserId: uuid().references(() => users.id, { onDelete: "set null" }),
    reason: text(),
    ...createdAtColumn,
  },
  (table) => [
    checkLength("moderation_actions_reason_length", table.reason, TEXT_LENGTHS.moderationReason),
  ],
);
