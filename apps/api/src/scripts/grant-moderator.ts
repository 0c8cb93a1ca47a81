import { loadDatabaseUrl } from "../config/config.js";
import { connectDatabase } from "../db/database.js";
import { createLogger } from "../lib/logger.js";
import { runMain } from "../lib/run-main.js";
import { grantModeratorRole } from "../services/moderator-role.service.js";

await runMain(async () => {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0) {
    throw new Error("Usage: npm run moderator:grant -- <email>");
  }
  const database = await connectDatabase(loadDatabaseUrl(process.env), createLogger());
  await grantModeratorRole(database, email);
  await database.$client.end();
  console.log(`${email} is a moderator.`);
});
