import { useTranslation } from "react-i18next";
import { toggleSport, type GymFilters } from "@/domain/gym-filters";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useFormatters } from "@/i18n/use-formatters";
import { useFilters } from "./use-filters";

export interface ActiveFilter {
  kind: "area" | "sport" | "day" | "time" | "level" | "audience";
  label: string;
  removeFilter: () => void;
}

/** Lists each filter that is on, in the user's words. */
export function useActiveFilters(): ActiveFilter[] {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange, formatWeekday } = useFormatters();
  const { filters, updateFilters } = useFilters();
  const [areaName = t("explore.area.title")] = useAreaNames(filters);
  const { dayOfWeek, rangeStartMin, rangeEndMin, level } = filters;
  const activeFilters: ActiveFilter[] = [];

  function addFilter(kind: ActiveFilter["kind"], label: string, reset: Partial<GymFilters>): void {
    activeFilters.push({ kind, label, removeFilter: () => updateFilters(reset) });
  }

  function describeTimeRange(): string | null {
    if (rangeStartMin !== null && rangeEndMin !== null) {
      return formatTimeRange(rangeStartMin, rangeEndMin);
    }
    if (rangeStartMin !== null)
      return t("explore.filters.after", { time: formatTime(rangeStartMin) });
    if (rangeEndMin !== null) return t("explore.filters.before", { time: formatTime(rangeEndMin) });
    return null;
  }

  const timeRangeLabel = describeTimeRange();
  if (filters.governorate !== null)
    addFilter("area", areaName, { governorate: null, district: null });
  for (const sport of filters.sports) {
    addFilter("sport", t(`common.sports.${sport}`), toggleSport(filters, sport));
  }
  if (dayOfWeek !== null) addFilter("day", formatWeekday(dayOfWeek), { dayOfWeek: null });
  if (timeRangeLabel) addFilter("time", timeRangeLabel, { rangeStartMin: null, rangeEndMin: null });
  if (level !== null) addFilter("level", t(`common.levels.${level}`), { level: null });
  if (filters.isWomenOnly) addFilter("audience", t("common.womenOnly"), { isWomenOnly: false });
  if (filters.isForKids) addFilter("audience", t("common.forKids"), { isForKids: false });
  return activeFilters;
}
