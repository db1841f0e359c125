import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Avoidable, LatLon, PickedRoad } from '@wide-berth/core';

import { tripEnded } from '../trip/slice';
import { roadAvoided } from './avoidedRoads';

export interface JourneyEnd extends LatLon {
  label: string;
  address: string;
}

export interface IncludedRoad extends PickedRoad {
  /** It came with the destination, and goes when the destination changes. */
  wayIn?: true;
}

export interface JourneyDraft {
  /** Null is wherever the phone is. */
  start: JourneyEnd | null;
  destination: JourneyEnd | null;
  included: IncludedRoad[];
  excluded: PickedRoad[];
  /** Null until the driver overrides the default in Settings. */
  avoidNarrow: boolean | null;
  avoid: Avoidable[];
}

const initialState: JourneyDraft = {
  start: null,
  destination: null,
  included: [],
  excluded: [],
  avoidNarrow: null,
  avoid: [],
};

function release(journey: JourneyDraft, wayId: string): void {
  journey.included = journey.included.filter(({ osmWayId }) => osmWayId !== wayId);
  journey.excluded = journey.excluded.filter(({ osmWayId }) => osmWayId !== wayId);
}

/** The trip being planned. A road is never both included and excluded: the later choice wins. */
export const journeySlice = createSlice({
  name: 'journey',
  initialState,
  reducers: {
    startChosen(state, { payload }: PayloadAction<JourneyEnd | null>) {
      state.start = payload;
    },
    destinationChosen(state, { payload }: PayloadAction<{ end: JourneyEnd; wayIn: PickedRoad[] }>) {
      state.destination = payload.end;
      state.included = state.included.filter(({ wayIn }) => !wayIn);
      for (const road of payload.wayIn) {
        release(state, road.osmWayId);
        state.included.push({ ...road, wayIn: true });
      }
    },
    roadIncluded(state, { payload }: PayloadAction<PickedRoad>) {
      release(state, payload.osmWayId);
      state.included.push(payload);
    },
    roadExcluded(state, { payload }: PayloadAction<PickedRoad>) {
      release(state, payload.osmWayId);
      state.excluded.push(payload);
    },
    roadReleased: (state, { payload }: PayloadAction<string>) => release(state, payload),
    avoidNarrowSwitched(state, { payload }: PayloadAction<boolean>) {
      state.avoidNarrow = payload;
    },
    avoidableToggled(state, { payload }: PayloadAction<Avoidable>) {
      state.avoid = state.avoid.includes(payload)
        ? state.avoid.filter((avoidable) => avoidable !== payload)
        : [...state.avoid, payload];
    },
    journeyReplaced: (_, { payload }: PayloadAction<JourneyDraft>) => payload,
    journeyCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder
      .addCase(roadAvoided, (state, { payload }) => release(state, payload.osmWayId))
      .addCase(tripEnded, () => initialState);
  },
});

export const {
  avoidableToggled,
  avoidNarrowSwitched,
  destinationChosen,
  journeyCleared,
  journeyReplaced,
  roadExcluded,
  roadIncluded,
  roadReleased,
  startChosen,
} = journeySlice.actions;
