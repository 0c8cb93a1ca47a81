import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

import { PORT, PUBLIC_BASE_URL } from "../apps/api/dev/settings";
import { createExpoEnvironment, createPreviewCommand, PREVIEW_URL, runCommands } from "./commands";

const METRO_PORT = process.env.METRO_PORT ?? "8081";
const POLL_INTERVAL_MS = 1000;

async function waitForServer(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    // Without `ref: false`, polling would keep this process alive after a server fails to start.
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/** Waits first, because Metro's start-up output would scroll the addresses out of the terminal. */
async function printAddressesWhenReady(): Promise<void> {
  await waitForServer(`http://localhost:${METRO_PORT}/status`);
  await waitForServer(`http://localhost:${PORT}/health`);
  await waitForServer(PREVIEW_URL);
  console.log(`
  Browser preview   ${PREVIEW_URL}
  Metro (phone)     http://${new URL(PUBLIC_BASE_URL).hostname}:${METRO_PORT}
  API               ${PUBLIC_BASE_URL}
  Sign-in codes     http://localhost:${PORT}/dev/inbox
  Accounts          member@, owner@, coach@ and moderator@gawla.test
`);
}

if (!existsSync("apps/api/node_modules")) {
  console.error("The server's packages are missing: run `npm ci --prefix apps/api`.");
  process.exit(1);
}

// Checked before Metro starts, so that its output does not bury the error.
const databaseCheck = spawnSync("tsx apps/api/dev/check-database-server.ts", {
  shell: true,
  stdio: "inherit",
});
if (databaseCheck.status !== 0) process.exit(1);

runCommands([
  { name: "api", command: "npm run dev --silent --prefix apps/api" },
  createPreviewCommand(PUBLIC_BASE_URL),
  {
    name: "metro",
    command: `npm start --silent --workspace apps/mobile -- --port ${METRO_PORT}`,
    env: createExpoEnvironment(PUBLIC_BASE_URL),
    // Metro prints its QR code and reads its shortcut keys only when it owns the terminal.
    raw: true,
  },
]);
void printAddressesWhenReady();
