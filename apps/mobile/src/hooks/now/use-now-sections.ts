import { useCallback, useEffect } from "react";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import type { CairoTime } from "@/domain/cairo-time";
import {
  countMinutesUntil,
  getNowSections,
  startsAfterTwoHours,
  type NowSections,
} from "@/domain/now-sections";
import { useFilters } from "@/hooks/filters/use-filters";
import type { Refetch } from "@/hooks/ui/use-refresh-control";
import { flattenPages, removeDuplicates } from "@/lib/paging";
import { UPCOMING_WINDOW_MIN } from "@/services/scheduled-class-service";
import { useScheduledClasses, type ScheduledClassesQuery } from "./use-scheduled-classes";

export interface NowQuery {
  /** Undefined until both sections have loaded, and again once the fetched window has ended. */
  data: NowSections | undefined;
  error: Error | null;
  refetch: Refetch;
  /** The query of each section whose next page has classes for that section. */
  incompleteQueries: Record<keyof NowSections, ScheduledClassesQuery | null>;
}

/** Derives both sections each minute from the classes that were fetched for the coming hours. */
export function useNowSections(): NowQuery {
  const { now } = useCurrentTime();
  const { filters } = useFilters();
  const runningQuery = useScheduledClasses("running", filters);
  const upcomingQuery = useScheduledClasses("upcoming", filters);

  const upcomingClasses = flattenPages(upcomingQuery.data);
  const scheduledClasses = removeDuplicates([
    ...flattenPages(runningQuery.data),
    ...upcomingClasses,
  ]);
  const isLoaded = runningQuery.data !== undefined && upcomingQuery.data !== undefined;
  const sections = getNowSections(scheduledClasses, now);

  const lastUpcomingClass = upcomingClasses[upcomingClasses.length - 1];
  const hasMoreStartingSoon =
    upcomingQuery.hasNextPage &&
    !!lastUpcomingClass &&
    !startsAfterTwoHours(lastUpcomingClass, now);
  // With pages left unfetched, an empty section would wrongly say that nothing is running.
  const areFetchedPagesExhausted =
    sections.running.length === 0 &&
    (runningQuery.hasNextPage || (hasMoreStartingSoon && sections.startingSoon.length === 0));
  const isOutdated =
    areFetchedPagesExhausted ||
    hasWindowEnded(runningQuery, now) ||
    hasWindowEnded(upcomingQuery, now);

  const { refetch: refetchRunning } = runningQuery;
  const { refetch: refetchUpcoming } = upcomingQuery;
  const refetch = useCallback(async () => {
    const [running, upcoming] = await Promise.all([refetchRunning(), refetchUpcoming()]);
    return { error: running.error ?? upcoming.error };
  }, [refetchRunning, refetchUpcoming]);

  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);

  return {
    data: isLoaded && !isOutdated ? sections : undefined,
    error: runningQuery.error ?? upcomingQuery.error,
    refetch,
    incompleteQueries: {
      running: runningQuery.hasNextPage ? runningQuery : null,
      startingSoon: hasMoreStartingSoon ? upcomingQuery : null,
    },
  };
}

function hasWindowEnded(query: ScheduledClassesQuery, now: CairoTime): boolean {
  const windowStart = query.data?.pages[0]?.windowStart;
  if (!windowStart) return false;
  return (
    countMinutesUntil(windowStart.date, windowStart.minuteOfDay + UPCOMING_WINDOW_MIN, now) <= 0
  );
}
