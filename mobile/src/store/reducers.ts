import { combineSlices, type Reducer } from '@reduxjs/toolkit';

import { backendApi } from './backendApi';
import { avoidedRoadsSlice } from './slices/avoidedRoads';
import { lifecycleSlice, localDataCleared } from './slices/lifecycle';
import { locationSlice } from './slices/location';
import { placesSlice } from './slices/places';
import { recentsSlice } from './slices/recents';
import { settingsSlice } from './slices/settings';
import { vehiclesSlice } from './slices/vehicles';
import { tripSlice } from './trip/slice';

const slices = combineSlices(
  backendApi,
  avoidedRoadsSlice,
  lifecycleSlice,
  locationSlice,
  placesSlice,
  recentsSlice,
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
