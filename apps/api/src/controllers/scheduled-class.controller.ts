import type { Controller } from "../lib/app-types.js";
import { sendJsonBytes } from "../lib/encoded-response.js";
import type { listScheduledClassesRoute } from "../routes/scheduled-class.routes.js";
import { listScheduledClasses } from "../services/scheduled-class.service.js";

export const handleListScheduledClasses: Controller<typeof listScheduledClassesRoute> = async (
  context,
) => {
  const page = await listScheduledClasses(context.var.dependencies, context.req.valid("query"));
  return sendJsonBytes(context, page);
};
