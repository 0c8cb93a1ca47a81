import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import type { Coordinates } from "@/domain/coordinates";
import { EMPTY_FILTERS, gymFiltersSchema, type GymFilters } from "@/domain/gym-filters";

export const filtersStateSchema = z.object({
  filters: gymFiltersSchema,
  /** Set while "Near me" is on. */
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

const initialState: z.infer<typeof filtersStateSchema> = { filters: EMPTY_FILTERS, position: null };

export const filtersSlice = createSlice({
  name: "filters",
  initialState,
  reducers: {
    setFilters: (state, action: PayloadAction<GymFilters>) => {
      state.filters = action.payload;
    },
    setPosition: (state, action: PayloadAction<Coordinates | null>) => {
      state.position = action.payload;
    },
  },
});

export const { setFilters, setPosition } = filtersSlice.actions;
