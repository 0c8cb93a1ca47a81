import { GOVERNORATES } from "../domain/governorates.js";
import { getCairoTimeZone } from "../domain/time-zone.js";
import type { Controller } from "../lib/app-types.js";
import type { getTimeZoneRoute, listGovernoratesRoute } from "../routes/reference-data.routes.js";

export const handleListGovernorates: Controller<typeof listGovernoratesRoute> = (context) =>
  context.json({ items: [...GOVERNORATES], nextCursor: null }, 200);

export const handleGetTimeZone: Controller<typeof getTimeZoneRoute> = (context) =>
  context.json(getCairoTimeZone(context.var.dependencies.clock.getCurrentTime()), 200);
