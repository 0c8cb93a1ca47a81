import { useTranslation } from "react-i18next";
import { getDayOfWeek } from "@/domain/calendar-date";
import { countDays, type DateRange } from "@/domain/timetable-dates";
import { useFormatters } from "@/i18n/use-formatters";

/** Returns the function that gives "29 days from Monday, 8 Feb 2027". */
export function useDateRangeDescription(): (range: DateRange) => string {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  return (range) =>
    t("timetableEditor.dates.description", {
      count: countDays(range),
      day: formatWeekday(getDayOfWeek(range.startDate)),
      date: formatDate(range.startDate),
      year: new Date(range.startDate).getUTCFullYear(),
    });
}
