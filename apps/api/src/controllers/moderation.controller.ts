import type { Controller } from "../lib/app-types.js";
import type {
  banUserRoute,
  dismissReportRoute,
  listBannedUsersRoute,
  listOpenReportsRoute,
  listSuspendedGymsRoute,
  removeContentRoute,
  restoreGymRoute,
  suspendGymRoute,
  unbanUserRoute,
} from "../routes/moderation.routes.js";
import { listSuspendedGyms, restoreGym, suspendGym } from "../services/gym-suspension.service.js";
import {
  dismissReport,
  listOpenReports,
  removeReportedContent,
} from "../services/report-queue.service.js";
import { banUser, listBannedUsers, unbanUser } from "../services/user-ban.service.js";

export const handleListOpenReports: Controller<typeof listOpenReportsRoute> = async (context) => {
  const query = context.req.valid("query");
  return context.json(await listOpenReports(context.var.dependencies, query), 200);
};

export const handleDismissReport: Controller<typeof dismissReportRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  await dismissReport(dependencies, { moderatorId: user.id, reportId: id });
  return context.body(null, 204);
};

export const handleRemoveContent: Controller<typeof removeContentRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  const { contentHash } = context.req.valid("json");
  await removeReportedContent(dependencies, { moderatorId: user.id, reportId: id, contentHash });
  return context.body(null, 204);
};

export const handleListSuspendedGyms: Controller<typeof listSuspendedGymsRoute> = async (
  context,
) => {
  const query = context.req.valid("query");
  return context.json(await listSuspendedGyms(context.var.dependencies, query), 200);
};

export const handleSuspendGym: Controller<typeof suspendGymRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  const { reason } = context.req.valid("json");
  await suspendGym(dependencies, { moderatorId: user.id, gymId: id, reason });
  return context.body(null, 204);
};

export const handleRestoreGym: Controller<typeof restoreGymRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  await restoreGym(dependencies, { moderatorId: user.id, gymId: id });
  return context.body(null, 204);
};

export const handleListBannedUsers: Controller<typeof listBannedUsersRoute> = async (context) => {
  const query = context.req.valid("query");
  return context.json(await listBannedUsers(context.var.dependencies, query), 200);
};

export const handleBanUser: Controller<typeof banUserRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  await banUser(dependencies, { moderatorId: user.id, userId: id }, context.req.valid("json"));
  return context.body(null, 204);
};

export const handleUnbanUser: Controller<typeof unbanUserRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  await unbanUser(dependencies, { moderatorId: user.id, userId: id });
  return context.body(null, 204);
};
