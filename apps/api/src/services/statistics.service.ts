import { and, between, count, eq, isNull, notInArray, sql } from "drizzle-orm";
import { getOnlyRow } from "../db/database.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { events } from "../db/schema/events.js";
import { blocks } from "../db/schema/moderation.js";
import { reviews } from "../db/schema/reviews.js";
import type { ServerDependencies } from "../dependencies.js";
import { addDaysToDate, getCairoDate } from "../domain/cairo-time.js";
import { EVENT_KINDS } from "../domain/enums.js";
import type { EventCounts, GymStatistics } from "../schemas/statistics.schema.js";
import { getOwnedGym } from "./gym-ownership.service.js";

const { placeholder } = sql;

const getDailyCountsStatement = definePreparedStatement((database) =>
  database
    .select({
      day: events.day,
      counts: sql<Partial<EventCounts>>`json_object_agg(${events.kind}, ${events.count})`,
    })
    .from(events)
    .where(
      and(
        eq(events.gymId, placeholder("gymId")),
        between(events.day, placeholder("firstDay"), placeholder("today")),
      ),
    )
    .groupBy(events.day),
);

/** The owner's review list omits blocked reviewers, so a count with them could never reach 0. */
const getUnansweredCountStatement = definePreparedStatement((database) => {
  const blockedUserIds = database
    .select({ id: blocks.blockedUserId })
    .from(blocks)
    .where(eq(blocks.blockerId, placeholder("ownerId")));
  return database
    .select({ reviewCount: count() })
    .from(reviews)
    .where(
      and(
        eq(reviews.gymId, placeholder("gymId")),
        isNull(reviews.reply),
        notInArray(reviews.userId, blockedUserIds),
      ),
    );
});

function sumEventCounts(
  countsByDay: Map<string, Partial<EventCounts>>,
  days: string[],
): EventCounts {
  const eventCounts: EventCounts = { view: 0, whatsapp: 0, directions: 0, visit: 0 };
  for (const day of days) {
    for (const kind of EVENT_KINDS) eventCounts[kind] += countsByDay.get(day)?.[kind] ?? 0;
  }
  return eventCounts;
}

/** Covers the last `dayCount` Cairo dates, today included, and the `dayCount` dates before them. */
export async function getGymStatistics(
  { database, clock }: ServerDependencies,
  { gymId, userId, dayCount }: { gymId: string; userId: string; dayCount: number },
): Promise<GymStatistics> {
  const { ownerId } = await getOwnedGym(database, gymId, userId);
  const today = getCairoDate(clock.getCurrentTime());
  const firstDay = addDaysToDate(today, 1 - 2 * dayCount);
  const days = Array.from({ length: 2 * dayCount }, (_, index) => addDaysToDate(firstDay, index));
  const previousDays = days.slice(0, dayCount);
  const currentDays = days.slice(dayCount);

  const dayRows = await getDailyCountsStatement(database).execute({ gymId, firstDay, today });
  const countsByDay = new Map(dayRows.map(({ day, counts }) => [day, counts]));
  const unansweredRows = await getUnansweredCountStatement(database).execute({ gymId, ownerId });

  return {
    eventCounts: sumEventCounts(countsByDay, currentDays),
    previousEventCounts: sumEventCounts(countsByDay, previousDays),
    dailyEventCounts: currentDays.map((day) => ({ day, ...sumEventCounts(countsByDay, [day]) })),
    unansweredReviewCount: getOnlyRow(unansweredRows).reviewCount,
  };
}
