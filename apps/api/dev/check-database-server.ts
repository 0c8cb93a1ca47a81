// Exits with status 1 and a one-line message when the server of DATABASE_URL is unreachable.
import { runMain } from "../src/lib/run-main.js";
import { runAdminStatement } from "../test/support/test-database.js";

await runMain(async () => {
  await runAdminStatement("select 1");
});
