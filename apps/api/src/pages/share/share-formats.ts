import { millisecondsInMinute } from "date-fns/constants";
import type { Locale } from "../../domain/enums.js";
import type { ClassSession } from "../../schemas/gym.schema.js";
import { SHARE_TEXTS } from "./share-texts.js";

const NUMBER_FORMAT = new Intl.NumberFormat("en");

/** Dates and times are Cairo's already, so UTC leaves them unchanged. Digits are always Western. */
function createFormats(options: Intl.DateTimeFormatOptions): Record<Locale, Intl.DateTimeFormat> {
  const sharedOptions = { ...options, timeZone: "UTC", numberingSystem: "latn" };
  return {
    en: new Intl.DateTimeFormat("en", sharedOptions),
    ar: new Intl.DateTimeFormat("ar-EG", sharedOptions),
  };
}

const TIME_FORMATS = createFormats({ hour: "numeric", minute: "2-digit", hourCycle: "h12" });
const WEEKDAY_FORMATS = createFormats({ weekday: "long" });
const MONTH_FORMATS = createFormats({ month: "short" });

export function formatTime(minuteOfDay: number, locale: Locale): string {
  return TIME_FORMATS[locale].format(minuteOfDay * millisecondsInMinute);
}

export function formatWeekday(date: string, locale: Locale): string {
  return WEEKDAY_FORMATS[locale].format(new Date(date));
}

export function formatDate(date: string, locale: Locale): string {
  return `${new Date(date).getUTCDate()} ${MONTH_FORMATS[locale].format(new Date(date))}`;
}

export function formatDateRange(startDate: string, endDate: string, locale: Locale): string {
  const start = formatDate(startDate, locale);
  if (startDate === endDate) return start;
  return SHARE_TEXTS[locale].formatRange(start, formatDate(endDate, locale));
}

export function formatPrice({ priceEgp, priceUnit }: ClassSession, locale: Locale): string {
  const texts = SHARE_TEXTS[locale];
  if (priceEgp === null) return texts.askForPrice;
  if (priceEgp === 0) return texts.free;
  return `${texts.formatAmount(NUMBER_FORMAT.format(priceEgp))} ${texts.priceUnits[priceUnit]}`;
}
