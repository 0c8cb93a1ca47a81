import { loadDatabaseUrl } from "../config/config.js";
import { migrateDatabase } from "../db/migrate.js";
import { runMain } from "../lib/run-main.js";

await runMain(async () => {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log("The database schema is current.");
});
