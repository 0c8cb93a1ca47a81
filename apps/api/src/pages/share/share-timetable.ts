import { daysInWeek } from "date-fns/constants";
import { html } from "hono/html";
import { addDaysToDate, getDayOfWeek } from "../../domain/cairo-time.js";
import type { Locale } from "../../domain/enums.js";
import { getTimetableKindInEffect } from "../../domain/timetable.js";
import type { ClassSession, Gym } from "../../schemas/gym.schema.js";
import type { Html } from "../page-layout.js";
import {
  formatDate,
  formatDateRange,
  formatPrice,
  formatTime,
  formatWeekday,
} from "./share-formats.js";
import { SHARE_TEXTS } from "./share-texts.js";

function renderClassSession(gym: Gym, classSession: ClassSession, locale: Locale): Html {
  const texts = SHARE_TEXTS[locale];
  const details = [
    texts.levels[classSession.level],
    classSession.isWomenOnly && texts.womenOnly,
    classSession.isForKids && texts.forKids,
    gym.coaches.find(({ id }) => id === classSession.coachId)?.name,
  ];
  return html`<div class="class">
    <div>
      <b>${formatTime(classSession.startMin, locale)}</b>
      <small>${formatTime(classSession.endMin, locale)}</small>
    </div>
    <div>
      <b><bdi>${classSession.title}</bdi></b>
      <small>${details.filter(Boolean).join(" · ")}</small>
      <small>${formatPrice(classSession, locale)}</small>
    </div>
  </div>`;
}

function getClassSessionsOnDate(gym: Gym, date: string): ClassSession[] {
  const kindInEffect = getTimetableKindInEffect(gym, date);
  const dayOfWeek = getDayOfWeek(date);
  return gym.classSessions.filter(
    (classSession) =>
      classSession.timetableKind === kindInEffect && classSession.dayOfWeek === dayOfWeek,
  );
}

function renderDay(
  gym: Gym,
  { date, isExpanded }: { date: string; isExpanded: boolean },
  locale: Locale,
): Html {
  const texts = SHARE_TEXTS[locale];
  const rows = getClassSessionsOnDate(gym, date).map((classSession) =>
    renderClassSession(gym, classSession, locale),
  );
  const emptyText = getTimetableKindInEffect(gym, date) === null ? texts.closed : texts.noClasses;
  return html`<details ${isExpanded && "open"}>
    <summary><b>${formatWeekday(date, locale)}</b><small>${formatDate(date, locale)}</small></summary>
    ${rows.length > 0 ? rows : html`<p class="class secondary">${emptyText}</p>`}
  </details>`;
}

function renderNotices(gym: Gym, today: string, locale: Locale): Html {
  const texts = SHARE_TEXTS[locale];
  const { ramadanStartDate, ramadanEndDate } = gym;
  const ramadanDates =
    ramadanStartDate && ramadanEndDate && today <= ramadanEndDate
      ? formatDateRange(ramadanStartDate, ramadanEndDate, locale)
      : null;
  const closureNotices = gym.closures.map(
    ({ startDate, endDate, note }) => html`<p class="notice warning">
      ${texts.closed} ${formatDateRange(startDate, endDate, locale)}<small><bdi>${note}</bdi></small>
    </p>`,
  );
  return html`${closureNotices}
    ${ramadanDates && html`<p class="notice tinted">${texts.ramadan}<small>${ramadanDates}</small></p>`}`;
}

/** The seven dates from `today` on, each with the timetable that is in effect on it. */
export function renderTimetable(gym: Gym, today: string, locale: Locale): Html {
  const texts = SHARE_TEXTS[locale];
  const dates = Array.from({ length: daysInWeek }, (_, index) => addDaysToDate(today, index));
  const expandedDate = dates.find((date) => getClassSessionsOnDate(gym, date).length > 0) ?? today;
  const days = dates.map((date) =>
    renderDay(gym, { date, isExpanded: date === expandedDate }, locale),
  );
  return html`<section>
    <h2>${texts.timetable}</h2>
    ${gym.classSessions.length > 0 ? days : html`<p class="secondary">${texts.noTimetable}</p>`}
    ${renderNotices(gym, today, locale)}
  </section>`;
}
