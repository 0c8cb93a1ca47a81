import { html } from "hono/html";
import type { MailMessage } from "../adapters/mailer.js";
import type { Locale } from "../domain/enums.js";

/** Every value is plain text; the layout escapes it. */
export interface EmailContent {
  subject: string;
  heading: string;
  introduction: string;
  /** A one-time code, shown large. */
  code?: string;
  /** Text that another user wrote, shown in the direction of its own script. */
  quote?: string;
  closing: string;
}

export interface EmailRecipient {
  email: string;
  locale: Locale;
}

const LOCALE_SETTINGS = {
  en: {
    direction: "ltr",
    textAlign: "left",
    brandName: "Gawla",
    tagline: "Combat sports gyms and coaches in Egypt",
  },
  ar: {
    direction: "rtl",
    textAlign: "right",
    brandName: "جولة",
    tagline: "صالات ومدربو الرياضات القتالية في مصر",
  },
} as const satisfies Record<Locale, object>;

// Mail clients drop style sheets and web fonts, so styles are inline and the layout is a table.
const STYLES = {
  page: "margin:0;padding:24px 12px;background:#F4F4F2",
  card: "max-width:480px;font-family:-apple-system,'Segoe UI',Roboto,Tahoma,Arial,sans-serif;font-size:16px;line-height:1.6;color:#142016",
  header:
    "padding:20px 28px;border-radius:22px 22px 0 0;background:#000000;color:#9EF700;font-size:26px;font-weight:800",
  content: "padding:28px;border-radius:0 0 22px 22px;background:#FFFFFF;overflow-wrap:anywhere",
  heading: "margin:0 0 8px;font-size:22px;line-height:1.4",
  introduction: "margin:0 0 20px",
  code: "margin:0 0 20px;padding:16px;border-radius:16px;background:#E9EAE6;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center",
  quote:
    "margin:0 0 20px;padding:16px;border-radius:16px;background:#E9EAE6;text-align:start;white-space:pre-line",
  closing: "margin:0;color:#4A5F4E;font-size:14px",
  footer: "padding:20px;color:#4A5F4E;font-size:13px;text-align:center",
} as const;

function renderHtml(locale: Locale, content: EmailContent): string {
  const { direction, textAlign, brandName, tagline } = LOCALE_SETTINGS[locale];
  const { subject, heading, introduction, code, quote, closing } = content;
  // `dir` is repeated on the table because webmail discards the attributes of <html>.
  return html`<!doctype html>
<html lang="${locale}" dir="${direction}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${subject}</title>
  </head>
  <body style="${STYLES.page}">
    <table role="presentation" dir="${direction}" align="center" width="100%" cellspacing="0"
      style="${STYLES.card};text-align:${textAlign}">
      <tr><td style="${STYLES.header}">${brandName}</td></tr>
      <tr>
        <td style="${STYLES.content}">
          <h1 style="${STYLES.heading}">${heading}</h1>
          <p style="${STYLES.introduction}">${introduction}</p>
          ${code && html`<p dir="ltr" style="${STYLES.code}">${code}</p>`}
          ${quote && html`<p dir="auto" style="${STYLES.quote}">${quote}</p>`}
          <p style="${STYLES.closing}">${closing}</p>
        </td>
      </tr>
      <tr><td style="${STYLES.footer}">${brandName} · ${tagline}</td></tr>
    </table>
  </body>
</html>`.toString();
}

function renderText(locale: Locale, content: EmailContent): string {
  const { brandName, tagline } = LOCALE_SETTINGS[locale];
  const { heading, introduction, code, quote, closing } = content;
  const paragraphs = [heading, introduction, code, quote, closing, `${brandName} · ${tagline}`];
  return paragraphs.filter(Boolean).join("\n\n");
}

export function buildEmail({ email, locale }: EmailRecipient, content: EmailContent): MailMessage {
  return {
    to: email,
    // A name in the subject can contain line breaks.
    subject: content.subject.replace(/\s+/g, " "),
    text: renderText(locale, content),
    html: renderHtml(locale, content),
  };
}
