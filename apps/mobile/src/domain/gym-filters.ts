import { z } from "zod";
import type { Sport } from "@/types/api.generated";
import type { Coordinates } from "./coordinates";
import { LEVELS, SPORTS } from "./sports";

export const gymFiltersSchema = z.object({
  sports: z.array(z.enum(SPORTS)),
  governorate: z.string().nullable(),
  district: z.string().nullable(),
  dayOfWeek: z.number().nullable(),
  rangeStartMin: z.number().nullable(),
  rangeEndMin: z.number().nullable(),
  level: z.enum(LEVELS).nullable(),
  isWomenOnly: z.boolean(),
  isForKids: z.boolean(),
});

export type GymFilters = z.infer<typeof gymFiltersSchema>;

export const EMPTY_FILTERS: GymFilters = {
  sports: [],
  governorate: null,
  district: null,
  dayOfWeek: null,
  rangeStartMin: null,
  rangeEndMin: null,
  level: null,
  isWomenOnly: false,
  isForKids: false,
};

/** Everything that decides which gyms a list holds, and in which order. */
export interface GymSearch {
  filters: GymFilters;
  /** Set while "Near me" is on. */
  position: Coordinates | null;
  query: string;
}

export function toggleSport(filters: GymFilters, sport: Sport): GymFilters {
  // The fixed order gives one query key for one selection, whichever sport was chosen first.
  const sports = SPORTS.filter((candidate) =>
    candidate === sport ? !filters.sports.includes(sport) : filters.sports.includes(candidate),
  );
  return { ...filters, sports };
}
