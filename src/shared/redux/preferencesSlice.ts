import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Stored unencrypted, so it must hold no health data. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  serverUrl: string | null;
  lastProfileId: string | null;
}

const initialState: Preferences = { theme: 'system', serverUrl: null, lastProfileId: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
