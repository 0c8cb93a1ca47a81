import { html } from "hono/html";
import type { Locale } from "../../domain/enums.js";
import { type Html, renderMessagePage, renderPage } from "../page-layout.js";
import { DELETION_TEXTS, type DeletionErrorCode } from "./deletion-texts.js";

/** What the user has typed, so that a refused form comes back filled in. */
interface DeletionFormState {
  email?: string;
  code?: string;
  confirmation?: string;
  errorCode?: DeletionErrorCode;
}

function renderStep(locale: Locale, { errorCode }: DeletionFormState, form: Html): Html {
  const texts = DELETION_TEXTS[locale];
  return renderPage(
    { locale, title: texts.title },
    html`<section>
      <h1>${texts.title}</h1>
      <p>${texts.introduction}</p>
      <ul>${texts.deletedItems.map((item) => html`<li>${item}</li>`)}</ul>
    </section>
    <section>
      ${errorCode && html`<p class="notice error" role="alert">${texts.errors[errorCode]}</p>`}
      ${form}
    </section>`,
  );
}

export function renderEmailStep(locale: Locale, state: DeletionFormState = {}): Html {
  const texts = DELETION_TEXTS[locale];
  const form = html`<form method="post" action="/delete-account?lang=${locale}">
    <label>${texts.emailLabel}
      <input name="email" value="${state.email}" inputmode="email" autocomplete="email" autocapitalize="none" dir="ltr" required>
    </label>
    <button class="button primary">${texts.sendCode}</button>
  </form>`;
  return renderStep(locale, state, form);
}

export function renderCodeStep(locale: Locale, state: DeletionFormState): Html {
  const texts = DELETION_TEXTS[locale];
  const form = html`<form method="post" action="/delete-account/confirm?lang=${locale}">
    <p class="secondary">${texts.codeSent} <bdi>${state.email}</bdi></p>
    <input type="hidden" name="email" value="${state.email}">
    <label>${texts.codeLabel}
      <input name="code" value="${state.code}" inputmode="numeric" autocomplete="one-time-code" dir="ltr" required>
    </label>
    <label>${texts.confirmationLabel}
      <input name="confirmation" value="${state.confirmation}" autocomplete="off" autocapitalize="characters" dir="ltr" required>
    </label>
    <button class="button destructive">${texts.deleteAccount}</button>
    <button class="button" formaction="/delete-account?lang=${locale}" formnovalidate>${texts.sendNewCode}</button>
  </form>`;
  return renderStep(locale, state, form);
}

export function renderDeletedPage(locale: Locale): Html {
  return renderMessagePage(locale, DELETION_TEXTS[locale].deleted);
}
