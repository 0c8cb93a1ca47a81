import { GOVERNORATES } from "../domain/governorates.js";
import { getCairoTimeZone } from "../domain/time-zone.js";
import type { Controller } from "../lib/app-types.js";
import { sendJson } from "../lib/encoded-response.js";
import type { getTimeZoneRoute, listGovernoratesRoute } from "../routes/reference-data.routes.js";

export const handleListGovernorates: Controller<typeof listGovernoratesRoute> = (context) =>
  sendJson(context, { items: [...GOVERNORATES], nextCursor: null });

export const handleGetTimeZone: Controller<typeof getTimeZoneRoute> = (context) =>
  context.json(getCairoTimeZone(context.var.dependencies.clock.getCurrentTime()), 200);
