import { html } from "hono/html";
import type { MailMessage } from "../src/adapters/mailer.js";
import { getSeedEmail, TEST_ACCOUNT_NAMES } from "./seed/seed-users.js";

type Html = ReturnType<typeof html>;

function renderMessage({ to, subject, text }: MailMessage, index: number): Html {
  return html`<article>
    <p>To ${to} · <a href="/dev/inbox/${index}">View as HTML</a></p>
    <h2 dir="auto">${subject}</h2>
    <pre dir="auto">${text}</pre>
  </article>`;
}

/** Lists `messages` newest first. The `html` tag escapes every interpolated string. */
export function renderInboxPage(messages: readonly MailMessage[]): Html {
  const testEmails = Object.keys(TEST_ACCOUNT_NAMES).map(getSeedEmail).join(", ");
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="refresh" content="5" />
        <title>Gawla development inbox</title>
        <style>
          body { max-width: 40rem; margin: auto; padding: 20px; background: #000; color: #f4f7f4;
            font: 16px/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
          article { margin-top: 16px; padding: 4px 20px; border-radius: 22px; background: #141414; }
          p { color: #a9b5ab; }
          a { color: #9ef700; }
          pre { font: inherit; white-space: pre-wrap; }
        </style>
      </head>
      <body>
        <h1>Development inbox</h1>
        <p>Sign in with any address and its code appears here. Seeded accounts: ${testEmails}.</p>
        ${messages.length > 0 ? messages.map(renderMessage).reverse() : html`<p>No mail yet.</p>`}
      </body>
    </html>`;
}
