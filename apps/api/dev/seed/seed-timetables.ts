import type { Transaction } from "../../src/db/database.js";
import { classSessions, gymClosures } from "../../src/db/schema/timetables.js";
import { addDaysToDate, getCairoDate } from "../../src/domain/cairo-time.js";
import { TIMETABLE_KINDS, type TimetableKind } from "../../src/domain/enums.js";
import { getSeedId } from "./generated-values.js";
import { CLASS_RECORDS } from "./seed-data.js";

const CLOSURES = [
  { gymKey: "nile", daysUntilStart: 16, dayCount: 2, note: "Replacing the ring canvas" },
  { gymKey: "heliopolis", daysUntilStart: 3, dayCount: 2, note: "Away at a tournament" },
];

function buildClassSessionRows(
  timetableKind: TimetableKind,
): (typeof classSessions.$inferInsert)[] {
  return CLASS_RECORDS[timetableKind].flatMap(
    ({ gym, days, start, end, audience, coach, ...columns }) =>
      days.map((dayOfWeek) => ({
        ...columns,
        gymId: getSeedId("gym", gym),
        coachId: coach && getSeedId("coach", coach),
        timetableKind,
        dayOfWeek,
        startMin: start,
        endMin: end,
        isWomenOnly: audience.includes("women"),
        isForKids: audience.includes("kids"),
      })),
  );
}

export async function seedTimetables(transaction: Transaction, now: Date): Promise<void> {
  const today = getCairoDate(now);
  await transaction.insert(classSessions).values(TIMETABLE_KINDS.flatMap(buildClassSessionRows));
  await transaction.insert(gymClosures).values(
    CLOSURES.map(({ gymKey, daysUntilStart, dayCount, note }) => ({
      gymId: getSeedId("gym", gymKey),
      startDate: addDaysToDate(today, daysUntilStart),
      endDate: addDaysToDate(today, daysUntilStart + dayCount - 1),
      note,
    })),
  );
}
