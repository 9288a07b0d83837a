import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../data/defaults';
import type { Settings } from '../../types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
