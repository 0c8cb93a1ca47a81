import type { TFunction } from "i18next";
import { countDaysBetween, getDayOfWeek } from "@/domain/calendar-date";
import type { Language } from "@/domain/language";
import { isolateOtherScript } from "@/domain/text-script";
import type { ClassSession } from "@/types/api.generated";

const MAX_UNWRAPPED_LENGTH = 16;
// Both languages show Western digits.
const NUMBER_FORMAT = new Intl.NumberFormat("en-US", { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** A `date` is `YYYY-MM-DD` and a `month` is `YYYY-MM`. The examples are the English output. */
export interface Formatters {
  /** 6:30 PM */
  formatTime: (minuteOfDay: number) => string;
  /** 6:00 – 7:30 PM */
  formatTimeRange: (startMin: number, endMin: number) => string;
  /** 1 h 15 min */
  formatDuration: (minuteCount: number) => string;
  /** Monday */
  formatWeekday: (dayOfWeek: number) => string;
  /** Mon */
  formatShortWeekday: (dayOfWeek: number) => string;
  /** 8 Feb */
  formatDate: (date: string) => string;
  /** 8 Feb – 8 Mar */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** Today, Tomorrow, Monday within a week, otherwise 8 Feb */
  formatRelativeDate: (date: string, today: string) => string;
  /** Dec 2026 */
  formatMonth: (month: string) => string;
  /** EGP 200, Free or Ask the gym */
  formatAmount: (priceEgp: number | null) => string;
  /** EGP 200 / class, Free or Ask the gym */
  formatPrice: (price: Pick<ClassSession, "priceEgp" | "priceUnit">) => string;
  /** 800 m or 2.4 km */
  formatDistance: (distanceM: number) => string;
  /** Dokki, Giza */
  formatList: (parts: readonly string[]) => string;
  /** Beginner · Nour Hassan. Empty parts are left out. */
  formatDetails: (parts: readonly (string | false | null | undefined)[]) => string;
}

export function createFormatters(t: TFunction, language: Language): Formatters {
  const weekdayNames = t("formats.weekdays", { returnObjects: true });
  const shortWeekdayNames = t("formats.shortWeekdays", { returnObjects: true });
  const monthNames = t("formats.months", { returnObjects: true });

  function formatDayPeriod(minuteOfDay: number): string {
    return t(minuteOfDay % 1440 < 720 ? "formats.am" : "formats.pm");
  }

  function formatTime(minuteOfDay: number): string {
    return `${formatClockTime(minuteOfDay)}\u00A0${formatDayPeriod(minuteOfDay)}`;
  }

  function formatTimeRange(startMin: number, endMin: number): string {
    const isSamePeriod = Math.floor(startMin / 720) === Math.floor(endMin / 720);
    const start = isSamePeriod ? formatClockTime(startMin) : formatTime(startMin);
    return t("formats.range", { start, end: formatTime(endMin) });
  }

  function formatDuration(minuteCount: number): string {
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) return t("formats.minutes", { minutes });
    if (minutes === 0) return t("formats.hours", { hours });
    return t("formats.hoursAndMinutes", { hours, minutes });
  }

  function formatWeekday(dayOfWeek: number): string {
    return weekdayNames[dayOfWeek] ?? "";
  }

  function formatDate(date: string): string {
    const parsedDate = new Date(date);
    return `${parsedDate.getUTCDate()}\u00A0${monthNames[parsedDate.getUTCMonth()]}`;
  }

  function formatDateRange(startDate: string, endDate: string): string {
    if (startDate === endDate) return formatDate(startDate);
    return t("formats.range", { start: formatDate(startDate), end: formatDate(endDate) });
  }

  function formatRelativeDate(date: string, today: string): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t("formats.today");
    if (dayCount === 1) return t("formats.tomorrow");
    return dayCount > 0 && dayCount < 7 ? formatWeekday(getDayOfWeek(date)) : formatDate(date);
  }

  function formatMonth(month: string): string {
    const firstDate = new Date(`${month}-01`);
    return `${monthNames[firstDate.getUTCMonth()]}\u00A0${firstDate.getUTCFullYear()}`;
  }

  function formatAmount(priceEgp: number | null): string {
    if (priceEgp === null) return t("formats.askForPrice");
    return priceEgp === 0 ? t("formats.free") : t("formats.amount", { priceEgp });
  }

  function joinParts(
    parts: readonly (string | false | null | undefined)[],
    separator: string,
  ): string {
    return parts
      .flatMap((part) => (part ? isolateOtherScript(part, language) : []))
      .join(separator);
  }

  return {
    formatTime,
    formatTimeRange,
    formatDuration,
    formatWeekday,
    formatShortWeekday: (dayOfWeek) => shortWeekdayNames[dayOfWeek] ?? "",
    formatDate,
    formatDateRange,
    formatRelativeDate,
    formatMonth,
    formatAmount,
    formatPrice: ({ priceEgp, priceUnit }) => {
      const amount = formatAmount(priceEgp);
      return priceEgp ? t(`formats.price.${priceUnit}`, { amount }) : amount;
    },
    formatDistance: (distanceM) => {
      // The position is rounded to about 100 m, so a finer distance would be false precision.
      const meters = Math.max(1, Math.round(distanceM / 100)) * 100;
      return meters < 1000
        ? t("formats.meters", { meters })
        : t("formats.kilometers", { kilometers: meters / 1000 });
    },
    formatList: (parts) => joinParts(parts, t("formats.listSeparator")),
    formatDetails: (parts) =>
      joinParts(
        parts.map((part) => part && preventShortTextWrap(part)),
        " · ",
      ),
  };
}

/** A line then breaks between two details, and not inside a name or after a number. */
function preventShortTextWrap(text: string): string {
  return text.length <= MAX_UNWRAPPED_LENGTH ? text.replaceAll(" ", "\u00A0") : text;
}

function formatClockTime(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 12 || 12;
  return `${hour}:${String(minuteOfDay % 60).padStart(2, "0")}`;
}
