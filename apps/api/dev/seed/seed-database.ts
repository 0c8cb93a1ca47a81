import { runTransaction } from "../../src/db/database.js";
import { users } from "../../src/db/schema/users.js";
import type { ServerDependencies } from "../../src/dependencies.js";
import { seedCoaches } from "./seed-coaches.js";
import { seedEvents } from "./seed-events.js";
import { seedGyms } from "./seed-gyms.js";
import { seedMemberActivity } from "./seed-member-activity.js";
import { seedReports } from "./seed-reports.js";
import { seedReviews } from "./seed-reviews.js";
import { seedTimetables } from "./seed-timetables.js";
import { seedUsers } from "./seed-users.js";

/** Inserts all rows in one transaction, so an interrupted run leaves the database empty. */
export async function seedDatabaseIfEmpty({
  database,
  clock,
}: Pick<ServerDependencies, "database" | "clock">): Promise<void> {
  if ((await database.$count(users)) > 0) return;
  const now = clock.getCurrentTime();
  await runTransaction(database, async (transaction) => {
    await seedUsers(transaction, now);
    await seedGyms(transaction, now);
    await seedCoaches(transaction, now);
    await seedTimetables(transaction, now);
    await seedReviews(transaction, now);
    await seedMemberActivity(transaction, now);
    await seedEvents(transaction, now);
    await seedReports(transaction, now);
  });
}
