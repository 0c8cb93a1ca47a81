import {
  handleConfirmDeletion,
  handleGetDeletionPage,
  handleRequestDeletionCode,
} from "../controllers/deletion-page.controller.js";
import {
  createFontHandler,
  createLegalPageHandler,
  handleGetSharePage,
} from "../controllers/page.controller.js";
import type { App } from "../lib/app-types.js";
import { preparePage } from "../middlewares/page.js";
import { PRIVACY_TEXTS } from "../pages/legal/privacy-texts.js";
import { TERMS_TEXTS } from "../pages/legal/terms-texts.js";

const OUTFIT_FONT = "@fontsource-variable/outfit/files/outfit-latin-wght-normal.woff2";
const CAIRO_FONT = "@fontsource-variable/cairo/files/cairo-arabic-wght-normal.woff2";

/** These routes serve browsers, not the app, so openapi.json leaves them out. */
export function registerPageRoutes(app: App): void {
  app.get("/share/gyms/:id", preparePage, handleGetSharePage);
  app.get("/privacy", preparePage, createLegalPageHandler(PRIVACY_TEXTS));
  app.get("/terms", preparePage, createLegalPageHandler(TERMS_TEXTS));
  // The second path is where the language link of the confirmation step leads.
  app.on("GET", ["/delete-account", "/delete-account/confirm"], preparePage, handleGetDeletionPage);
  app.post("/delete-account", preparePage, handleRequestDeletionCode);
  app.post("/delete-account/confirm", preparePage, handleConfirmDeletion);
  app.get("/fonts/outfit.woff2", createFontHandler(OUTFIT_FONT));
  app.get("/fonts/cairo.woff2", createFontHandler(CAIRO_FONT));
}
