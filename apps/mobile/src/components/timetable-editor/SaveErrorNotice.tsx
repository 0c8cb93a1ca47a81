import type { ReactNode } from "react";
import { z } from "zod";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { useFormatters } from "@/i18n/use-formatters";
import { ApiError } from "@/lib/api-error";

const overlappingClassSchema = z.object({
  title: z.string(),
  dayOfWeek: z.number(),
  startMin: z.number(),
  endMin: z.number(),
});
const overlappingClosureSchema = z.object({ startDate: z.string(), endDate: z.string() });

/** An `ErrorNotice` that also names the class or closure with which the saved one overlaps. */
export function SaveErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { formatDateRange, formatDetails, formatTimeRange, formatWeekday } = useFormatters();

  function describeOverlap({ code, params }: ApiError): string | undefined {
    if (code === "coach_overlap") {
      const { title, dayOfWeek, startMin, endMin } = overlappingClassSchema.parse(params);
      return formatDetails([title, formatWeekday(dayOfWeek), formatTimeRange(startMin, endMin)]);
    }
    if (code === "closure_overlap") {
      const { startDate, endDate } = overlappingClosureSchema.parse(params);
      return formatDateRange(startDate, endDate);
    }
    return undefined;
  }

  return (
    <ErrorNotice
      error={error}
      detail={error instanceof ApiError ? describeOverlap(error) : undefined}
    />
  );
}
