import { combineSlices, type Reducer } from '@reduxjs/toolkit';

import { backendApi } from './backendApi';
import { regionsSlice } from './regions/slice';
import { avoidedRoadsSlice } from './slices/avoidedRoads';
import { journeySlice } from './slices/journey';
import { lifecycleSlice, localDataCleared } from './slices/lifecycle';
import { locationSlice } from './slices/location';
import { placesSlice } from './slices/places';
import { recentsSlice } from './slices/recents';
import { routeOfferSlice } from './slices/routeOffer';
import { settingsSlice } from './slices/settings';
import { vehiclesSlice } from './slices/vehicles';
import { tripSlice } from './trip/slice';

const slices = combineSlices(
  backendApi,
  avoidedRoadsSlice,
  journeySlice,
  lifecycleSlice,
  locationSlice,
  placesSlice,
  recentsSlice,
  regionsSlice,
  routeOfferSlice,
  settingsSlice,
  tripSlice,
  vehiclesSlice,
);

export type AppState = ReturnType<typeof slices>;

/** Clearing local data returns every slice to a fresh install, but for what the device reports. */
export const rootReducer: Reducer<AppState> = (state, action) =>
  slices(
    localDataCleared.match(action) && state
      ? { lifecycle: state.lifecycle, location: state.location }
      : state,
    action,
  );
