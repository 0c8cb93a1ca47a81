import { useFormatters } from "@/i18n/use-formatters";

const MIN_RANGE_DAY_COUNT = 3;

/** Returns the function that gives "Sat, Mon, Wed", or "Sat – Thu" for consecutive days. */
export function useDaysFormatter(): (daysOfWeek: readonly number[]) => string {
  const { formatList, formatShortWeekday } = useFormatters();
  return (daysOfWeek) => {
    const firstDay = Math.min(...daysOfWeek);
    const lastDay = Math.max(...daysOfWeek);
    const isConsecutive = lastDay - firstDay + 1 === daysOfWeek.length;
    return isConsecutive && daysOfWeek.length >= MIN_RANGE_DAY_COUNT
      ? `${formatShortWeekday(firstDay)} – ${formatShortWeekday(lastDay)}`
      : formatList(daysOfWeek.map(formatShortWeekday));
  };
}
