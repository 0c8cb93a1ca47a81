import { html } from "hono/html";
import type { Locale } from "../../domain/enums.js";
import { getAreaNames } from "../../domain/governorates.js";
import type { Gym } from "../../schemas/gym.schema.js";
import { type Html, renderMessagePage, renderPage } from "../page-layout.js";
import { SHARE_TEXTS } from "./share-texts.js";
import { renderTimetable } from "./share-timetable.js";

interface SharePageOptions {
  locale: Locale;
  publicBaseUrl: string;
  /** The Cairo date. */
  today: string;
}

function renderOpenGraphTags(gym: Gym, { locale, publicBaseUrl }: SharePageOptions): Html {
  const { sports, listSeparator } = SHARE_TEXTS[locale];
  const descriptionParts = [
    gym.sports.map((sport) => sports[sport]).join(listSeparator),
    getAreaNames(gym, locale).join(listSeparator),
    ...(gym.ratingCount > 0 ? [`★ ${gym.ratingAvg.toFixed(1)}`] : []),
  ];
  const imageUrl = gym.photos[0]?.thumbnailUrl;
  return html`<meta property="og:type" content="website">
  <meta property="og:url" content="${publicBaseUrl}/share/gyms/${gym.id}?lang=${locale}">
  <meta property="og:title" content="${gym.name}">
  <meta property="og:description" content="${descriptionParts.join(" · ")}">
  ${imageUrl && html`<meta property="og:image" content="${imageUrl}">`}`;
}

function renderOverview(gym: Gym, locale: Locale): Html {
  const texts = SHARE_TEXTS[locale];
  const missingAreaNames = getAreaNames(gym, locale).filter((name) => !gym.address.includes(name));
  const separator = gym.address !== "" && missingAreaNames.length > 0 && texts.listSeparator;
  const rating = html`<span class="star">★</span> <b>${gym.ratingAvg.toFixed(1)}</b>
    <span class="secondary">· ${texts.reviewCount}: ${gym.ratingCount}</span>`;
  return html`<section>
    <h1><bdi>${gym.name}</bdi></h1>
    <p>${gym.ratingCount > 0 ? rating : html`<span class="tag tinted">${texts.unrated}</span>`}</p>
    <p class="secondary"><bdi>${gym.address}</bdi>${separator}${missingAreaNames.join(texts.listSeparator)}</p>
    <p class="row">${gym.sports.map((sport) => html`<span class="tag">${texts.sports[sport]}</span>`)}</p>
  </section>`;
}

function renderActions(gym: Gym, locale: Locale): Html {
  const texts = SHARE_TEXTS[locale];
  const greeting = encodeURIComponent(texts.formatGreeting(gym.name));
  const whatsAppUrl = `https://wa.me/${gym.whatsapp.replace("+", "")}?text=${greeting}`;
  const directionsUrl = `https://www.google.com/maps/dir/?api=1&destination=${gym.lat}%2C${gym.lng}`;
  return html`<nav class="row">
    <a class="button primary wide" href="${whatsAppUrl}">${texts.whatsApp}</a>
    <a class="button" href="${directionsUrl}">${texts.directions}</a>
    <a class="button tinted" href="gawla://gyms/${gym.id}">${texts.openInApp}</a>
  </nav>`;
}

export function renderSharePage(gym: Gym, options: SharePageOptions): Html {
  const { locale, today } = options;
  const [photo] = gym.photos;
  const description = html`<section>
    <h2>${SHARE_TEXTS[locale].about}</h2>
    <p class="secondary user-text" dir="auto">${gym.description}</p>
  </section>`;
  return renderPage(
    { locale, title: gym.name, head: renderOpenGraphTags(gym, options) },
    html`${photo && html`<img class="hero" src="${photo.thumbnailUrl}" alt="">`}
    ${renderOverview(gym, locale)}
    ${renderActions(gym, locale)}
    ${renderTimetable(gym, today, locale)}
    ${gym.description !== "" && description}`,
  );
}

export function renderGymNotFoundPage(locale: Locale): Html {
  return renderMessagePage(locale, SHARE_TEXTS[locale].notFound);
}
