import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { LANGUAGES, type Language } from "@/domain/language";

export const APPEARANCES = ["system", "dark", "light"] as const;

export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES),
  appearance: z.enum(APPEARANCES),
});

type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = { language: "en", appearance: "dark" };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    setLanguage: (state, action: PayloadAction<Language>) => {
      state.language = action.payload;
    },
    setAppearance: (state, action: PayloadAction<Preferences["appearance"]>) => {
      state.appearance = action.payload;
    },
  },
});

export const { setLanguage, setAppearance } = preferencesSlice.actions;
