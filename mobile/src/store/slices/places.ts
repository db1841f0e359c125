import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@wide-berth/core';

import { alphabetical } from '../../utils/alphabetical';
import { newId } from '../../utils/newId';

type PlaceEdit = Pick<Place, 'id'> & Partial<Pick<Place, 'label' | 'wayIn'>>;

const inOrder = (places: Place[]): Place[] => alphabetical(places, ({ label }) => label);

export const placesSlice = createSlice({
  name: 'places',
  initialState: [] as Place[],
  reducers: {
    placesRestored: (_, { payload }: PayloadAction<Place[]>) => inOrder(payload),
    placeSaved: {
      prepare: ({ kind, label, address, lat, lon, wayIn }: Omit<Place, 'id' | 'createdAt'>) => ({
        payload: {
          kind,
          label,
          address,
          lat,
          lon,
          wayIn,
          id: newId(),
          createdAt: new Date().toISOString(),
        },
      }),
      // A new Home or Work replaces the old; saving the same spot again keeps its name and way in.
      reducer(state, { payload }: PayloadAction<Place>) {
        const { kind, lat, lon } = payload;
        if (state.some((place) => place.kind === kind && place.lat === lat && place.lon === lon))
          return state;
        return inOrder([
          ...state.filter((place) => kind === 'saved' || place.kind !== kind),
          payload,
        ]);
      },
    },
    placeEdited: (state, { payload }: PayloadAction<PlaceEdit>) =>
      inOrder(state.map((place) => (place.id === payload.id ? { ...place, ...payload } : place))),
    placeDeleted: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== payload),
  },
});

export const { placeDeleted, placeEdited, placeSaved, placesRestored } = placesSlice.actions;
