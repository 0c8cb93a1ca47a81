import { useDispatch } from "react-redux";
import type { GymFilters } from "@/domain/gym-filters";
import { setFilters } from "@/store/filters-slice";
import { useStoreSelector } from "@/store/use-store-selector";

interface FiltersState {
  filters: GymFilters;
  updateFilters: (changes: Partial<GymFilters>) => void;
}

/** The filters that Explore, the map and Now share. */
export function useFilters(): FiltersState {
  const dispatch = useDispatch();
  const filters = useStoreSelector((state) => state.filters.filters);
  return { filters, updateFilters: (changes) => dispatch(setFilters({ ...filters, ...changes })) };
}
