import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '@wide-berth/core';

const initialState: Settings = {
  units: 'imperial',
  voiceOn: true,
  camerasOn: true,
  avoidNarrowDefault: true,
  disclaimerAcceptedAt: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectUnits: (state) => state.units },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectUnits } = settingsSlice.selectors;
