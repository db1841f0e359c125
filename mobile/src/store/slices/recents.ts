import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@wide-berth/core';

const MAX_RECENTS = 10;

export type RecentDestination = Pick<Place, 'label' | 'address' | 'lat' | 'lon'> & {
  usedAt: string;
};

export const recentId = ({ lat, lon }: RecentDestination): string => `${lat},${lon}`;

export const recentsSlice = createSlice({
  name: 'recents',
  initialState: [] as RecentDestination[],
  reducers: {
    recentsRestored: (_, { payload }: PayloadAction<RecentDestination[]>) =>
      [...payload].sort((a, b) => Date.parse(b.usedAt) - Date.parse(a.usedAt)),
    destinationUsed: {
      prepare: ({ label, address, lat, lon }: Omit<RecentDestination, 'usedAt'>) => ({
        payload: { label, address, lat, lon, usedAt: new Date().toISOString() },
      }),
      reducer: (state, { payload }: PayloadAction<RecentDestination>) =>
        [payload, ...state.filter((recent) => recentId(recent) !== recentId(payload))].slice(
          0,
          MAX_RECENTS,
        ),
    },
    recentsCleared: () => [],
  },
});

export const { destinationUsed, recentsCleared, recentsRestored } = recentsSlice.actions;
