import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { secondsInWeek } from "date-fns/constants";
import type { Handler } from "hono";
import { getCairoDate } from "../domain/cairo-time.js";
import type { Locale } from "../domain/enums.js";
import type { AppEnv } from "../lib/app-types.js";
import { sendHtml } from "../lib/encoded-response.js";
import { getPageLocale } from "../middlewares/page.js";
import { type LegalText, renderLegalPage } from "../pages/legal/legal-page.js";
import { renderGymNotFoundPage, renderSharePage } from "../pages/share/share-page.js";
import { idSchema } from "../schemas/common.schema.js";
import { findPublicGym } from "../services/gym.service.js";

export const handleGetSharePage: Handler<AppEnv> = async (context) => {
  const { dependencies } = context.var;
  const locale = getPageLocale(context);
  const { data: gymId } = idSchema.safeParse(context.req.param("id"));
  const gym = gymId && (await findPublicGym(dependencies, gymId));
  if (!gym) return context.html(renderGymNotFoundPage(locale), 404);

  const today = getCairoDate(dependencies.clock.getCurrentTime());
  const { publicBaseUrl } = dependencies.config;
  return sendHtml(context, await renderSharePage(gym, { locale, publicBaseUrl, today }));
};

export function createLegalPageHandler(texts: Record<Locale, LegalText>): Handler<AppEnv> {
  return (context) => {
    const { supportEmail } = context.var.dependencies.config;
    return context.html(renderLegalPage(texts, getPageLocale(context), supportEmail));
  };
}

/** Serves a font from an installed package, so that a page contacts no other host. */
export function createFontHandler(moduleName: string): Handler<AppEnv> {
  return async (context) => {
    const bytes = await readFile(createRequire(import.meta.url).resolve(moduleName));
    context.header("Cache-Control", `public, max-age=${secondsInWeek}`);
    return context.body(new Uint8Array(bytes), 200, { "Content-Type": "font/woff2" });
  };
}
