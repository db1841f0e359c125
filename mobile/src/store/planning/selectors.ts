import { createSelector } from '@reduxjs/toolkit';
import {
  distanceM,
  rankCandidates,
  toLonLat,
  type LatLon,
  type Place,
  type Vehicle,
} from '@wide-berth/core';

import type { Pin } from '../../services/map';
import type { RouteOffer } from '../slices/routeOffer';
import { selectActiveVehicle } from '../slices/vehicles';
import type { AppState } from '../types';

/** A search result and the place saved from it can differ a little after a map update. */
const SAME_PLACE_M = 30;

export const placesAt = (places: readonly Place[], spot: LatLon): Place[] =>
  places.filter((place) => distanceM(toLonLat(place), toLonLat(spot)) <= SAME_PLACE_M);

export const selectAvoidNarrow = (state: AppState): boolean =>
  state.journey.avoidNarrow ?? state.settings.avoidNarrowDefault;

/** The active vehicle without its name, which never leaves the device. */
export const selectVehicleSize = createSelector(
  [selectActiveVehicle],
  (profile): Vehicle | undefined => {
    if (!profile) return undefined;
    const { kind, widthM, heightM, weightT, towing, lengthM } = profile;
    return { kind, widthM, heightM, weightT, towing, lengthM };
  },
);

const wayIdsOf = (roads: readonly { osmWayId: string }[]): string[] =>
  roads.map(({ osmWayId }) => osmWayId);

/** Including a road that is avoided on every trip lifts that for this trip. */
export const selectRoadChoices = createSelector(
  [(state: AppState) => state.journey, (state: AppState) => state.avoidedRoads],
  ({ included, excluded, avoid }, avoided) => {
    const includeWayIds = wayIdsOf(included);
    const excludeWayIds = [...new Set(wayIdsOf([...excluded, ...avoided]))].filter(
      (wayId) => !includeWayIds.includes(wayId),
    );
    return { includeWayIds, excludeWayIds, avoid };
  },
);

/** Changes exactly when new routes are needed. "Avoid narrow roads" only re-sorts, so it is left out. */
export const selectChoicesKey = createSelector(
  [
    (state: AppState) => state.journey.start,
    (state: AppState) => state.journey.destination,
    selectRoadChoices,
    selectVehicleSize,
  ],
  (start, destination, roads, vehicle) =>
    JSON.stringify([
      start && toLonLat(start),
      destination && toLonLat(destination),
      roads,
      vehicle,
    ]),
);

export function selectCurrentOffer(state: AppState): RouteOffer | null {
  const { offer } = state.routeOffer;
  return offer?.choicesKey === selectChoicesKey(state) ? offer : null;
}

export const selectRankedCandidates = createSelector(
  [selectCurrentOffer, selectAvoidNarrow],
  (offer, avoidNarrow) => rankCandidates(offer?.candidates ?? [], avoidNarrow),
);

export const selectEndPins = createSelector(
  [(state: AppState) => state.journey.start, (state: AppState) => state.journey.destination],
  (start, destination): Pin[] =>
    (['start', 'destination'] as const).flatMap((kind) => {
      const end = { start, destination }[kind];
      return end ? { kind, at: toLonLat(end) } : [];
    }),
);
