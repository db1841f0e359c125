import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UnreadableRecord } from '../storage/storedKind';

interface LifecycleState {
  restored: boolean;
  onboarded: boolean;
  /** The backend can be reached. */
  online: boolean;
  unreadable: UnreadableRecord[];
  saveFailed: boolean;
}

const initialState: LifecycleState = {
  restored: false,
  onboarded: false,
  online: true,
  unreadable: [],
  saveFailed: false,
};

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {
    appRestored: (
      state,
      { payload }: PayloadAction<Pick<LifecycleState, 'onboarded' | 'unreadable'>>,
    ) => ({
      ...state,
      ...payload,
      restored: true,
    }),
    onboardingFinished: (state) => ({ ...state, onboarded: true }),
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    saveEnded(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.saveFailed = payload.failed;
    },
    saveRetried: (state) => ({ ...state, saveFailed: false }),
    unreadableAcknowledged: (state) => ({ ...state, unreadable: [] }),
    localDataCleared: ({ online }) => ({ ...initialState, restored: true, online }),
  },
  selectors: { selectOnline: (state) => state.online },
});

export const {
  appRestored,
  connectionChanged,
  localDataCleared,
  onboardingFinished,
  saveEnded,
  saveRetried,
  unreadableAcknowledged,
} = lifecycleSlice.actions;
export const { selectOnline } = lifecycleSlice.selectors;
