import { html } from "hono/html";
import type { Locale } from "../../domain/enums.js";
import { type Html, renderPage } from "../page-layout.js";

export interface LegalText {
  title: string;
  introduction: string;
  sections: { heading: string; items: string[] }[];
}

const CONTACT_HEADINGS: Record<Locale, string> = { en: "Contact", ar: "تواصل معنا" };

export function renderLegalPage(
  texts: Record<Locale, LegalText>,
  locale: Locale,
  supportEmail: string,
): Html {
  const { title, introduction, sections } = texts[locale];
  const renderedSections = sections.map(
    ({ heading, items }) =>
      html`<section><h2>${heading}</h2><ul>${items.map((item) => html`<li>${item}</li>`)}</ul></section>`,
  );
  return renderPage(
    { locale, title },
    html`<section><h1>${title}</h1><p>${introduction}</p></section>
    ${renderedSections}
    <section>
      <h2>${CONTACT_HEADINGS[locale]}</h2>
      <a class="button tinted" href="mailto:${supportEmail}" dir="ltr">${supportEmail}</a>
    </section>`,
  );
}
