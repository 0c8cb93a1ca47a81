import { createRequire } from "node:module";
import type { Preferences } from "./app-driver";

// Node loads the app's sources as CommonJS, and cannot import their exports by name.
const require = createRequire(import.meta.url);
const { createI18n }: typeof import("@/i18n/create-i18n") = require("@/i18n/create-i18n");

/** Returns the app's own translation function. */
export function createTranslator(language: Preferences["language"]) {
  return createI18n(language).t;
}
