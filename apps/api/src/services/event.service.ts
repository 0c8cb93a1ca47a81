import { sql } from "drizzle-orm";
import type { Queryable } from "../db/database.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { events } from "../db/schema/events.js";
import { gyms } from "../db/schema/gyms.js";
import { isGymPublic } from "../db/visibility.js";
import { getCairoDate } from "../domain/cairo-time.js";
import type { EventKind } from "../domain/enums.js";
import { createNotFoundError } from "../lib/api-error.js";

const getIncrementStatement = definePreparedStatement((database) =>
  database
    .insert(events)
    .select(
      sql`select ${gyms.id}, ${sql.placeholder("day")}, ${sql.placeholder("kind")}, 1
        from ${gyms} where ${gyms.id} = ${sql.placeholder("gymId")} and ${isGymPublic}`,
    )
    .onConflictDoUpdate({
      target: [events.gymId, events.day, events.kind],
      set: { count: sql`${events.count} + 1` },
    }),
);

/** Adds 1 to the gym's counter for the Cairo date of `occurredAt`; 404 unless the gym is public. */
export async function recordEvent(
  database: Queryable,
  { gymId, kind, occurredAt }: { gymId: string; kind: EventKind; occurredAt: Date },
): Promise<void> {
  const day = getCairoDate(occurredAt);
  const { rowCount } = await getIncrementStatement(database).execute({ gymId, kind, day });
  if (rowCount === 0) throw createNotFoundError("gym");
}
