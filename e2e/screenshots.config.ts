import { defineConfig } from "@playwright/test";
import acceptanceConfig from "./playwright.config";
import type { Preferences } from "./support/app-driver";

const NARROW_VIEWPORT = { width: 320, height: 690 };

export default defineConfig<Preferences>(acceptanceConfig, {
  testMatch: "screenshots/*.spec.ts",
  use: {
    timezoneId: "Africa/Cairo",
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: "reduce" },
  },
  projects: (["en", "ar"] as const).flatMap((language) => [
    { name: `${language}-dark`, use: { language, appearance: "dark" } },
    { name: `${language}-light`, use: { language, appearance: "light" } },
    {
      name: `${language}-narrow`,
      use: { language, appearance: "dark", viewport: NARROW_VIEWPORT },
    },
  ]),
});
