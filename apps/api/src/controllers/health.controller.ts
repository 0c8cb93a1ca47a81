import type { Controller } from "../lib/app-types.js";
import type { getHealthRoute } from "../routes/health.routes.js";
import { checkDatabaseConnection } from "../services/health.service.js";

export const handleGetHealth: Controller<typeof getHealthRoute> = async (context) => {
  await checkDatabaseConnection(context.var.dependencies);
  return context.json({ status: "ok" as const }, 200);
};
