import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedRoad } from '@wide-berth/core';

import { alphabetical } from '../../utils/alphabetical';

const inOrder = (roads: PickedRoad[]): PickedRoad[] => alphabetical(roads, ({ label }) => label);

const without = (roads: PickedRoad[], wayId: string): PickedRoad[] =>
  roads.filter(({ osmWayId }) => osmWayId !== wayId);

/** Roads that the driver keeps off on every trip. */
export const avoidedRoadsSlice = createSlice({
  name: 'avoidedRoads',
  initialState: [] as PickedRoad[],
  reducers: {
    avoidedRoadsRestored: (_, { payload }: PayloadAction<PickedRoad[]>) => inOrder(payload),
    roadAvoided: (state, { payload }: PayloadAction<PickedRoad>) =>
      inOrder([...without(state, payload.osmWayId), payload]),
    roadAllowedAgain: (state, { payload }: PayloadAction<string>) => without(state, payload),
  },
});

export const { avoidedRoadsRestored, roadAllowedAgain, roadAvoided } = avoidedRoadsSlice.actions;
