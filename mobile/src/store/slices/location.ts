import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fix } from '@wide-berth/core';

import type { LocationPermission } from '../../services/location';

interface LocationState {
  permission: LocationPermission;
  fix: Fix | null;
}

const initialState: LocationState = { permission: 'undetermined', fix: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<LocationPermission>) {
      state.permission = payload;
      if (payload === 'denied') state.fix = null;
    },
    fixReceived(state, { payload }: PayloadAction<Fix>) {
      state.fix = payload;
    },
  },
  selectors: { selectFix: (state) => state.fix, selectPermission: (state) => state.permission },
});

export const { fixReceived, permissionChecked } = locationSlice.actions;
export const { selectFix, selectPermission } = locationSlice.selectors;
