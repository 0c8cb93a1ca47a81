import { and, between, eq, isNull, notInArray } from "drizzle-orm";
import type { Queryable } from "../db/database.js";
import { events } from "../db/schema/events.js";
import type { GymRow } from "../db/schema/gyms.js";
import { blocks } from "../db/schema/moderation.js";
import { reviews } from "../db/schema/reviews.js";
import type { ServerDependencies } from "../dependencies.js";
import { addDaysToDate, getCairoDate } from "../domain/cairo-time.js";
import type { EventCounts, GymStatistics } from "../schemas/statistics.schema.js";
import { getOwnedGym } from "./gym-ownership.service.js";

function sumEventCounts(rows: (typeof events.$inferSelect)[]): EventCounts {
  const eventCounts: EventCounts = { view: 0, whatsapp: 0, directions: 0, visit: 0 };
  for (const { kind, count } of rows) eventCounts[kind] += count;
  return eventCounts;
}

/** The owner's review list omits blocked reviewers, so a count with them could never reach 0. */
function countUnansweredReviews(database: Queryable, gym: GymRow): Promise<number> {
  const blockedUserIds = database
    .select({ id: blocks.blockedUserId })
    .from(blocks)
    .where(eq(blocks.blockerId, gym.ownerId));
  return database.$count(
    reviews,
    and(
      eq(reviews.gymId, gym.id),
      isNull(reviews.reply),
      notInArray(reviews.userId, blockedUserIds),
    ),
  );
}

/** Covers the last `dayCount` Cairo dates, today included, and the `dayCount` dates before them. */
export async function getGymStatistics(
  { database, clock }: ServerDependencies,
  { gymId, userId, dayCount }: { gymId: string; userId: string; dayCount: number },
): Promise<GymStatistics> {
  const gym = await getOwnedGym(database, gymId, userId);
  const today = getCairoDate(clock.getCurrentTime());
  const firstDay = addDaysToDate(today, 1 - dayCount);
  const previousFirstDay = addDaysToDate(firstDay, -dayCount);
  const days = Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDay, index));

  const rows = await database
    .select()
    .from(events)
    .where(and(eq(events.gymId, gymId), between(events.day, previousFirstDay, today)));

  return {
    eventCounts: sumEventCounts(rows.filter((row) => row.day >= firstDay)),
    previousEventCounts: sumEventCounts(rows.filter((row) => row.day < firstDay)),
    dailyEventCounts: days.map((day) => ({
      day,
      ...sumEventCounts(rows.filter((row) => row.day === day)),
    })),
    unansweredReviewCount: await countUnansweredReviews(database, gym),
  };
}
