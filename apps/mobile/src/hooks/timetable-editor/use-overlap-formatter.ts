import { z } from "zod";
import { useFormatters } from "@/i18n/use-formatters";
import { hasErrorCode } from "@/lib/api-error";

const overlappingClassSchema = z.object({
  title: z.string(),
  dayOfWeek: z.number(),
  startMin: z.number(),
  endMin: z.number(),
});

const overlappingClosureSchema = z.object({ startDate: z.string(), endDate: z.string() });

/** Returns the function that names the other class or closure of an overlap error. */
export function useOverlapFormatter(): (error: Error | null) => string | undefined {
  const { formatDateRange, formatDetails, formatTimeRange, formatWeekday } = useFormatters();

  return (error) => {
    if (hasErrorCode(error, "coach_overlap")) {
      const { title, dayOfWeek, startMin, endMin } = overlappingClassSchema.parse(error.params);
      return formatDetails([title, formatWeekday(dayOfWeek), formatTimeRange(startMin, endMin)]);
    }
    if (hasErrorCode(error, "closure_overlap")) {
      const { startDate, endDate } = overlappingClosureSchema.parse(error.params);
      return formatDateRange(startDate, endDate);
    }
    return undefined;
  };
}
