import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export default defineConfig({
  testMatch: ["acceptance/*.spec.ts", "flows/*.spec.ts"],
  globalSetup: "./support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // The timeouts allow for a machine with two cores.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Not Cairo, so that code which reads the device's time zone fails a test.
    timezoneId: "America/New_York",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
