import { eq } from "drizzle-orm";
import type { Transaction } from "../../src/db/database.js";
import { events } from "../../src/db/schema/events.js";
import { type GymRow, gyms } from "../../src/db/schema/gyms.js";
import { visits } from "../../src/db/schema/visits.js";
import { addDaysToDate, getCairoDate, getDayOfWeek } from "../../src/domain/cairo-time.js";
import { EVENT_KINDS, type EventKind } from "../../src/domain/enums.js";
import { getRandomFraction } from "./generated-values.js";

const DAY_COUNT = 180;
const FRIDAY = 6;
const EVENTS_PER_VIEW: Record<EventKind, number> = {
  view: 1,
  whatsapp: 0.13,
  directions: 0.08,
  visit: 0.025,
};

/** Traffic follows the gym's review count, doubles over `DAY_COUNT` days and drops on Fridays. */
function generateEventCount(gym: GymRow, kind: EventKind, day: string, daysAgo: number): number {
  const key = `${gym.id}/${kind}/${daysAgo}`;
  const growthFactor = 1 - daysAgo / DAY_COUNT / 2;
  const weekdayFactor = getDayOfWeek(day) === FRIDAY ? 0.6 : 1;
  const noiseFactor = 0.7 + 0.6 * getRandomFraction(`noise/${key}`);
  const viewCount = (8 + gym.ratingCount) * growthFactor * weekdayFactor * noiseFactor;
  // Random rounding preserves the mean of kinds that occur less than once a day.
  return Math.floor(viewCount * EVENTS_PER_VIEW[kind] + getRandomFraction(`rounding/${key}`));
}

/** Run it after the visits are seeded: each visit adds one `visit` event. */
export async function seedEvents(transaction: Transaction, now: Date): Promise<void> {
  const publishedGyms = await transaction.select().from(gyms).where(eq(gyms.status, "published"));
  const today = getCairoDate(now);
  const days = Array.from({ length: DAY_COUNT }, (_, daysAgo) => addDaysToDate(today, -daysAgo));

  for (const gym of publishedGyms) {
    const gymVisits = await transaction.select().from(visits).where(eq(visits.gymId, gym.id));
    const eventRows = days.flatMap((day, daysAgo) =>
      EVENT_KINDS.map((kind) => {
        const visitCount =
          kind === "visit" ? gymVisits.filter((visit) => visit.day === day).length : 0;
        const count = visitCount + generateEventCount(gym, kind, day, daysAgo);
        return { gymId: gym.id, day, kind, count };
      }),
    );
    await transaction.insert(events).values(eventRows.filter(({ count }) => count > 0));
  }
}
