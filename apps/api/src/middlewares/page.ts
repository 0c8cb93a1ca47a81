import type { Context, MiddlewareHandler } from "hono";
import { every } from "hono/combine";
import { languageDetector } from "hono/language";
import { secureHeaders } from "hono/secure-headers";
import { LOCALES, type Locale } from "../domain/enums.js";

/** Picks an HTML page's language, and forbids scripts and frames on it. */
export const preparePage: MiddlewareHandler = every(
  languageDetector({
    order: ["querystring", "header"],
    supportedLanguages: [...LOCALES],
    fallbackLanguage: "ar",
    // The default remembers the language in a cookie.
    caches: false,
  }),
  secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      styleSrc: ["'unsafe-inline'"],
      fontSrc: ["'self'"],
      // Photos are at PUBLIC_BASE_URL, which may differ from the page's own origin.
      imgSrc: ["*", "data:"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    // TLS and its policy belong to the proxy in front of the server.
    strictTransportSecurity: false,
  }),
);

export function getPageLocale(context: Context): Locale {
  return context.get("language") === "en" ? "en" : "ar";
}
