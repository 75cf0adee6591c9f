import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Language } from "@/lib/language";

export const ALL_CITIES = "all";

export type SettingsState = {
  /** A city's id, `ALL_CITIES`, or null until the first choice. */
  cityId: string | null;
  /** Null follows the phone's language. */
  language: Language | null;
};

const initialState: SettingsState = { cityId: null, language: null };

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    restoreSettings: (state, action: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...action.payload,
    }),
    setCityId: (state, action: PayloadAction<string>) => ({ ...state, cityId: action.payload }),
    setLanguage: (state, action: PayloadAction<Language | null>) => ({
      ...state,
      language: action.payload,
    }),
    resetSettings: () => initialState,
  },
});

export const { restoreSettings, setCityId, setLanguage, resetSettings } = settingsSlice.actions;
