import type { Controller } from "../lib/app-types.js";
import type { recordEventRoute } from "../routes/event.routes.js";
import { recordEvent } from "../services/event.service.js";

export const handleRecordEvent: Controller<typeof recordEventRoute> = async (context) => {
  const { database, clock } = context.var.dependencies;
  const { id } = context.req.valid("param");
  const { kind } = context.req.valid("json");
  await recordEvent(database, { gymId: id, kind, occurredAt: clock.getCurrentTime() });
  return context.body(null, 204);
};
