import { html, raw } from "hono/html";
import type { Locale } from "../domain/enums.js";
import { BRAND_MARK_SVG } from "./brand-mark.js";
import { PAGE_STYLE } from "./page-style.js";

/** The `html` template escapes every interpolated value that is not itself `Html`. */
export type Html = ReturnType<typeof html>;

const LAYOUT_TEXTS = {
  en: {
    brandName: "Gawla",
    otherLanguage: "العربية",
    privacy: "Privacy",
    terms: "Terms",
    deleteAccount: "Delete account",
  },
  ar: {
    brandName: "جولة",
    otherLanguage: "English",
    privacy: "الخصوصية",
    terms: "الشروط",
    deleteAccount: "حذف الحساب",
  },
} satisfies Record<Locale, object>;

interface PageOptions {
  locale: Locale;
  title: string;
  /** Further elements of the document's head. */
  head?: Html;
}

export function renderPage({ locale, title, head }: PageOptions, content: Html): Html {
  const texts = LAYOUT_TEXTS[locale];
  const otherLocale = locale === "ar" ? "en" : "ar";
  return html`<!DOCTYPE html>
<html lang="${locale}" dir="${locale === "ar" ? "rtl" : "ltr"}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#000000">
  <meta property="og:site_name" content="${texts.brandName}">
  <title>${title} · ${texts.brandName}</title>
  ${head}
  <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(BRAND_MARK_SVG)}">
  <style>${raw(PAGE_STYLE)}</style>
</head>
<body>
  <header>
    <span class="brand row">${raw(BRAND_MARK_SVG)}${texts.brandName}</span>
    <a href="?lang=${otherLocale}" lang="${otherLocale}">${texts.otherLanguage}</a>
  </header>
  <main>${content}</main>
  <footer>
    <a href="/privacy?lang=${locale}">${texts.privacy}</a>
    <a href="/terms?lang=${locale}">${texts.terms}</a>
    <a href="/delete-account?lang=${locale}">${texts.deleteAccount}</a>
  </footer>
</body>
</html>`;
}

export function renderMessagePage(locale: Locale, texts: { title: string; message: string }): Html {
  return renderPage(
    { locale, title: texts.title },
    html`<section><h1>${texts.title}</h1><p class="secondary">${texts.message}</p></section>`,
  );
}
