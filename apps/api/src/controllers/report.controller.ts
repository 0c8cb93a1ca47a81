import type { Controller } from "../lib/app-types.js";
import type { createReportRoute, getSupportContactRoute } from "../routes/report.routes.js";
import { createReport } from "../services/report.service.js";

export const handleCreateReport: Controller<typeof createReportRoute> = async (context) => {
  const { dependencies, user } = context.var;
  await createReport(dependencies, user.id, context.req.valid("json"));
  return context.body(null, 204);
};

export const handleGetSupportContact: Controller<typeof getSupportContactRoute> = (context) => {
  return context.json({ email: context.var.dependencies.config.supportEmail }, 200);
};
