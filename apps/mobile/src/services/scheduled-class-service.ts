import type { CairoTime } from "@/domain/cairo-time";
import type { GymFilters } from "@/domain/gym-filters";
import { readBody, type ApiClient } from "@/lib/api-client";
import type { Cursor } from "@/lib/paging";
import type { ScheduledClassPage } from "@/types/api.generated";
import { buildFilterParameters } from "./gym-service";

/** How far ahead classes are fetched, and so how long Now works offline. */
export const UPCOMING_WINDOW_MIN = 6 * 60;

/** `running` overlaps the window's first minute; `upcoming` starts within the window. */
export type ScheduledClassKind = "running" | "upcoming";

export interface ScheduledClassPageParam {
  windowStart: CairoTime;
  cursor: Cursor;
}

export function fetchScheduledClasses(
  api: ApiClient,
  kind: ScheduledClassKind,
  filters: GymFilters,
  { windowStart: { date, minuteOfDay }, cursor }: ScheduledClassPageParam,
): Promise<ScheduledClassPage> {
  const windowParameters =
    kind === "running"
      ? { windowEndMin: minuteOfDay + 1, orderBy: "endMin" as const }
      : { windowEndMin: minuteOfDay + UPCOMING_WINDOW_MIN, startsInWindow: true, limit: 100 };
  const query = {
    ...buildFilterParameters(filters),
    ...windowParameters,
    date,
    windowStartMin: minuteOfDay,
    cursor,
  };
  return readBody(api.GET("/class-sessions", { params: { query } }));
}
