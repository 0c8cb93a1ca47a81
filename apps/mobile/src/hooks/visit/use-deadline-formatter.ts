import { useTranslation } from "react-i18next";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { countDaysBetween } from "@/domain/calendar-date";
import { useFormatters } from "@/i18n/use-formatters";

/** Returns the function that words a timestamp of the next days to follow "until". */
export function useDeadlineFormatter(): (timestamp: string) => string {
  const { t } = useTranslation();
  const { now, toCairoTime } = useCurrentTime();
  const { formatTime, formatWeekday } = useFormatters();

  return (timestamp) => {
    const { date, dayOfWeek, minuteOfDay } = toCairoTime(timestamp);
    const time = formatTime(minuteOfDay);
    const dayCount = countDaysBetween(now.date, date);
    if (dayCount === 0) return t("review.deadline.today", { time });
    if (dayCount === 1) return t("review.deadline.tomorrow", { time });
    return t("review.deadline.later", { weekday: formatWeekday(dayOfWeek), time });
  };
}
