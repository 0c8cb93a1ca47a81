import { sql } from "drizzle-orm";
import type { ServerDependencies } from "../dependencies.js";

export async function checkDatabaseConnection({ database }: ServerDependencies): Promise<void> {
  await database.execute(sql`select 1`);
}
